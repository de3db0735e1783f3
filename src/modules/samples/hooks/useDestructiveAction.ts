import {
  useConfirmation,
  type ConfirmationRequest,
} from '@components/feedback/FeedbackContext';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {commonStrings} from '@locales/common';
import {sampleStrings} from '@locales/samples';

/** Returns a function that asks first, then runs `action` and reports a failure. */
export function useDestructiveAction(
  prompt: Pick<ConfirmationRequest, 'title' | 'message'> & {
    confirmLabel?: string;
  },
  action: () => Promise<void>,
): () => Promise<void> {
  const requestConfirmation = useConfirmation();
  return useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      confirmLabel: commonStrings.delete,
      cancelLabel: sampleStrings.keep,
      isDestructive: true,
      ...prompt,
    });
    if (isConfirmed) {
      await action();
    }
  }, commonStrings.deleteFailed).run;
}
