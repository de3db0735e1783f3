import type {CountdownNotification} from '@services/types';
import type {Conditions} from '../../dev/previewConditions';

export function createFakeNotifications(conditions: Conditions) {
  const pressListeners = new Set<() => void>();
  let hasRequestedPermission = false;

  function getPermission() {
    if (!hasRequestedPermission) {
      return 'undetermined';
    }
    return conditions.has('notificationsDenied') ? 'denied' : 'granted';
  }

  const getAccess = async () => ({
    permission: getPermission(),
    isExactAlarmAllowed: !conditions.has('exactAlarmsDenied'),
  });
  const notifications = {
    scheduled: null as CountdownNotification | null,
    deliveredCount: 0,
    /** What the system does while the app is in the background or not running. */
    deliverDueNotification() {
      if (
        notifications.scheduled &&
        notifications.scheduled.fireAt <= Date.now()
      ) {
        notifications.scheduled = null;
        notifications.deliveredCount += getPermission() === 'granted' ? 1 : 0;
      }
    },
    pressNotification: () => pressListeners.forEach(listener => listener()),
    getAccess: jest.fn(getAccess),
    requestPermission: jest.fn(() => {
      hasRequestedPermission = true;
      return getAccess();
    }),
    async schedule(notification: CountdownNotification) {
      if (notification.fireAt <= Date.now()) {
        throw new RangeError(
          `fireAt must be in the future, received ${notification.fireAt}`,
        );
      }
      notifications.scheduled = notification;
    },
    isPending: async (): Promise<boolean> => notifications.scheduled !== null,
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
