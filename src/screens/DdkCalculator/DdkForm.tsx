import {useEffect, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@components/Button';
import {Row} from '@components/Row';
import {Screen} from '@components/screen/Screen';
import {ddkStrings} from '@locales/ddk';
import {formatClientName, useClient, type Client} from '@modules/clients';
import {
  ComparisonPanel,
  createDdkResult,
  DdkRateFigure,
  ddkResultTable,
  MeasurementPanel,
  parseMeasurement,
  RecentDdkResults,
  TaskSelector,
  useTapCounter,
  type DdkDraft,
} from '@modules/ddk';
import {
  DraftBanner,
  SaveSampleButton,
  useDraftStore,
  useStoreValue,
  type DraftKind,
} from '@modules/samples';
import {layoutStyles} from '@styles/layoutStyles';

interface DdkFormProps {
  draftKind: DraftKind<DdkDraft>;
  initialDraft: DdkDraft;
  /** A client's unfinished count, offered when no client was asked for. */
  otherDraft?: DdkDraft;
  onResumeOther: (clientId: string) => void;
  onDraftChange: (draft: DdkDraft) => void;
}

export function DdkForm({
  draftKind,
  initialDraft,
  otherDraft,
  onResumeOther,
  onDraftChange,
}: DdkFormProps): ReactNode {
  const store = useDraftStore(draftKind, initialDraft);
  const draft = useStoreValue(store, state => state);
  const tapCounter = useTapCounter(store);
  const {isRunning} = tapCounter.stopwatch;
  const client = useClient(draft.clientId);
  const measurement = parseMeasurement(draft);
  useEffect(() => onDraftChange(draft), [draft, onDraftChange]);

  async function saveResult({id: clientId}: Client): Promise<void> {
    if (measurement) {
      const result = createDdkResult(
        {id: draft.id, clientId, date: draft.date},
        measurement,
      );
      onDraftChange({...draft, clientId});
      await store.close(transaction =>
        ddkResultTable.save(transaction, [result]),
      );
    }
  }

  return (
    <Screen
      title={ddkStrings.title}
      subtitle={client && formatClientName(client)}
      layout="form"
      footer={
        <Row isSpaceBetween>
          {/* Stop replaces the rate and not Save, so that a double tap does not save. */}
          {isRunning ? (
            <Button
              label={ddkStrings.tapping.stop}
              variant="tonal"
              onPress={tapCounter.stop}
              style={layoutStyles.fill}
            />
          ) : (
            <DdkRateFigure measurement={measurement} />
          )}
          <SaveSampleButton
            clientId={draft.clientId}
            isDisabled={measurement === null || isRunning}
            onSave={saveResult}
            style={styles.saveButton}
          />
        </Row>
      }>
      {otherDraft && (
        <DraftBanner
          draft={otherDraft}
          isClientNamed
          onResume={onResumeOther}
        />
      )}
      <TaskSelector task={draft.task} onChange={task => store.update({task})} />
      <MeasurementPanel
        draft={draft}
        tapCounter={tapCounter}
        onChange={store.update}
      />
      <ComparisonPanel
        draft={draft}
        measurement={measurement}
        onChange={store.update}
      />
      {client && <RecentDdkResults clientId={client.id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: {minWidth: '32%'},
});
