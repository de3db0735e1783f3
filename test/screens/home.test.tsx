import {screen} from '@testing-library/react-native';
import type {Transaction} from '@database/types';
import type {Client} from '@modules/clients';
import {saveScheduleEntry} from '@modules/schedule';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
  NOW,
} from '../support/factories';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;
const maya = buildClient();
const eli = buildClient({firstName: 'Eli', lastInitialOrName: 'Lund'});

function renderScheduledMorning(clients: Client[], startTimes = ['09:00']) {
  return renderApp({
    clients,
    goals: clients.map(client => buildGoal(client)),
    seed: async (transaction: Transaction) => {
      for (const startTime of startTimes) {
        await saveScheduleEntry(transaction, {
          id: `entry-${startTime}`,
          weekdayIndex: 1,
          startTime,
          durationMinutes: 30,
          clientIds: clients.map(client => client.id),
        });
      }
    },
  });
}

it('acceptance check 1: a fresh install shows 0 clients, the empty state and an empty caseload', async () => {
  await renderApp();

  expect(screen.getByLabelText('Total clients: 0')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Add your first client'}),
  ).toBeOnTheScreen();
  await openTab('Caseload');
  expect(
    screen.getByRole('heading', {name: 'No clients yet'}),
  ).toBeOnTheScreen();
});

it('opens the client form from the empty state', async () => {
  await renderApp();

  await pressButton('Add your first client');

  expect(screen.getByLabelText('First name')).toBeOnTheScreen();
});

it('shows the totals and each chart’s values', async () => {
  const client = buildClient({diagnoses: ['Autism']});
  const goal = buildGoal(client);

  await renderApp({
    clients: [client, buildClient({status: 'discharged'})],
    goals: [goal, buildGoal(client, {status: 'met'})],
    sessionRecords: [
      buildSessionRecord(client, [{goalId: goal.id, correct: 3, incorrect: 1}]),
    ],
  });

  for (const label of [
    'Total clients · 1 active: 2',
    'Active goals: 1',
    'Sessions this month: 1',
    'Goal attainment: 50%',
    'January 2027: 1 session',
    'Autism: 1 client',
    'Articulation: 75% across 1 goal',
  ]) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

it('lists a due date and a goal that is ready to be marked met', async () => {
  const client = buildClient({planReviewDate: '2027-01-08'});
  const goal = buildGoal(client, {requiredSessionCount: 1});

  await renderApp({
    clients: [client],
    goals: [goal],
    sessionRecords: [
      buildSessionRecord(client, [{goalId: goal.id, correct: 9}]),
    ],
  });

  expect(await screen.findByText(/3 days overdue/)).toBeOnTheScreen();
  expect(screen.getByText('Ready to mark met · Initial /r/')).toBeOnTheScreen();
});

it('opens the summary of an unassigned session', async () => {
  await renderApp({
    sessionRecords: [
      buildSessionRecord(null, [{label: 'Final /k/', correct: 1}], {
        date: NOW - DAY_MS,
      }),
    ],
  });

  await pressButton(/Jan 10, 9:15 AM/);

  expect(await screen.findByText('Final /k/')).toBeOnTheScreen();
});

describe('Today', () => {
  it('reaches the first trial in two taps, and marks the entry done after Finish', async () => {
    await renderScheduledMorning([maya]);

    await pressButton('Start, Maya Reyes, 9:00 AM');
    await pressButton('Correct, Initial /r/');
    await pressButton('Finish');
    await pressButton('Back');

    expect(
      await screen.findByRole('button', {name: /^9:00 AM.*Done$/}),
    ).toBeOnTheScreen();
  });

  it('marks the entry of the open sheet as in progress', async () => {
    await renderScheduledMorning([maya]);

    await pressButton('Start, Maya Reyes, 9:00 AM');
    await pressButton(/^Minimize/);

    expect(
      await screen.findByRole('button', {name: /^9:00 AM.*In progress$/}),
    ).toBeOnTheScreen();
  });

  it('logs an absence in two taps', async () => {
    await renderScheduledMorning([maya]);

    await pressButton(/^9:00 AM/);
    await pressButton('Client absent');

    expect(
      await screen.findByRole('button', {name: /Client absent · Missed$/}),
    ).toBeOnTheScreen();
  });

  it('starts a group without the member who is absent', async () => {
    await renderScheduledMorning([maya, eli]);

    await pressButton(/^9:00 AM/);
    await pressButton('Absent, Eli Lund');
    await pressButton('Start, Maya, Eli, 9:00 AM');

    expect(screen.getByRole('heading', {name: 'Maya Reyes'})).toBeOnTheScreen();
  });

  it('tells two members with the same first name apart', async () => {
    await renderScheduledMorning([
      maya,
      buildClient({lastInitialOrName: 'Cho'}),
      eli,
    ]);

    await pressButton(/^9:00 AM · Maya Reyes, Maya Cho, Eli/);
    await pressButton('Absent, Maya Cho');

    expect(await screen.findByText('Maya Cho missed')).toBeOnTheScreen();
  });

  it('offers a make-up for a missed entry', async () => {
    await renderScheduledMorning([maya]);
    await pressButton(/^9:00 AM/);
    await pressButton('Client absent');

    await pressButton(/Missed$/);

    expect(
      await screen.findByRole('button', {name: 'Start make-up'}),
    ).toBeOnTheScreen();
  });

  it('leaves a later entry pending while a make-up is in progress', async () => {
    await renderScheduledMorning([maya], ['09:00', '14:00']);
    await pressButton(/^9:00 AM/);
    await pressButton('Client absent');
    await pressButton(/Missed$/);

    await pressButton('Start make-up');
    await pressButton(/^Minimize/);
    await pressButton('Back');

    expect(
      await screen.findByRole('button', {name: 'Start, Maya Reyes, 2:00 PM'}),
    ).toBeOnTheScreen();
  });

  it('logs the rest of the day as missed in two taps, and keeps a finished entry', async () => {
    await renderScheduledMorning([maya], ['09:00', '11:00', '14:00']);
    await pressButton('Start, Maya Reyes, 9:00 AM');
    await pressButton('Correct, Initial /r/');
    await pressButton('Finish');
    await pressButton('Back');

    await pressButton('Cancel the rest of today');
    await pressButton('Clinician absent');

    expect(
      await screen.findAllByRole('button', {
        name: /Clinician absent · Missed$/,
      }),
    ).toHaveLength(2);
    expect(
      screen.getByRole('button', {name: /^9:00 AM.*Done$/}),
    ).toBeOnTheScreen();
  });

  it('offers to set up a schedule when no entry has a client left', async () => {
    await renderApp({
      clients: [maya],
      seed: transaction =>
        saveScheduleEntry(transaction, {
          id: 'entry',
          weekdayIndex: 1,
          startTime: '09:00',
          durationMinutes: 30,
          clientIds: [],
        }),
    });

    expect(
      await screen.findByText(/^Add your weekly sessions/),
    ).toBeOnTheScreen();
  });

  it('shows the new minutes of an edited entry', async () => {
    await renderScheduledMorning([maya]);
    await pressButton('Schedule');
    await pressButton(/^More options, Maya/);
    await pressButton('Edit');

    await typeText('Minutes', '45');
    await pressButton('Save');
    await pressButton('Back');

    expect(await screen.findByText(/45 min/)).toBeOnTheScreen();
  });

  it('moves to the next day at midnight', async () => {
    await renderScheduledMorning([maya]);

    await advanceTime(DAY_MS);

    expect(
      await screen.findByText('Nothing is scheduled today.'),
    ).toBeOnTheScreen();
  });
});
