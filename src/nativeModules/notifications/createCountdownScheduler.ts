import notifee from '@notifee/react-native';
import {AppState, Platform} from 'react-native';
import {createTaskQueue} from '@helpers/createTaskQueue';
import type {CountdownNotification, Notifications} from '@services/types';
import {createCountdownTrigger, NOTIFICATION_ID} from './countdownTrigger';

// Android also presents a notification in the foreground, where the app gives the
// signal itself. An active app therefore cancels the trigger this long before it fires.
const FOREGROUND_CANCEL_LEAD_MS = 1500;

export function createCountdownScheduler(): Pick<
  Notifications,
  'schedule' | 'isPending' | 'cancel'
> {
  const enqueueTask = createTaskQueue();
  let scheduledNotification: CountdownNotification | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  /** The trigger was cancelled in the foreground before it had fired. */
  let isTriggerSuppressed = false;

  async function isPending(): Promise<boolean> {
    return (
      isTriggerSuppressed ||
      (await notifee.getTriggerNotificationIds()).includes(NOTIFICATION_ID)
    );
  }

  async function updateTrigger(): Promise<void> {
    clearTimeout(timeoutId);
    const notification = scheduledNotification;
    if (!notification) {
      return;
    }
    if (Platform.OS === 'android' && AppState.currentState === 'active') {
      const delayMs =
        notification.fireAt - FOREGROUND_CANCEL_LEAD_MS - Date.now();
      if (delayMs <= 0) {
        isTriggerSuppressed = await isPending();
        await notifee.cancelTriggerNotification(NOTIFICATION_ID);
        return;
      }
      timeoutId = setTimeout(() => enqueueTask(updateTrigger), delayMs);
    }
    isTriggerSuppressed = false;
    await createCountdownTrigger(notification);
  }

  if (Platform.OS === 'android') {
    // Restores a cancelled trigger, and applies a changed exact-alarm permission.
    AppState.addEventListener('change', () => enqueueTask(updateTrigger));
  }

  return {
    async schedule(notification) {
      if (notification.fireAt <= Date.now()) {
        throw new RangeError(
          `fireAt must be in the future, received ${notification.fireAt}`,
        );
      }
      await enqueueTask(() => {
        scheduledNotification = notification;
        return updateTrigger();
      });
    },
    isPending: () => enqueueTask(isPending),
    cancel: () =>
      enqueueTask(() => {
        clearTimeout(timeoutId);
        scheduledNotification = null;
        isTriggerSuppressed = false;
        return notifee.cancelNotification(NOTIFICATION_ID);
      }),
  };
}
