import {screen} from '@testing-library/react-native';
import {saveScheduleEntry} from '@modules/schedule';
import {buildClient, buildSessionRecord, NOW} from '../support/factories';
import {
  pressButton,
  renderApp,
  toggleCheckbox,
  typeText,
} from '../support/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;
const maya = buildClient();

/** Maya is scheduled on Mondays at 10:00. */
async function openSchedule() {
  const device = await renderApp({
    clients: [maya, buildClient({firstName: 'Eli', lastInitialOrName: 'Lund'})],
    seed: transaction =>
      saveScheduleEntry(transaction, {
        id: 'entry',
        weekdayIndex: 1,
        startTime: '10:00',
        durationMinutes: 30,
        clientIds: [maya.id],
      }),
  });
  await pressButton('Schedule');
  return device;
}

async function startEntryForEli() {
  await pressButton('Add to schedule');
  await pressButton(/^Client or group/);
  await toggleCheckbox('Eli Lund');
  await pressButton('Done');
}

it('adds one entry for each chosen day', async () => {
  await openSchedule();
  await startEntryForEli();

  await toggleCheckbox('Thursday');
  await pressButton('Save');

  expect(await screen.findByLabelText('Monday, 2 sessions')).toBeOnTheScreen();
  expect(screen.getByLabelText('Thursday, 1 session')).toBeOnTheScreen();
});

it('names the saved days, which may differ from the day shown', async () => {
  await openSchedule();
  await startEntryForEli();

  await toggleCheckbox('Monday');
  await toggleCheckbox('Thursday');
  await toggleCheckbox('Tuesday');
  await pressButton('Save');

  expect(
    await screen.findByText('Saved for Tue, Thu at 10:30 AM'),
  ).toBeOnTheScreen();
});

it('starts the next entry when the saved one ends', async () => {
  await openSchedule();
  await startEntryForEli();

  await typeText('Minutes', '45');
  await pressButton('Save and add another');

  expect(screen.getByLabelText('Start time, 11:15 AM')).toBeOnTheScreen();
});

it('moves an edited entry to another day', async () => {
  await openSchedule();
  await pressButton(/^More options, Maya/);
  await pressButton('Edit');

  await toggleCheckbox('Monday');
  await toggleCheckbox('Friday');
  await pressButton('Save');

  expect(await screen.findByLabelText('Monday, 0 sessions')).toBeOnTheScreen();
  expect(screen.getByLabelText('Friday, 1 session')).toBeOnTheScreen();
});

it('lists an edited entry’s members first in the picker', async () => {
  await openSchedule();
  await pressButton(/^More options, Maya/);
  await pressButton('Edit');

  await pressButton(/^Client or group/);

  const rows = screen.getAllByRole('checkbox', {name: /Maya|Eli/});
  expect(rows[0]).toHaveAccessibleName('Maya Reyes');
});

it('refuses an entry without a client or with 0 minutes', async () => {
  await openSchedule();
  await pressButton('Add to schedule');

  await typeText('Minutes', '0');
  await pressButton('Save');

  expect(screen.getByText('Choose at least one client.')).toBeOnTheScreen();
  expect(screen.getByText(/from 1 to 480/)).toBeOnTheScreen();
});

it('keeps the form when the write fails', async () => {
  const {conditions} = await openSchedule();
  await startEntryForEli();

  conditions.add('writesFail');
  await pressButton('Save');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Client or group, Eli Lund')).toBeOnTheScreen();
});

it('restores a removed entry with Undo', async () => {
  await openSchedule();
  await pressButton(/^More options, Maya/);
  await pressButton('Remove from schedule');
  await screen.findByText('Plan your week');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Monday, 1 session')).toBeOnTheScreen();
});

it('lists active clients’ recent missed sessions that have no make-up', async () => {
  const discharged = buildClient({firstName: 'Owen', status: 'discharged'});
  const buildAbsence = (client: typeof maya, dayCount: number) =>
    buildSessionRecord(client, [], {
      attendanceStatus: 'client_absent',
      date: NOW - dayCount * DAY_MS,
    });
  const madeUp = buildAbsence(maya, 2);
  await renderApp({
    clients: [maya, discharged],
    sessionRecords: [
      buildAbsence(maya, 30),
      buildAbsence(maya, 31),
      buildAbsence(discharged, 1),
      madeUp,
      buildSessionRecord(maya, [], {makeUpForSessionId: madeUp.session.id}),
    ],
  });

  await pressButton('Schedule');

  expect(await screen.findByText(/Client absent/)).toHaveTextContent(
    'Dec 12, 2026 · Client absent',
  );
});
