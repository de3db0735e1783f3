import {useCallback, useLayoutEffect, useRef} from 'react';
import {useFeedback} from '@components/feedback/FeedbackContext';
import {commonStrings} from '@locales/common';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Keeps its identity across renders. */
  run(...actionArguments: Arguments): Promise<void>;
}

/** Ignores calls while `action` is pending, and reports a rejection to the user. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  failureMessage: string = commonStrings.saveFailed,
): AsyncAction<Arguments> {
  const {showSnackbar, hideSnackbar} = useFeedback();
  const hasFailed = useRef(false);
  const latestAction = useRef(action);
  // State would not yet have changed for a second tap within the same frame.
  const isRunning = useRef(false);

  useLayoutEffect(() => {
    latestAction.current = action;
  });

  const run = useCallback(
    async (...actionArguments: Arguments): Promise<void> => {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      if (hasFailed.current) {
        hasFailed.current = false;
        hideSnackbar();
      }
      try {
        await latestAction.current(...actionArguments);
      } catch {
        hasFailed.current = true;
        showSnackbar({message: failureMessage, isError: true});
      } finally {
        isRunning.current = false;
      }
    },
    [failureMessage, hideSnackbar, showSnackbar],
  );

  return {run};
}
