import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Row} from '@components/Row';
import {fluencyStrings as strings} from '@locales/fluency';
import {SaveSampleButton, useStoreValue} from '@modules/samples';
import {spacing} from '@styles/tokens';
import {selectDraftMetrics} from '../helpers/fluencyDraft';
import type {FluencyCounter} from '../hooks/useFluencyCounter';
import {saveFluencyDraft} from '../thunks';
import {RecordingNoticeBanner} from './RecordingNoticeBanner';
import {SeverityBadge} from './SeverityBadge';

interface CounterFooterProps {
  counter: FluencyCounter;
  onSaved: () => void;
}

export function CounterFooter({
  counter,
  onSaved,
}: CounterFooterProps): ReactNode {
  const {draftStore} = counter;
  const clientId = useStoreValue(draftStore, draft => draft.clientId);
  const severity = useStoreValue(
    draftStore,
    draft => selectDraftMetrics(draft)?.severity,
  );
  return (
    <>
      <RecordingNoticeBanner counter={counter} />
      <Row gap="md">
        <View style={styles.result}>
          {severity && (
            <Row>
              <SeverityBadge severity={severity} />
            </Row>
          )}
          <AppText
            variant={severity ? 'caption' : 'bodySmall'}
            color="onSurfaceVariant">
            {severity ? strings.screeningOnly : strings.counter.needsWordCount}
          </AppText>
        </View>
        <SaveSampleButton
          clientId={clientId}
          isDisabled={!severity}
          onSave={async client => {
            await counter.stopAudio();
            await saveFluencyDraft(draftStore, client.id);
            onSaved();
          }}
          style={styles.saveButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  result: {flex: 1, gap: spacing.xs},
  saveButton: {minWidth: 136},
});
