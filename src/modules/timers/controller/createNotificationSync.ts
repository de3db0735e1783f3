import {createTaskQueue} from '@helpers/createTaskQueue';
import {countdownStrings} from '@locales/timers';
import type {Notifications} from '@services/types';
import type {AppStore} from '@store/types';
import {
  getNotificationProblem,
  getNotificationTime,
} from '../helpers/notification';
import {selectCountdown, selectTimers} from '../slice';
import {updateTimers} from '../thunks';
import type {NotificationProblem} from '../types';

/**
 * Returns a function that makes the scheduled notification match the store.
 * Calls are serialised and each reads the latest state, so the last change wins.
 */
export function createNotificationSync(
  store: AppStore,
  notifications: Notifications,
  isStopped: () => boolean,
): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  // Android's prompt changes AppState, so a dismissed prompt would otherwise reopen itself.
  let hasRequestedPermission = false;

  async function checkAccess(): Promise<NotificationProblem> {
    const access = await notifications.getAccess();
    if (access.permission !== 'undetermined' || hasRequestedPermission) {
      return getNotificationProblem(access);
    }
    hasRequestedPermission = true;
    return getNotificationProblem(await notifications.requestPermission());
  }

  async function applyState(): Promise<NotificationProblem> {
    const {status} = selectCountdown(store.getState());
    const problem =
      status === 'running' || status === 'paused' ? await checkAccess() : null;
    if (isStopped()) {
      return problem;
    }
    const {countdown, hasSound} = selectTimers(store.getState());
    const fireAt = getNotificationTime(countdown);
    if (fireAt === null) {
      await notifications.cancel();
    } else if (fireAt > Date.now()) {
      await notifications
        .schedule({
          fireAt,
          hasSound,
          title: countdownStrings.finished,
          body: countdownStrings.notificationBody,
        })
        .catch((error: unknown) => {
          // iOS can refuse to schedule without permission, which is then the problem to report.
          if (problem !== 'permissionDenied') {
            throw error;
          }
        });
    }
    return problem;
  }

  return () =>
    enqueueTask(async () => {
      const notificationProblem = await applyState().catch(
        () => 'updateFailed' as const,
      );
      if (
        !isStopped() &&
        notificationProblem !==
          selectTimers(store.getState()).notificationProblem
      ) {
        store.dispatch(updateTimers({notificationProblem}));
      }
    });
}
