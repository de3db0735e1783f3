import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {MAX_PARAGRAPH_LENGTH} from '@helpers/formSchemas';
import {useDiscardPrompt} from '@hooks/useDiscardPrompt';
import {useAppDispatch} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {saveSessionNotes} from '../thunks';

interface NoteDraft {
  sessionId: string;
  text: string;
  /** Says why `text` is not stored. */
  errorMessage?: string;
}

interface NoteDrafts {
  drafts: NoteDraft[];
  changeNote(sessionId: string, text: string): void;
}

/**
 * Stores each keystroke of a session's note. Text that could not be stored is
 * kept, and closing the screen then needs confirmation.
 */
export function useNoteDrafts(): NoteDrafts {
  const dispatch = useAppDispatch();
  const [drafts, setDrafts] = useState<NoteDraft[]>([]);
  useDiscardPrompt(drafts.some(draft => draft.errorMessage));

  // Another screen may change a stored note, so only unsaved drafts outlive the focus.
  useFocusEffect(
    useCallback(
      () => () =>
        setDrafts(current => current.filter(draft => draft.errorMessage)),
      [],
    ),
  );

  function changeNote(sessionId: string, text: string): void {
    function setErrorMessage(errorMessage?: string): void {
      setDrafts(current =>
        current.map(draft =>
          draft.sessionId === sessionId && draft.text === text
            ? {...draft, errorMessage}
            : draft,
        ),
      );
    }

    setDrafts(current => [
      ...current.filter(draft => draft.sessionId !== sessionId),
      {
        ...current.find(draft => draft.sessionId === sessionId),
        sessionId,
        text,
      },
    ]);
    if (text.length > MAX_PARAGRAPH_LENGTH) {
      setErrorMessage(commonStrings.textTooLong(MAX_PARAGRAPH_LENGTH));
      return;
    }
    dispatch(saveSessionNotes(sessionId, text)).then(
      () => setErrorMessage(),
      () => setErrorMessage(commonStrings.saveFailed),
    );
  }

  return {drafts, changeNote};
}
