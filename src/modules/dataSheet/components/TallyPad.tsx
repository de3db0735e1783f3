import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Row} from '@components/Row';
import {formatPct} from '@helpers/text';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {calculateAccuracyPct, formatTrialRatio} from '@modules/sessions';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';
import {countResults} from '../helpers/responses';
import {useCurrentResponses} from '../hooks/useCurrentResponses';
import type {SheetTarget} from '../types';
import {CueLevelButton} from './CueLevelButton';
import {RecentResponses} from './RecentResponses';
import {TallyButton} from './TallyButton';
import {UndoButton} from './UndoButton';

const SCORE_WIDTH = 84;
const MAX_SCORE_SCALE = 1.4;

interface TallyPadProps {
  target: SheetTarget;
  /** Completes the accessible names of the buttons. */
  targetName: string;
  heading: ReactNode;
}

/** A target's score and buttons. Nothing in it changes size as the counts grow. */
export function TallyPad({
  target,
  targetName,
  heading,
}: TallyPadProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  const responses = useCurrentResponses(target);
  const counts = countResults(responses);
  const hasTrials = responses.length > 0;
  return (
    <View>
      <Row gap="xs">
        <View style={layoutStyles.fill}>{heading}</View>
        <View
          accessible
          style={[
            styles.score,
            {width: SCORE_WIDTH * Math.min(fontScale, MAX_SCORE_SCALE)},
          ]}>
          <AppText
            variant="figure"
            color={hasTrials ? 'onSurface' : 'outline'}
            isTabular
            numberOfLines={1}>
            {formatPct(calculateAccuracyPct(counts))}
          </AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            isTabular
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_SCORE_SCALE}>
            {hasTrials ? formatTrialRatio(counts) : strings.noTrials}
          </AppText>
        </View>
      </Row>
      <Row style={styles.details}>
        <RecentResponses responses={responses} />
        <CueLevelButton target={target} targetName={targetName} />
      </Row>
      <Row>
        <TallyButton
          targetId={target.id}
          targetName={targetName}
          result="correct"
          count={counts.correct}
        />
        <TallyButton
          targetId={target.id}
          targetName={targetName}
          result="incorrect"
          count={counts.incorrect}
        />
        <UndoButton
          targetId={target.id}
          targetName={targetName}
          isDisabled={!hasTrials}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  score: {alignItems: 'flex-end'},
  details: {marginTop: -spacing.xxs, marginBottom: spacing.xxs},
});
