import {loadNotifications} from './support/loadNotifications';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const PRESS_EVENT = 1;
const DELIVERED_EVENT = 3;

describe('access', () => {
  it.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [1, 'granted'],
  ])('maps iOS status %s to %s', async (status, permission) => {
    const {notifications, settings} = loadNotifications('ios');
    settings.authorizationStatus = status;

    expect(await notifications.getAccess()).toEqual({
      permission,
      isExactAlarmAllowed: true,
    });
  });

  it('treats an Android denial as undetermined until a request was made', async () => {
    const {notifications, settings} = loadNotifications('android');
    settings.authorizationStatus = 0;
    expect((await notifications.getAccess()).permission).toBe('undetermined');

    await notifications.requestPermission();

    expect((await notifications.getAccess()).permission).toBe('denied');
  });

  it('reports a blocked Android channel as denied', async () => {
    const {notifications, native} = loadNotifications('android');
    native.isChannelBlocked.mockResolvedValue(true);

    expect((await notifications.getAccess()).permission).toBe('denied');
  });

  it('reports that exact alarms are denied', async () => {
    const {notifications, settings} = loadNotifications('android');
    settings.android.alarm = 0;

    expect((await notifications.getAccess()).isExactAlarmAllowed).toBe(false);
  });
});

describe('presses', () => {
  it('reports a press, and not a delivery', () => {
    const {notifications, emitForegroundEvent} = loadNotifications('ios');
    const listener = jest.fn();
    notifications.subscribeToPress(listener);

    emitForegroundEvent(DELIVERED_EVENT);
    emitForegroundEvent(PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports an earlier press to the first subscriber only', () => {
    const {notifications, emitForegroundEvent} = loadNotifications('ios');
    const listener = jest.fn();
    emitForegroundEvent(PRESS_EVENT);

    notifications.subscribeToPress(listener)();
    notifications.subscribeToPress(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a press while the Android app is in the background', () => {
    const {notifications, emitAndroidBackgroundEvent} =
      loadNotifications('android');
    const listener = jest.fn();
    notifications.subscribeToPress(listener);

    emitAndroidBackgroundEvent(PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the press that launched the Android app', async () => {
    const {notifications, native} = loadNotifications('android');
    native.getInitialNotification.mockResolvedValueOnce({});
    const listener = jest.fn();

    notifications.subscribeToPress(listener);
    await native.getInitialNotification.mock.results[0]?.value;

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
