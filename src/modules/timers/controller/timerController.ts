import {AppState} from 'react-native';
import type {Services, Unsubscribe} from '@services/types';
import type {AppStore} from '@store/types';
import {getRemainingMs} from '../helpers/countdown';
import {SECOND_MS} from '../helpers/duration';
import {getNotificationTime} from '../helpers/notification';
import {
  selectCountdown,
  selectTimers,
  selectTimersLoadCount,
  timerFlagsChanged,
} from '../slice';
import {checkpointTimers, finishDueCountdown} from '../thunks';
import {createNotificationSync} from './createNotificationSync';

/** A timeout does not follow a change of the device clock, so the end time is checked this often. */
const MAX_TIMEOUT_MS = SECOND_MS;

// The device holds one countdown notification, so a process has one controller.
let stopActiveController: Unsubscribe | undefined;

export function stopTimerController(): void {
  stopActiveController?.();
  stopActiveController = undefined;
}

/**
 * Signals expiry and maintains the notification from `store` alone, whatever is
 * mounted. It stops the controller of an earlier store.
 * `onCheckpoint` is called whenever a stopwatch of another module needs a checkpoint.
 */
export function startTimerController(
  store: AppStore,
  services: Services,
  onCheckpoint: () => void,
): void {
  stopTimerController();
  const {dispatch, getState} = store;
  let isStopped = false;
  let isInBackground = AppState.currentState === 'background';
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let previousState = getState();
  const syncNotification = createNotificationSync(
    store,
    services.notifications,
    () => isStopped,
  );

  function scheduleExpiryCheck(): void {
    clearTimeout(timeoutId);
    const countdown = selectCountdown(getState());
    if (countdown.status === 'running' && !isInBackground) {
      timeoutId = setTimeout(
        () => {
          dispatch(finishDueCountdown());
          scheduleExpiryCheck();
        },
        Math.min(getRemainingMs(countdown, Date.now()), MAX_TIMEOUT_MS),
      );
    }
  }

  function checkpointAllTimers(): void {
    dispatch(checkpointTimers());
    onCheckpoint();
  }

  /** Time, permissions and the notification may all have changed while the app was not running. */
  function reconcileTimers(): void {
    if (!isInBackground) {
      dispatch(finishDueCountdown({wasInBackground: true}));
    }
    checkpointAllTimers();
    scheduleExpiryCheck();
    syncNotification();
  }

  function handleStateChange(): void {
    const state = getState();
    const isReloaded =
      selectTimersLoadCount(state) !== selectTimersLoadCount(previousState);
    const previousTimers = selectTimers(previousState);
    const timers = selectTimers(state);
    previousState = state;
    if (isReloaded) {
      reconcileTimers();
    } else if (
      getNotificationTime(timers.countdown) !==
        getNotificationTime(previousTimers.countdown) ||
      timers.countdown.status !== previousTimers.countdown.status ||
      timers.hasSound !== previousTimers.hasSound
    ) {
      scheduleExpiryCheck();
      syncNotification();
    }
  }

  function handleAppStateChange(appState: string): void {
    const wasInBackground = isInBackground;
    isInBackground = appState === 'background';
    if (selectTimersLoadCount(getState()) === 0) {
      return;
    }
    if (isInBackground) {
      clearTimeout(timeoutId);
      checkpointAllTimers();
    } else if (wasInBackground) {
      reconcileTimers();
    }
  }

  const unsubscribeFromStore = store.subscribe(handleStateChange);
  const appStateSubscription = AppState.addEventListener(
    'change',
    handleAppStateChange,
  );
  const unsubscribeFromPress = services.notifications.subscribeToPress(() =>
    dispatch(timerFlagsChanged({isOpenRequested: true})),
  );
  stopActiveController = () => {
    isStopped = true;
    clearTimeout(timeoutId);
    unsubscribeFromStore();
    appStateSubscription.remove();
    unsubscribeFromPress();
  };
}
