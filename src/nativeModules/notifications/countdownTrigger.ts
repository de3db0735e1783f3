import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  TriggerType,
  type AndroidChannel,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {notificationChannelStrings} from '@locales/notificationChannels';
import type {CountdownNotification} from '@services/types';
import {lightColors} from '@styles/colors';
import {
  CHIME_FILE_NAME,
  CHIME_RESOURCE_NAME,
  SILENCE_FILE_NAME,
} from '../sounds';

export const NOTIFICATION_ID = 'countdown';

// Android fixes a channel's sound and vibration at creation: a change needs a new id.
const VIBRATION_CHANNEL: AndroidChannel = {
  id: 'countdown-vibration',
  name: notificationChannelStrings.vibration,
  importance: AndroidImportance.HIGH,
  badge: false,
  vibration: true,
  // Notifee requires an even number of positive values.
  vibrationPattern: [1, 400, 250, 400, 250, 400],
};
const SOUND_CHANNEL: AndroidChannel = {
  ...VIBRATION_CHANNEL,
  id: 'countdown-sound',
  name: notificationChannelStrings.sound,
  sound: CHIME_RESOURCE_NAME,
};

export function isExactAlarmAllowed(settings: NotificationSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

export async function isAnyChannelBlocked(): Promise<boolean> {
  return (
    (await notifee.isChannelBlocked(SOUND_CHANNEL.id)) ||
    notifee.isChannelBlocked(VIBRATION_CHANNEL.id)
  );
}

/** Replaces the previous trigger. Does nothing once `fireAt` has passed. */
export async function createCountdownTrigger({
  fireAt,
  title,
  body,
  hasSound,
}: CountdownNotification): Promise<void> {
  await notifee.createChannels([SOUND_CHANNEL, VIBRATION_CHANNEL]);
  const settings = await notifee.getNotificationSettings();
  if (fireAt <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      id: NOTIFICATION_ID,
      title,
      body,
      android: {
        channelId: hasSound ? SOUND_CHANNEL.id : VIBRATION_CHANNEL.id,
        category: AndroidCategory.ALARM,
        visibility: AndroidVisibility.PUBLIC,
        smallIcon: 'ic_notification',
        color: lightColors.primary,
        pressAction: {id: 'default'},
      },
      ios: {
        sound: hasSound ? CHIME_FILE_NAME : SILENCE_FILE_NAME,
        // In the foreground the app gives the signal itself.
        foregroundPresentationOptions: {
          alert: false,
          badge: false,
          banner: false,
          list: false,
          sound: false,
        },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      // iOS drops the milliseconds, which would make the alert early.
      timestamp:
        Platform.OS === 'ios' ? Math.ceil(fireAt / 1000) * 1000 : fireAt,
      alarmManager: {
        // Without the permission an exact alarm never fires; an inexact one is only late.
        type: isExactAlarmAllowed(settings)
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}
