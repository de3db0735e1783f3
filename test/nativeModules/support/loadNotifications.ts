import type {Notifications} from '@services/types';

/** Loads the adapter with Notifee's real JavaScript and validators over a fake native module. */
export function loadNotifications(platform: 'android' | 'ios') {
  // Notifee reads the platform and its native module on import.
  jest.resetModules();
  const {
    AppState,
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;
  AppState.currentState = 'active';
  const registerHeadlessTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation();

  const settings = {authorizationStatus: 1, android: {alarm: 1}};
  const triggers = new Map<string, {notification: object; trigger: object}>();
  const native = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: jest.fn(),
    isChannelBlocked: jest.fn(async () => false),
    getInitialNotification: jest.fn<Promise<object | null>, []>(
      async () => null,
    ),
    getNotificationSettings: async () => settings,
    requestPermission: async () => settings,
    async createTriggerNotification(
      notification: {id: string},
      trigger: object,
    ) {
      triggers.set(notification.id, {notification, trigger});
    },
    getTriggerNotificationIds: async () => [...triggers.keys()],
    cancelNotification: async (id: string) => triggers.delete(id),
    cancelAllNotificationsWithIds: async (ids: string[]) =>
      ids.forEach(id => triggers.delete(id)),
  };
  NativeModules.NotifeeApiModule = native;
  const notifications: Notifications =
    require('@nativeModules/notifications/createNotifications').createNotifications();

  return {
    notifications,
    native,
    settings,
    listTriggers: () => [...triggers.values()],
    fireTriggers: () => triggers.clear(),
    emitForegroundEvent: (type: number) =>
      DeviceEventEmitter.emit('app.notifee.notification-event', {type}),
    emitAndroidBackgroundEvent(type: number) {
      const getTask = registerHeadlessTask.mock.lastCall![1] as () => (
        event: object,
      ) => void;
      getTask()({type});
    },
    async setAppState(state: 'active' | 'background') {
      AppState.currentState = state;
      for (const [, listener] of AppState.addEventListener.mock.calls) {
        await listener(state);
      }
    },
  };
}
