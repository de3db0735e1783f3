import {AccessibilityInfo} from 'react-native';
import {countdownStrings} from '@locales/timers';
import type {AppThunk} from '@store/types';
import {
  expireCountdown,
  getEndTime,
  type CountdownTransition,
} from './helpers/countdown';
import {MINUTE_MS} from './helpers/duration';
import {wasNotificationPresented} from './helpers/notification';
import {checkpointStopwatch} from './helpers/stopwatch';
import {storedTimers} from './repository';
import {
  selectCountdown,
  selectTimers,
  timerFlagsChanged,
  timersChanged,
  timersLoaded,
} from './slice';
import type {Timers} from './types';

/** An expiry that is signalled later than this only vibrates. */
const MAX_SOUND_DELAY_MS = MINUTE_MS;

export function loadTimers(): AppThunk {
  return async (dispatch, _getState, {database}) => {
    dispatch(timersLoaded(await storedTimers.read(database)));
  };
}

/**
 * Changes the state first, then stores it. A failed write sets `hasSaveFailed`
 * and keeps the change, so the screen and the notification still agree.
 */
export function updateTimers(changes: Partial<Timers>): AppThunk {
  return async (dispatch, getState, {database}) => {
    dispatch(timersChanged(changes));
    const timers = selectTimers(getState());
    const [result] = await Promise.allSettled([
      database.runSilentTransaction(transaction =>
        storedTimers.write(transaction, timers),
      ),
    ]);
    dispatch(timerFlagsChanged({hasSaveFailed: result.status === 'rejected'}));
  };
}

function signalExpiry(isSoundAllowed: boolean): AppThunk {
  return async (dispatch, _getState, {services: {alarm, recorder}}) => {
    alarm.vibrate();
    AccessibilityInfo.announceForAccessibility(countdownStrings.finished);
    const [result] = await Promise.allSettled([
      isSoundAllowed && !recorder.isRecording() ? alarm.playSound() : undefined,
    ]);
    dispatch(timerFlagsChanged({hasSoundFailed: result.status === 'rejected'}));
  };
}

/**
 * Finishes a countdown that has reached zero, and signals it. `wasInBackground`
 * means that the notification may have signalled it already.
 */
export function finishDueCountdown({wasInBackground = false} = {}): AppThunk {
  return async (dispatch, getState, {services: {notifications}}) => {
    const now = Date.now();
    const timers = selectTimers(getState());
    const countdown = expireCountdown(timers.countdown, now);
    if (countdown === timers.countdown) {
      return;
    }
    // Queried before the state changes, because that cancels the notification.
    const presentationQuery = wasInBackground
      ? wasNotificationPresented(notifications, timers.notificationProblem)
      : null;
    dispatch(updateTimers({countdown}));
    if (presentationQuery === null || !(await presentationQuery)) {
      const delayMs = now - (getEndTime(countdown) ?? now);
      dispatch(signalExpiry(timers.hasSound && delayMs <= MAX_SOUND_DELAY_MS));
    }
  };
}

export function changeCountdown(transition: CountdownTransition): AppThunk {
  return (dispatch, getState) => {
    // A press can arrive after zero and before the expiry timeout.
    dispatch(finishDueCountdown());
    return dispatch(
      updateTimers({
        countdown: transition(selectCountdown(getState()), Date.now()),
      }),
    );
  };
}

/** Protects the time counted so far from a change of the device clock. */
export function checkpointTimers(): AppThunk<void> {
  return (dispatch, getState) => {
    const now = Date.now();
    const {countdown, standaloneStopwatch} = selectTimers(getState());
    if (countdown.stopwatch.isRunning || standaloneStopwatch.isRunning) {
      dispatch(
        updateTimers({
          countdown: {
            ...countdown,
            stopwatch: checkpointStopwatch(countdown.stopwatch, now),
          },
          standaloneStopwatch: checkpointStopwatch(standaloneStopwatch, now),
        }),
      );
    }
  };
}
