import {useStore} from 'react-redux';
import {useConfirmation} from '@components/feedback/FeedbackContext';
import {formatClock} from '@helpers/dateFormats';
import {useAppDispatch} from '@hooks/useStore';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {LONG_SESSION_SEC} from '@modules/sessions';
import {getElapsedMs} from '@modules/timers';
import type {RootState} from '@store/types';
import {selectOpenSheet, selectSheetTrialCount} from '../selectors';
import {discardSheet, finishSheet} from '../thunks/persistence';

interface SheetClosing {
  /** Resolves with the first session's id, or undefined when nothing was saved. */
  confirmAndFinish(): Promise<string | undefined>;
  /** Resolves true when the sheet was discarded. */
  confirmAndDiscard(): Promise<boolean>;
}

/** `onCorrectTime` runs when the clinician declines to save a very long session. */
export function useSheetClosing(onCorrectTime: () => void): SheetClosing {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const requestConfirmation = useConfirmation();
  return {
    async confirmAndFinish() {
      const sheet = selectOpenSheet(store.getState());
      const elapsedMs = sheet ? getElapsedMs(sheet.stopwatch, Date.now()) : 0;
      if (
        elapsedMs > LONG_SESSION_SEC * 1000 &&
        !(await requestConfirmation(
          strings.longSessionPrompt(formatClock(elapsedMs)),
        ))
      ) {
        onCorrectTime();
        return undefined;
      }
      const [sessionId] = await dispatch(finishSheet());
      return sessionId;
    },
    async confirmAndDiscard() {
      const trialCount = selectSheetTrialCount(store.getState());
      const isConfirmed = await requestConfirmation({
        ...strings.discardPrompt(trialCount),
        isDestructive: true,
      });
      if (isConfirmed) {
        await dispatch(discardSheet());
      }
      return isConfirmed;
    },
  };
}
