import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmation} from '@components/feedback/FeedbackContext';
import {commonStrings} from '@locales/common';

/**
 * Asks before the screen closes with unsaved edits. Call the returned function
 * before navigating away after a save or a delete.
 */
export function useDiscardPrompt(hasUnsavedEdits: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({data}) => {
    if (
      isRemovalAllowed.current ||
      (await requestConfirmation(commonStrings.discardPrompt))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isRemovalAllowed.current = true;
  };
}
