import {useMemo, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {TextField} from '@components/fields/TextField';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {fluencyStrings as strings} from '@locales/fluency';
import {useStoreValue} from '@modules/samples';
import {layoutStyles} from '@styles/layoutStyles';
import {fontFamilies, spacing} from '@styles/tokens';
import {estimateWordCount} from '../helpers/estimateWordCount';
import {selectDraftMetrics} from '../helpers/fluencyDraft';
import {wordCountSchema} from '../helpers/metrics';
import type {FluencyCounter} from '../hooks/useFluencyCounter';
import {DraftRateFigure} from './DraftRateFigure';

const FIELD_WIDTH = 140;

/** The editable word count, and the two rates that follow from it. */
export function DraftFiguresPanel({
  counter: {draftStore, transcription},
}: {
  counter: FluencyCounter;
}): ReactNode {
  const {fontScale} = useWindowDimensions();
  const text = useStoreValue(draftStore, draft => draft.wordCountText);
  const transcript = useStoreValue(draftStore, draft => draft.transcript);
  const isEstimated = useStoreValue(
    draftStore,
    draft => draft.isWordCountEstimated,
  );
  const hasTooFewWords = useStoreValue(
    draftStore,
    draft => (selectDraftMetrics(draft)?.per100 ?? 0) > 100,
  );
  const estimate = useMemo(
    () => estimateWordCount(transcript ?? ''),
    [transcript],
  );
  const errorMessage = text
    ? wordCountSchema.safeParse(text).error?.issues[0]?.message
    : undefined;
  const warning =
    errorMessage ?? (hasTooFewWords && strings.counter.tooFewWords);

  function changeWordCount(wordCountText: string): void {
    draftStore.update({wordCountText, isWordCountEstimated: false});
    if (transcription.getState().status === 'unavailable') {
      transcription.reset();
    }
  }

  return (
    <Panel style={styles.panel}>
      <Row gap="lg" isWrapping>
        <TextField
          label={strings.wordCount}
          isLabelHidden
          suffix={strings.counter.wordsSuffix}
          placeholder="0"
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxLength={8}
          value={text}
          onChangeText={changeWordCount}
          style={[styles.field, {flexBasis: FIELD_WIDTH * fontScale}]}
          inputStyle={styles.input}
        />
        <Row gap="xl" isWrapping style={layoutStyles.shrink}>
          <DraftRateFigure
            draftStore={draftStore}
            metric="pctSLD"
            caption={strings.pctSld}
          />
          <DraftRateFigure
            draftStore={draftStore}
            metric="per100"
            caption={strings.per100}
          />
        </Row>
      </Row>
      {warning ? (
        <AppText role="alert" variant="bodySmall" color="error">
          {warning}
        </AppText>
      ) : null}
      {isEstimated && (
        <AppText variant="caption" color="onSurfaceVariant">
          {strings.counter.estimateHint}
        </AppText>
      )}
      {estimate > 0 && String(estimate) !== text && (
        <Button
          label={strings.counter.useEstimate(estimate)}
          variant="text"
          isCompact
          onPress={() =>
            draftStore.update({
              wordCountText: String(estimate),
              isWordCountEstimated: true,
            })
          }
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  field: {flexGrow: 1, flexShrink: 1},
  input: {paddingRight: 0, fontFamily: fontFamilies.bold, fontSize: 22},
});
