import type {CountdownNotification} from '@services/types';
import type {Conditions} from '../../dev/previewConditions';

export function createFakeNotifications(conditions: Conditions) {
  const pressListeners = new Set<() => void>();
  const getAccess = async () => ({
    permission: conditions.has('notificationsDenied') ? 'denied' : 'granted',
    isExactAlarmAllowed: !conditions.has('exactAlarmsDenied'),
  });
  const notifications = {
    scheduled: null as CountdownNotification | null,
    pressNotification: () => pressListeners.forEach(listener => listener()),
    getAccess: jest.fn(getAccess),
    requestPermission: jest.fn(getAccess),
    async schedule(notification: CountdownNotification) {
      if (notification.fireAt <= Date.now()) {
        throw new RangeError(
          `fireAt must be in the future, received ${notification.fireAt}`,
        );
      }
      notifications.scheduled = notification;
    },
    async cancel() {
      notifications.scheduled = null;
    },
    subscribeToPress(listener: () => void) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    openNotificationSettings: jest.fn(async () => {}),
    openExactAlarmSettings: jest.fn(async () => {}),
  };
  return notifications;
}
