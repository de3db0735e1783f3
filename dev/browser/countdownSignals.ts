import type {Alarm, NotificationAccess, Notifications} from '@services/types';
import type {Conditions} from '../previewConditions';

export function createBrowserAlarm(): Alarm {
  return {
    async playSound() {
      const context = new AudioContext();
      const oscillator = new OscillatorNode(context, {frequency: 660});
      oscillator.connect(context.destination);
      oscillator.onended = () => context.close();
      oscillator.start();
      oscillator.stop(0.3);
    },
    vibrate: () => navigator.vibrate?.(400),
  };
}

/** Shows the scheduled time in the body's `data-notification-at` attribute. */
export function createBrowserNotifications(
  conditions: Conditions,
): Notifications {
  async function getAccess(): Promise<NotificationAccess> {
    return {
      permission: conditions.has('notificationsDenied') ? 'denied' : 'granted',
      isExactAlarmAllowed: !conditions.has('exactAlarmsDenied'),
    };
  }
  return {
    getAccess,
    requestPermission: getAccess,
    async schedule({fireAt}) {
      if (fireAt <= Date.now()) {
        throw new RangeError(
          `fireAt must be in the future, received ${fireAt}`,
        );
      }
      document.body.dataset.notificationAt = String(fireAt);
    },
    isPending: async () => 'notificationAt' in document.body.dataset,
    async cancel() {
      delete document.body.dataset.notificationAt;
    },
    subscribeToPress(listener) {
      window.addEventListener('notificationpress', listener);
      return () => window.removeEventListener('notificationpress', listener);
    },
    async openNotificationSettings() {
      conditions.delete('notificationsDenied');
    },
    async openExactAlarmSettings() {
      conditions.delete('exactAlarmsDenied');
    },
  };
}
