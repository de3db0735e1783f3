import {act, fireEvent, screen} from '@testing-library/react-native';
import {MINUTE_MS} from '@modules/timers';
import type {PreviewCondition} from '../../dev/previewConditions';
import {NOW} from '../support/factories';
import {
  advanceTime,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  setAppState,
  typeText,
} from '../support/renderApp';
import {countAlerts, spendTimeInBackground} from '../support/timers';

async function enterDuration(hours: string, minutes: string, seconds: string) {
  await typeText('Hours', hours);
  await typeText('Minutes', minutes);
  await typeText('Seconds', seconds);
  await pressButton('Set time');
}

async function startCountdown(
  minutes: number,
  seconds = 0,
  condition?: PreviewCondition,
) {
  const device = await renderApp();
  if (condition) {
    device.conditions.add(condition);
  }
  await openTab('Timers');
  await pressButton('Custom duration');
  await enterDuration('', String(minutes), String(seconds));
  await pressButton('Start countdown');
  return device;
}

describe('with the phone locked', () => {
  it('alerts once through the notification', async () => {
    const device = await startCountdown(15);
    expect(screen.getByText('Ends at 9:30 AM')).toBeOnTheScreen();

    await spendTimeInBackground(device, 15 * MINUTE_MS);

    expect(device.services.notifications.deliveredCount).toBe(1);
    expect(countAlerts(device)).toBe(1);
  });

  it.each([
    [
      'notificationsDenied',
      'No alert while locked',
      'openNotificationSettings',
    ],
    [
      'exactAlarmsDenied',
      'Alert may be late while locked',
      'openExactAlarmSettings',
    ],
  ] as const)(
    'explains %s at the start and links to the setting',
    async (condition, title, method) => {
      const {services} = await startCountdown(15, 0, condition);

      await pressButton('Turn on in settings');

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(services.notifications[method]).toHaveBeenCalledTimes(1);
    },
  );

  it('keeps the notice while paused and removes it on Stop', async () => {
    await startCountdown(15, 0, 'notificationsDenied');

    await pressButton('Pause countdown');
    expect(screen.getByText('No alert while locked')).toBeOnTheScreen();
    await pressButton('Stop countdown');

    expect(screen.queryByText('No alert while locked')).toBeNull();
  });

  it('removes the notice on return from granting the permission', async () => {
    const device = await startCountdown(15, 0, 'notificationsDenied');

    device.conditions.clear();
    await spendTimeInBackground(device, 5000);

    expect(screen.queryByText('No alert while locked')).toBeNull();
  });

  it('shows the remaining time on return, and never a negative one', async () => {
    const device = await startCountdown(8);

    await spendTimeInBackground(device, 3 * MINUTE_MS);
    expect(screen.getByText('5:00')).toBeOnTheScreen();
    await spendTimeInBackground(device, 17 * MINUTE_MS);

    expect(screen.getByText('Time’s up')).toBeOnTheScreen();
    expect(screen.getByText('Ended at 9:23 AM')).toBeOnTheScreen();
  });

  it('does not tick in the background', async () => {
    await startCountdown(8);

    await setAppState('background');
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('8:00')).toBeOnTheScreen();
  });

  it('opens the countdown when its notification is pressed', async () => {
    const {services} = await startCountdown(1);
    await openTab('Library');

    await act(async () => services.notifications.pressNotification());

    expect(
      await screen.findByRole('button', {name: 'Exit full screen'}),
    ).toBeOnTheScreen();
  });
});

it('alerts once for an expiry that is followed by a background period and a relaunch', async () => {
  const device = await startCountdown(0, 10);

  await advanceTime(10_000);
  await spendTimeInBackground(device, MINUTE_MS);
  await relaunchApp(device, MINUTE_MS);

  expect(countAlerts(device)).toBe(1);
});

it('neither alerts nor holds a notification while paused', async () => {
  const device = await startCountdown(1);
  await advanceTime(30_000);

  await pressButton('Pause countdown');
  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('0:30')).toBeOnTheScreen();
  expect(device.services.notifications.scheduled).toBeNull();
  expect(countAlerts(device)).toBe(0);
});

it('moves the notification when a minute is added', async () => {
  const {services} = await startCountdown(1);

  await pressButton('Add 1 minute');

  expect(services.notifications.scheduled?.fireAt).toBe(NOW + 2 * MINUTE_MS);
});

it('only vibrates when the sound is off', async () => {
  const {services} = await startCountdown(0, 5);

  fireEvent.press(screen.getByRole('switch', {name: 'Sound at zero'}));
  await advanceTime(5000);

  expect(services.alarm.vibrate).toHaveBeenCalledTimes(1);
  expect(services.alarm.playSound).not.toHaveBeenCalled();
});

it('shows expiry in the header pill of another tab, where a press clears it', async () => {
  await startCountdown(0, 5);
  await openTab('Tools');
  await advanceTime(5000);
  expect(screen.getByText('Time’s up')).toBeOnTheScreen();

  await pressButton('Clear finished countdown');

  expect(screen.queryByText('Time’s up')).toBeNull();
});

it('keeps the screen awake only in full screen', async () => {
  const {services} = await startCountdown(5);

  await pressButton('Full screen');
  expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);
  await pressButton('Exit full screen');

  expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
});

it('keeps the screen awake while it runs with notifications denied', async () => {
  const {services} = await startCountdown(5, 0, 'notificationsDenied');
  expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);

  await pressButton('Pause countdown');

  expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
});

it('keeps running and says so when the write fails', async () => {
  const {services} = await startCountdown(5, 0, 'writesFail');

  expect(screen.getByText('Couldn’t save your timers')).toBeOnTheScreen();
  expect(services.notifications.scheduled?.fireAt).toBe(NOW + 5 * MINUTE_MS);
});

describe('durations', () => {
  it('remembers the last duration after a relaunch', async () => {
    const device = await startCountdown(7, 30);
    await pressButton('Stop countdown');

    await relaunchApp(device);
    await openTab('Timers');

    expect(screen.getByText('7:30')).toBeOnTheScreen();
  });

  it.each([
    ['0', '0', '0'],
    ['3', '0', '1'],
  ])('refuses %s:%s:%s', async (hours, minutes, seconds) => {
    await renderApp();
    await openTab('Timers');
    await pressButton('Custom duration');

    await enterDuration(hours, minutes, seconds);

    expect(
      screen.getByText('Enter a time from 1 second to 3 hours.'),
    ).toBeOnTheScreen();
  });

  it('stores a changed preset in order of duration', async () => {
    const device = await renderApp();
    await openTab('Timers');
    await pressButton('Edit presets');
    await pressButton('Change 15 minutes');

    await enterDuration('', '1', '30');
    await relaunchApp(device);
    await openTab('Timers');

    const presets = screen.getAllByText(/^\d+m/);
    expect(presets.map(preset => preset.props.children)).toEqual([
      '1m',
      '1m 30s',
      '2m',
      '5m',
      '10m',
    ]);
  });
});
