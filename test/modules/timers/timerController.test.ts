import {AccessibilityInfo} from 'react-native';
import {storedValueTable} from '@database/defineStoredValue';
import {
  changeCountdown,
  extendCountdown,
  MAX_COUNTDOWN_MS,
  MINUTE_MS,
  pauseCountdown,
  selectCountdown,
  selectTimerFlags,
  selectTimers,
  startCountdown,
  stopCountdown,
  stopTimerController,
  updateTimers,
} from '@modules/timers';
import {loadAppState} from '@store/loadAppState';
import type {PreviewCondition} from '../../../dev/previewConditions';
import {NOW} from '../../support/factories';
import {openTestStore} from '../../support/openTestStore';
import {advanceTime, setAppState} from '../../support/renderApp';
import {countAlerts, spendTimeInBackground} from '../../support/timers';

async function startWithoutScreens(
  selectedMs = MINUTE_MS,
  condition?: PreviewCondition,
) {
  const app = await openTestStore();
  if (condition) {
    app.conditions.add(condition);
  }
  await app.store.dispatch(
    changeCountdown((_countdown, now) =>
      startCountdown(stopCountdown({selectedMs}), now),
    ),
  );
  await advanceTime();
  return app;
}

describe('expiry', () => {
  it('sounds, vibrates and is announced at zero with no component mounted', async () => {
    const {services} = await startWithoutScreens();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await advanceTime(MINUTE_MS - 1);
    expect(services.alarm.vibrate).not.toHaveBeenCalled();
    await advanceTime(1);

    expect(services.alarm.playSound).toHaveBeenCalledTimes(1);
    expect(services.alarm.vibrate).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Time’s up',
    );
    expect(services.notifications.scheduled).toBeNull();
  });

  it('only vibrates during a recording', async () => {
    const {services} = await startWithoutScreens();
    jest.spyOn(services.recorder, 'isRecording').mockReturnValue(true);

    await advanceTime(MINUTE_MS);

    expect(services.alarm.playSound).not.toHaveBeenCalled();
    expect(services.alarm.vibrate).toHaveBeenCalledTimes(1);
  });

  it('sets hasSoundFailed when the sound rejects', async () => {
    const {services, store} = await startWithoutScreens();
    services.alarm.playSound.mockRejectedValue(
      new Error('audio session unavailable'),
    );

    await advanceTime(MINUTE_MS);

    expect(selectTimerFlags(store.getState()).hasSoundFailed).toBe(true);
  });

  it('signals while AppState is inactive', async () => {
    const {services} = await startWithoutScreens();

    await setAppState('inactive');
    await advanceTime(MINUTE_MS);

    expect(services.alarm.vibrate).toHaveBeenCalledTimes(1);
  });

  it('vibrates without sound on a late return when notifications are denied', async () => {
    const {device, services} = await startWithoutScreens(
      MINUTE_MS,
      'notificationsDenied',
    );

    await spendTimeInBackground(device, 20 * MINUTE_MS);

    expect(countAlerts(device)).toBe(1);
    expect(services.alarm.playSound).not.toHaveBeenCalled();
  });

  it('is signalled on a return before the inexact alarm has fired', async () => {
    const {device, services} = await startWithoutScreens(
      MINUTE_MS,
      'exactAlarmsDenied',
    );

    await setAppState('background');
    jest.setSystemTime(NOW + MINUTE_MS + 5000);
    await setAppState('active');
    await advanceTime();

    expect(countAlerts(device)).toBe(1);
    expect(services.alarm.playSound).toHaveBeenCalledTimes(1);
    expect(services.notifications.scheduled).toBeNull();
  });

  it('is not signalled again after the inexact alarm has fired', async () => {
    const {device, services} = await startWithoutScreens(
      MINUTE_MS,
      'exactAlarmsDenied',
    );

    await spendTimeInBackground(device, 2 * MINUTE_MS);

    expect(services.notifications.deliveredCount).toBe(1);
    expect(countAlerts(device)).toBe(1);
  });

  it('is not lost to a pause between zero and the expiry timeout', async () => {
    const {device, store} = await startWithoutScreens();
    jest.setSystemTime(NOW + MINUTE_MS);

    await store.dispatch(changeCountdown(pauseCountdown));

    expect(selectCountdown(store.getState()).status).toBe('finished');
    expect(countAlerts(device)).toBe(1);
  });

  it('follows a device clock that is set forward', async () => {
    const {device} = await startWithoutScreens(15 * MINUTE_MS);

    jest.setSystemTime(NOW + 60 * MINUTE_MS);
    await advanceTime(1000);

    expect(countAlerts(device)).toBe(1);
  });

  it('is signalled once when a second store has replaced the first', async () => {
    const {device} = await startWithoutScreens();

    await openTestStore({device});
    await advanceTime(MINUTE_MS);

    expect(countAlerts(device)).toBe(1);
  });

  it('is left to the notification after stopTimerController', async () => {
    const {services} = await startWithoutScreens();

    stopTimerController();
    await advanceTime(MINUTE_MS);

    expect(services.alarm.vibrate).not.toHaveBeenCalled();
    expect(services.notifications.scheduled).not.toBeNull();
  });
});

