import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {openSettings} from 'react-native-permissions';
import type {NotificationAccess, Notifications} from '@services/types';
import {isAnyChannelBlocked, isExactAlarmAllowed} from './countdownTrigger';
import {createCountdownScheduler} from './createCountdownScheduler';
import {observePresses} from './observePresses';

export function createNotifications(): Notifications {
  let hasRequestedPermission = false;

  async function getPermission(
    status: AuthorizationStatus,
  ): Promise<NotificationAccess['permission']> {
    switch (status) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        // Android also reports DENIED before the first request.
        return Platform.OS === 'android' && !hasRequestedPermission
          ? 'undetermined'
          : 'denied';
      default:
        return (await isAnyChannelBlocked()) ? 'denied' : 'granted';
    }
  }

  async function toAccess(
    settings: NotificationSettings,
  ): Promise<NotificationAccess> {
    return {
      permission: await getPermission(settings.authorizationStatus),
      isExactAlarmAllowed: isExactAlarmAllowed(settings),
    };
  }

  return {
    ...createCountdownScheduler(),
    subscribeToPress: observePresses(),
    getAccess: async () => toAccess(await notifee.getNotificationSettings()),
    async requestPermission() {
      const settings = await notifee.requestPermission({
        alert: true,
        sound: true,
        badge: false,
        carPlay: false,
      });
      hasRequestedPermission = true;
      return toAccess(settings);
    },
    // Notifee's openNotificationSettings does nothing on iOS.
    openNotificationSettings: () => openSettings('notifications'),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
