import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {Screen} from '@components/screen/Screen';
import {useAppDispatch} from '@hooks/useStore';
import {fluencyStrings} from '@locales/fluency';
import {sampleStrings} from '@locales/samples';
import {formatClientName, useClient} from '@modules/clients';
import {
  CounterFooter,
  discardFluencyDraft,
  DisfluencyGrid,
  DraftBreakdown,
  DraftDetailsPanel,
  DraftFiguresPanel,
  RecorderBar,
  SeverityGuide,
  UndoTapButton,
  useFluencyCounter,
  type FluencyDraft,
} from '@modules/fluency';
import {
  DraftBanner,
  useDestructiveAction,
  useStoreValue,
  type OpenDraft,
} from '@modules/samples';

const strings = fluencyStrings.counter;

interface FluencyCounterEditorProps extends OpenDraft<FluencyDraft> {
  onResume: (clientId: string) => void;
  onSaved: (sampleId: string) => void;
}

/** Does not re-render on a tap: each child selects its own part of the draft. */
export function FluencyCounterEditor({
  draft,
  otherDraft,
  onResume,
  onSaved,
}: FluencyCounterEditorProps): ReactNode {
  const dispatch = useAppDispatch();
  const counter = useFluencyCounter(draft);
  const {draftStore} = counter;
  const client = useClient(useStoreValue(draftStore, state => state.clientId));
  const discardDraft = useDestructiveAction(
    {...strings.discardPrompt, confirmLabel: sampleStrings.discard},
    async () => {
      await counter.stopAudio();
      await dispatch(discardFluencyDraft(draftStore));
    },
  );

  return (
    <Screen
      layout="form"
      title={strings.title}
      subtitle={client && formatClientName(client)}
      actions={<UndoTapButton draftStore={draftStore} />}
      footer={
        <CounterFooter counter={counter} onSaved={() => onSaved(draft.id)} />
      }>
      {otherDraft && (
        <DraftBanner draft={otherDraft} isClientNamed onResume={onResume} />
      )}
      <RecorderBar counter={counter} />
      <DisfluencyGrid draftStore={draftStore} />
      <DraftFiguresPanel counter={counter} />
      <DraftBreakdown draftStore={draftStore} />
      <DraftDetailsPanel draftStore={draftStore} />
      <SeverityGuide />
      <Button
        label={strings.discardSample}
        variant="destructiveText"
        onPress={discardDraft}
      />
    </Screen>
  );
}