describe('notification', () => {
  it('is scheduled for the end time with fixed text', async () => {
    const {services} = await startWithoutScreens(15 * MINUTE_MS);

    expect(services.notifications.scheduled).toEqual({
      fireAt: NOW + 15 * MINUTE_MS,
      title: 'Time’s up',
      body: 'Your countdown has ended.',
      hasSound: true,
    });
  });

  it('asks for permission at the first start and not at launch', async () => {
    const {services, store} = await openTestStore();
    await advanceTime();
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();

    await store.dispatch(changeCountdown(startCountdown));
    await store.dispatch(changeCountdown(extendCountdown));
    await advanceTime();

    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('becomes silent when the sound is turned off mid-run', async () => {
    const {services, store} = await startWithoutScreens();

    await store.dispatch(updateTimers({hasSound: false}));
    await advanceTime();

    expect(services.notifications.scheduled?.hasSound).toBe(false);
  });

  it('follows the state when the write fails', async () => {
    const {services, store, conditions} = await startWithoutScreens();
    conditions.add('writesFail');

    await store.dispatch(changeCountdown(pauseCountdown));
    await advanceTime();

    expect(selectCountdown(store.getState()).status).toBe('paused');
    expect(services.notifications.scheduled).toBeNull();
    expect(selectTimerFlags(store.getState()).hasSaveFailed).toBe(true);
  });

  it('is cancelled when loadAppState finds the stored timers deleted', async () => {
    const {services, store, database} = await startWithoutScreens();
    await database.runTransaction(transaction =>
      storedValueTable.remove(transaction, ['timers']),
    );

    await store.dispatch(loadAppState());
    await advanceTime(2 * MINUTE_MS);

    expect(services.notifications.scheduled).toBeNull();
    expect(services.alarm.vibrate).not.toHaveBeenCalled();
  });

  it('reports updateFailed when scheduling rejects', async () => {
    const {services, store} = await openTestStore();
    jest
      .spyOn(services.notifications, 'schedule')
      .mockRejectedValue(new Error('alarm limit reached'));

    await store.dispatch(changeCountdown(startCountdown));
    await advanceTime();

    expect(selectTimers(store.getState()).notificationProblem).toBe(
      'updateFailed',
    );
  });
});

it('refuses an extension past MAX_COUNTDOWN_MS', async () => {
  const {store} = await startWithoutScreens(MAX_COUNTDOWN_MS);

  await store.dispatch(changeCountdown(extendCountdown));

  expect(selectCountdown(store.getState()).totalMs).toBe(MAX_COUNTDOWN_MS);
});
