import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {DEFAULT_SETTINGS, storedSettings} from '@modules/settings';
import {createTestDevice} from '../support/createTestDevice';
import {buildClient} from '../support/factories';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  setAppState,
  typeText,
} from '../support/renderApp';

const LOCKED_TITLE = 'Tallylark is locked';

/** Launches with the lock on. Every prompt after the first `acceptedCount` is cancelled. */
async function renderWithLock(
  acceptedCount: 0 | 1 = 1,
  condition?: 'noPasscode',
) {
  const device = await createTestDevice();
  const {authenticate} = device.services.authenticator;
  authenticate.mockResolvedValue(false);
  if (acceptedCount === 1) {
    authenticate.mockResolvedValueOnce(true);
  }
  if (condition) {
    device.conditions.add(condition);
  }
  await renderApp({
    device,
    clients: [buildClient()],
    seed: transaction =>
      storedSettings.write(transaction, {
        ...DEFAULT_SETTINGS,
        lockEnabled: true,
      }),
  });
  return {...device, authenticate};
}

async function leaveAndReturn(durationMs = 1000) {
  await setAppState('background');
  await advanceTime(durationMs);
  await setAppState('active');
}

async function toggleLock() {
  await pressButton('Settings');
  fireEvent.press(screen.getByRole('switch', {name: 'App lock'}));
  await advanceTime();
  return screen.getByRole('switch', {name: 'App lock'});
}

/** Makes the next call of `mock` pending, and returns the function that resolves it. */
function deferNextCall(mock: jest.Mock) {
  let resolveCall: (value: unknown) => void;
  mock.mockImplementationOnce(
    () => new Promise(resolve => (resolveCall = resolve)),
  );
  return (value: unknown) => act(async () => resolveCall(value));
}

describe('the switch', () => {
  it('turns the lock on after authentication, without locking at once', async () => {
    const {services} = await renderApp();

    expect(await toggleLock()).toBeChecked();
    expect(services.authenticator.authenticate).toHaveBeenCalledTimes(1);
    expect(services.privacyScreen.setAppLockEnabled).toHaveBeenLastCalledWith(
      true,
    );
  });

  it('stays on when authentication is cancelled', async () => {
    await renderWithLock();

    expect(await toggleLock()).toBeChecked();
  });

  it('cannot be turned on without a device passcode', async () => {
    const {conditions} = await renderApp();
    conditions.add('noPasscode');

    expect(await toggleLock()).not.toBeChecked();
  });

  it('can be turned off after the device passcode is removed', async () => {
    await renderWithLock(0, 'noPasscode');

    expect(await toggleLock()).not.toBeChecked();
  });
});

describe('at launch', () => {
  it('mounts no screen until it is unlocked', async () => {
    const {authenticate} = await renderWithLock(0);
    expect(
      screen.queryByText('Caseload', {includeHiddenElements: true}),
    ).toBeNull();

    authenticate.mockResolvedValue(true);
    await pressButton('Unlock');

    expect(screen.getByRole('tab', {name: 'Caseload'})).toBeOnTheScreen();
  });

  it('stays locked and says so when authentication rejects', async () => {
    const {authenticate} = await renderWithLock(0);
    authenticate.mockRejectedValue(new Error('biometric_error'));

    await pressButton('Unlock');

    expect(screen.getByText(/^Couldn’t check that it’s you/)).toBeOnTheScreen();
  });
});

describe('on return from the background', () => {
  it('does not lock while the setting is off', async () => {
    const {services} = await renderApp();

    await leaveAndReturn();

    expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
    expect(services.authenticator.authenticate).not.toHaveBeenCalled();
  });

  it('hides client data and asks once', async () => {
    const {authenticate} = await renderWithLock();
    await openTab('Caseload');

    await leaveAndReturn();

    expect(screen.queryAllByText(/Maya/)).toEqual([]);
    expect(screen.getAllByRole('button')).toHaveLength(1);
    expect(authenticate).toHaveBeenCalledTimes(2);
  });

  it('does not lock for the inactive state', async () => {
    await renderWithLock();

    await setAppState('inactive');
    await setAppState('active');

    expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
  });

  it('hides an open sheet, and keeps it and the typed text', async () => {
    const {authenticate} = await renderWithLock();
    await pressButton('Settings');
    await pressButton(/^Delete all data/);
    await typeText('Type DELETE to confirm', 'DEL');
    await leaveAndReturn();
    expect(screen.queryByText('Delete all data?')).toBeNull();

    authenticate.mockResolvedValue(true);
    await pressButton('Unlock');

    expect(screen.getByLabelText('Type DELETE to confirm')).toHaveDisplayValue(
      'DEL',
    );
  });

  it('keeps the back button from the hidden screens', async () => {
    await renderWithLock();
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');

    await leaveAndReturn();

    expect(addListenerSpy.mock.lastCall[1]()).toBe(true);
  });
});

describe('while locked', () => {
  it('lets a countdown finish and sound', async () => {
    const {services} = await renderWithLock();
    await openTab('Timers');
    await pressButton('Start countdown');
    await leaveAndReturn();

    await advanceTime(5 * 60_000);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(services.alarm.playSound).toHaveBeenCalled();
  });
});

describe('under a system prompt', () => {
  async function openPicker() {
    const {services} = await renderWithLock();
    await pressButton('Settings');
    await pressButton(/^Restore a backup/);
    const closePicker = deferNextCall(services.documentPicker.pick);
    await pressButton('Choose file');
    return closePicker;
  }

  it('does not lock for a picker that the app opened', async () => {
    await openPicker();

    await leaveAndReturn(20_000);

    expect(screen.getByRole('button', {name: 'Choose file'})).toBeOnTheScreen();
  });

  it('locks when the phone is left in the picker for over a minute', async () => {
    await openPicker();

    await leaveAndReturn(61_000);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  it('locks again once the picker has closed', async () => {
    const closePicker = await openPicker();
    await closePicker(null);

    await leaveAndReturn();

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  it.each([
    [true, 0],
    [false, 1],
  ])(
    'does not ask again when its own prompt resolves %s in the background',
    async (isAccepted, lockViewCount) => {
      const {authenticate} = await renderWithLock(0);
      const answerPrompt = deferNextCall(authenticate);
      await pressButton('Unlock');

      await setAppState('background');
      await answerPrompt(isAccepted);
      await setAppState('active');

      expect(authenticate).toHaveBeenCalledTimes(2);
      expect(screen.queryAllByText(LOCKED_TITLE)).toHaveLength(lockViewCount);
    },
  );
});
