import type {ReactNode} from 'react';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {mluStrings} from '@locales/mlu';
import {SaveSampleButton, useStoreValue} from '@modules/samples';
import {calculateMlu} from '../helpers/calculateMlu';
import {
  addUtterances,
  ageMonthsSchema,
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
  const hasMlu = useStoreValue(
    draftStore,
    draft => calculateMlu(draft.utterances).mlu !== null,
  );

  /** Adds the utterance that is still in the entry field. */
  function prepareDraft(): boolean {
    const {ageText, entryText} = draftStore.getState();
    const isValid =
      ageMonthsSchema.safeParse(ageText ?? '').success &&
      addUtterances(draftStore, entryText, analyzeUtterance);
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
      onSave={async client => {
        await saveMluDraft(draftStore, client);
        onSaved();
      }}
    />
  );
}
