import {screen} from '@testing-library/react-native';
import {saveScheduleEntry} from '@modules/schedule';
import {buildClient} from '../support/factories';
import {
  pressButton,
  renderApp,
  toggleCheckbox,
  typeText,
} from '../support/renderApp';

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
