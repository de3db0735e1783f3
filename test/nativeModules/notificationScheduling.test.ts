import {loadNotifications} from './support/loadNotifications';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const NOW = Date.UTC(2027, 0, 11, 15);
const INEXACT_WHILE_IDLE = 1;
const EXACT_WHILE_IDLE = 3;
const countdown = {
  fireAt: NOW + 60_250,
  title: 'Done',
  body: 'The countdown ended.',
  hasSound: true,
};

beforeEach(() => jest.useFakeTimers({now: NOW}));
afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'] as const)('on %s', platform => {
  it('holds one notification at a time', async () => {
    const {notifications, listTriggers} = loadNotifications(platform);

    await notifications.schedule(countdown);
    await notifications.schedule({...countdown, fireAt: NOW + 120_000});

    expect(listTriggers()).toMatchObject([
      {trigger: {timestamp: NOW + 120_000}},
    ]);
  });

  it('does not restore a notification that was cancelled', async () => {
    const {notifications, listTriggers, setAppState} =
      loadNotifications(platform);
    await notifications.schedule(countdown);

    await notifications.cancel();
    await setAppState('background');

    expect(listTriggers()).toEqual([]);
  });

  it('refuses a time that is not in the future', async () => {
    const {notifications} = loadNotifications(platform);

    await expect(
      notifications.schedule({...countdown, fireAt: NOW}),
    ).rejects.toThrow(RangeError);
  });
});

describe('on iOS', () => {
  it('rounds the time up to a whole second and presents nothing in the foreground', async () => {
    const {notifications, listTriggers} = loadNotifications('ios');

    await notifications.schedule(countdown);

    const foregroundPresentationOptions = {
      alert: false,
      banner: false,
      list: false,
      sound: false,
    };
    expect(listTriggers()).toMatchObject([
      {
        notification: {ios: {foregroundPresentationOptions}},
        trigger: {timestamp: NOW + 61_000},
      },
    ]);
  });

  it.each([
    [true, 'countdown_chime.wav'],
    [false, 'countdown_silence.wav'],
  ])('with hasSound %s uses %s', async (hasSound, sound) => {
    const {notifications, listTriggers} = loadNotifications('ios');

    await notifications.schedule({...countdown, hasSound});

    expect(listTriggers()).toMatchObject([{notification: {ios: {sound}}}]);
  });
});

describe('on Android', () => {
  it.each([
    [true, 'countdown_chime'],
    [false, undefined],
  ])(
    'with hasSound %s uses a vibrating channel with sound %s',
    async (hasSound, sound) => {
      const {notifications, listTriggers, native} =
        loadNotifications('android');

      await notifications.schedule({...countdown, hasSound});

      const channel = native.createChannels.mock.lastCall[0].find(
        (candidate: {sound?: string}) => candidate.sound === sound,
      );
      expect(channel.vibration).toBe(true);
      expect(listTriggers()).toMatchObject([
        {notification: {android: {channelId: channel.id}}},
      ]);
    },
  );

  it('uses an inexact alarm until exact alarms are allowed', async () => {
    const {notifications, listTriggers, settings, setAppState} =
      loadNotifications('android');
    settings.android.alarm = 0;

    await notifications.schedule(countdown);
    expect(listTriggers()).toMatchObject([
      {trigger: {alarmManager: {type: INEXACT_WHILE_IDLE}}},
    ]);

    settings.android.alarm = 1;
    await setAppState('active');
    expect(listTriggers()).toMatchObject([
      {trigger: {alarmManager: {type: EXACT_WHILE_IDLE}}},
    ]);
  });

  it('cancels the trigger just before it would fire in the foreground', async () => {
    const {notifications, listTriggers} = loadNotifications('android');
    await notifications.schedule(countdown);

    await jest.advanceTimersByTimeAsync(58_000);
    expect(listTriggers()).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(1000);
    expect(listTriggers()).toEqual([]);
  });

  it('restores the trigger when the phone locks in the last second', async () => {
    const {notifications, listTriggers, setAppState} =
      loadNotifications('android');
    await notifications.schedule(countdown);
    await jest.advanceTimersByTimeAsync(59_500);

    await setAppState('background');

    expect(listTriggers()).toMatchObject([
      {trigger: {timestamp: countdown.fireAt}},
    ]);
  });

  it('keeps the trigger in the background', async () => {
    const {notifications, listTriggers, setAppState} =
      loadNotifications('android');
    await notifications.schedule(countdown);

    await setAppState('background');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listTriggers()).toHaveLength(1);
  });

  it('schedules nothing after the countdown ended in the foreground', async () => {
    const {notifications, listTriggers, setAppState} =
      loadNotifications('android');
    await notifications.schedule(countdown);
    await jest.advanceTimersByTimeAsync(61_000);

    await setAppState('background');

    expect(listTriggers()).toEqual([]);
  });
});

describe('isPending on Android', () => {
  async function scheduleAndPassEndTime() {
    const adapter = loadNotifications('android');
    await adapter.notifications.schedule(countdown);
    await adapter.setAppState('background');
    await jest.advanceTimersByTimeAsync(70_000);
    return adapter;
  }

  it('is true after a return that cancelled a late trigger, until cancel', async () => {
    const {notifications, setAppState} = await scheduleAndPassEndTime();

    await setAppState('active');
    expect(await notifications.isPending()).toBe(true);

    await notifications.cancel();
    expect(await notifications.isPending()).toBe(false);
  });

  it('is false after the trigger has fired', async () => {
    const {notifications, setAppState, fireTriggers} =
      await scheduleAndPassEndTime();

    fireTriggers();
    await setAppState('active');

    expect(await notifications.isPending()).toBe(false);
  });
});
