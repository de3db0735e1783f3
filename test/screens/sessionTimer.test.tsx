import {screen} from '@testing-library/react-native';
import {openSheet} from '@modules/dataSheet';
import {sessionTable} from '@modules/sessions';
import {HOUR_MS, MINUTE_MS} from '@modules/timers';
import {buildClient, NOW} from '../support/factories';
import {openTestStore} from '../support/openTestStore';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/renderApp';
import {spendTimeInBackground} from '../support/timers';

describe('without a data sheet', () => {
  async function startTimer() {
    const client = buildClient();
    const device = await renderApp({clients: [client]});
    await openTab('Timers');
    await pressButton('Start session timer');
    return {client, device};
  }

  it('keeps counting through a kill', async () => {
    const {device} = await startTimer();

    await relaunchApp(device, 6 * MINUTE_MS);

    expect(
      screen.getByRole('button', {name: 'Open session timer'}),
    ).toHaveTextContent(/6:00/);
  });

  it('continues from 10:00 after the clock is set back an hour', async () => {
    const {device} = await startTimer();
    jest.setSystemTime(NOW + 10 * MINUTE_MS);

    await spendTimeInBackground(device, -HOUR_MS);
    await advanceTime(1000);

    expect(screen.getByText('10:01')).toBeOnTheScreen();
  });

  it('accepts a corrected time', async () => {
    await startTimer();

    await pressButton('Correct time');
    await typeText('Minutes', '25');
    await pressButton('Set time');

    expect(screen.getByText('25:00')).toBeOnTheScreen();
  });

  it('asks before a reset', async () => {
    const {device} = await startTimer();
    await spendTimeInBackground(device, 4 * MINUTE_MS);

    await pressButton('Reset session timer');
    await pressButton('Cancel');
    expect(screen.getByText('4:00')).toBeOnTheScreen();
    await pressButton('Reset session timer');
    await pressButton('Reset');

    expect(screen.getByText('0:00')).toBeOnTheScreen();
  });

  it('shows a notice after a pause of 2 minutes', async () => {
    await startTimer();
    await advanceTime(1000);
    await pressButton('Pause session timer');

    await advanceTime(MINUTE_MS);
    expect(screen.queryByText(/^Paused for/)).toBeNull();
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Paused for 2 min')).toBeOnTheScreen();
  });

  it('saves the run as a session for the chosen client', async () => {
    const {client, device} = await startTimer();
    await spendTimeInBackground(device, 30 * MINUTE_MS);

    await pressButton('Save as session');
    await pressButton('Maya Reyes');

    expect(
      screen.queryByRole('button', {name: 'Open session timer'}),
    ).toBeNull();
    const {database} = await openTestStore({device});
    expect(await sessionTable.select(database)).toMatchObject([
      {clientId: client.id, date: NOW, durationSec: 1800},
    ]);
  });

  it('keeps the time when the session cannot be saved', async () => {
    const {device} = await startTimer();
    await spendTimeInBackground(device, 30 * MINUTE_MS);
    device.conditions.add('writesFail');

    await pressButton('Save as session');
    await pressButton('Maya Reyes');

    expect(screen.getByText(/^Couldn’t save\./)).toBeOnTheScreen();
    expect(screen.getByText('30:00')).toBeOnTheScreen();
  });

  it('asks before saving a run of more than 3 hours', async () => {
    const {device} = await startTimer();
    await spendTimeInBackground(device, 14 * HOUR_MS);

    await pressButton('Save as session');
    await pressButton('Maya Reyes');

    expect(screen.getByText('Save 14 hr?')).toBeOnTheScreen();
  });
});

describe('with a data sheet open', () => {
  async function launchWithSheet() {
    const client = buildClient();
    const {device, store, database} = await openTestStore({clients: [client]});
    await store.dispatch(
      openSheet({clientIds: [client.id], plannedMinutes: 30}),
    );
    await advanceTime();
    await database.close();
    await launchApp(device);
    await openTab('Tools');
    return device;
  }

  const getPill = () => screen.getByRole('button', {name: 'Return to session'});

  it('says in the pill that time is nearly up, then over', async () => {
    const device = await launchWithSheet();

    await spendTimeInBackground(device, 25 * MINUTE_MS);
    expect(getPill()).toHaveTextContent(/25:00Nearly up/);
    await spendTimeInBackground(device, 5 * MINUTE_MS);

    expect(getPill()).toHaveTextContent(/30:00Over time/);
  });

  it('does not tick the pill of an unfocused tab', async () => {
    await launchWithSheet();
    const hiddenPill = getPill();

    await openTab('Library');
    await advanceTime(1000);

    expect(getPill()).toHaveTextContent(/0:01/);
    expect(hiddenPill).toHaveTextContent(/0:00/);
  });

  it('pauses that session from the Timers tab', async () => {
    await launchWithSheet();
    await openTab('Timers');
    expect(screen.getByText('Maya Reyes · 30 min planned')).toBeOnTheScreen();

    await pressButton('Pause session timer');
    await openTab('Tools');

    expect(getPill()).toHaveTextContent(/Paused/);
  });

  it('keeps 10:00 after the clock is set back an hour', async () => {
    const device = await launchWithSheet();
    jest.setSystemTime(NOW + 10 * MINUTE_MS);

    await spendTimeInBackground(device, -HOUR_MS);

    expect(getPill()).toHaveTextContent(/10:00/);
  });
});
