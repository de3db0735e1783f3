import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Badge} from '@components/Badge';
import {Row} from '@components/Row';
import {Touchable} from '@components/Touchable';
import {commonStrings} from '@locales/common';
import {mluStrings} from '@locales/mlu';
import {sizes, spacing} from '@styles/tokens';
import {isOverridden} from '../helpers/utterances';
import type {AnalyzeUtterance, Utterance, UtteranceAnalysis} from '../types';
import {WordBreakdown} from './WordBreakdown';

const strings = mluStrings.list;

interface UtteranceRowProps {
  utterance: Utterance;
  index: number;
  analyzeUtterance: AnalyzeUtterance;
  onPress: (index: number) => void;
}

function describeStatus(
  utterance: Utterance,
  analysis: UtteranceAnalysis,
): string | null {
  if (isOverridden(utterance, analysis)) {
    return utterance.morphemes === 0 ? strings.leftOut : strings.edited;
  }
  if (analysis.isUnintelligible) {
    return strings.leftOutUnintelligible;
  }
  return utterance.morphemes === 0 ? strings.leftOutNoWords : null;
}

export const UtteranceRow = memo(function UtteranceRowContent({
  utterance,
  index,
  analyzeUtterance,
  onPress,
}: UtteranceRowProps): ReactNode {
  const {text, morphemes, wordMorphemes} = utterance;
  const analysis = analyzeUtterance(text);
  const status = describeStatus(utterance, analysis);
  return (
    <Touchable
      aria-label={[
        text,
        morphemes > 0 && mluStrings.morphemeTotal(morphemes),
        status,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(index)}
      style={styles.row}>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        isTabular
        style={styles.position}>
        {index + 1}
      </AppText>
      <View style={styles.words}>
        <WordBreakdown words={analysis.words} wordCounts={wordMorphemes} />
        {status && (
          <Row>
            <Badge
              label={status}
              tone={morphemes > 0 ? 'primary' : 'neutral'}
            />
          </Row>
        )}
      </View>
      <AppText variant="heading" isTabular>
        {morphemes > 0 ? morphemes : commonStrings.noValue}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  position: {minWidth: 22},
  words: {flex: 1, gap: spacing.xs},
});
