import type {ReactNode} from 'react';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {mluStrings} from '@locales/mlu';
import {useClient} from '@modules/clients';
import {SaveSampleButton, useStoreValue} from '@modules/samples';
import {calculateMlu} from '../helpers/calculateMlu';
import {
  addUtterances,
  ageMonthsSchema,
  getAgeText,
  saveMluDraft,
  type MluDraftStore,
} from '../helpers/mluDraft';
import type {AnalyzeUtterance} from '../types';

interface SaveMluButtonProps {
  draftStore: MluDraftStore;
  analyzeUtterance: AnalyzeUtterance;
  onSaved: () => void;
}

export function SaveMluButton({
  draftStore,
  analyzeUtterance,
  onSaved,
}: SaveMluButtonProps): ReactNode {
  const showSnackbar = useSnackbar();
  const clientId = useStoreValue(draftStore, draft => draft.clientId);
  const client = useClient(clientId);
  const hasMlu = useStoreValue(
    draftStore,
    draft => calculateMlu(draft.utterances).mlu !== null,
  );

  /** Adds the utterance that is still in the entry field. */
  function prepareDraft(): boolean {
    const draft = draftStore.getState();
    const isValid =
      ageMonthsSchema.safeParse(getAgeText(draft, client)).success &&
      addUtterances(draftStore, draft.entryText, analyzeUtterance);
    if (!isValid) {
      showSnackbar({message: mluStrings.fixBeforeSave});
    }
    return isValid;
  }

  return (
    <SaveSampleButton
      clientId={clientId}
      isCompact
      isDisabled={!hasMlu}
      onBeforeSave={prepareDraft}
      onSave={async owner => {
        await saveMluDraft(draftStore, owner);
        onSaved();
      }}
    />
  );
}
