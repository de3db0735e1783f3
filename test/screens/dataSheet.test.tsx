import {fireEvent, screen} from '@testing-library/react-native';
import {sessionTable, trialTargetTable} from '@modules/sessions';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
  NOW,
} from '../support/factories';
import {openTestStore} from '../support/openTestStore';
import {
  advanceTime,
  chooseOption,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/renderApp';

const MINUTE_MS = 60_000;
const maya = buildClient();
const eli = buildClient({firstName: 'Eli', lastInitialOrName: 'Lindqvist'});
const goalA = buildGoal(maya, {shortLabel: 'A'});
const goalB = buildGoal(maya, {shortLabel: 'B', sortIndex: 1});

async function startMayaSession(setup = {}) {
  const device = await renderApp({
    clients: [maya, eli],
    goals: [goalA, goalB],
    ...setup,
  });
  await openTab('Caseload');
  await pressButton('Start session, Maya Reyes');
  return device;
}

async function tally(name: string, count: number) {
  const button = await screen.findByRole('button', {name});
  for (let index = 0; index < count; index += 1) {
    fireEvent.press(button);
  }
  await advanceTime();
}

async function writeNote(text: string) {
  await pressButton('Session notes');
  await typeText('Notes', text);
  await pressButton('Done');
}

async function readStoredRows(device) {
  const {database} = await openTestStore({device});
  return {
    sessions: await sessionTable.select(database),
    targets: await trialTargetTable.select(database),
  };
}

it('acceptance check 3: 8 correct and 2 incorrect give a session, 80% and a chart point', async () => {
  await renderApp({clients: [maya], goals: [goalA]});
  await openTab('Caseload');
  await pressButton(/^Maya Reyes/);
  await pressButton('Start session');

  await tally('Correct, A', 8);
  await tally('Incorrect, A', 2);
  await pressButton('Finish');

  expect(
    await screen.findByRole('heading', {name: 'Session summary'}),
  ).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByText('80%')).toBeOnTheScreen();
  await openTab('Progress');
  expect(await screen.findByLabelText(/80% · 8 of 10/)).toBeOnTheScreen();
});

describe('after the app is killed at 4:00 and reopened at 6:00', () => {
  async function killAndResume() {
    const device = await startMayaSession();
    const startedAt = Date.now();
    await tally('Correct, A', 7);
    await tally('Incorrect, A', 3);
    await writeNote('Mirror helped.');
    jest.setSystemTime(startedAt + 4 * MINUTE_MS);
    await relaunchApp(device, 2 * MINUTE_MS);
    await pressButton('Resume session');
    return device;
  }

  it('shows the tallies and the time', async () => {
    await killAndResume();

    expect(screen.getByText('7 of 10')).toBeOnTheScreen();
    expect(screen.getByText('6:00')).toBeOnTheScreen();
  });

  it('undoes the last response', async () => {
    await killAndResume();

    await pressButton('Undo, A');

    expect(screen.getByText('7 of 9')).toBeOnTheScreen();
  });

  it('saves one session with the note', async () => {
    const device = await killAndResume();

    await pressButton('Finish');

    expect((await readStoredRows(device)).sessions).toMatchObject([
      {notes: 'Mirror helped.'},
    ]);
  });
});

describe('starting a session while a sheet is open', () => {
  async function startSecondSession(clientName: string) {
    const device = await startMayaSession();
    await tally('Correct, A', 5);
    await pressButton('Minimize');
    await pressButton(`Start session, ${clientName}`);
    return device;
  }

  it('offers the open sheet', async () => {
    await startSecondSession('Maya Reyes');

    await pressButton('Resume session');

    expect(screen.getByText('5 of 5')).toBeOnTheScreen();
  });

  it('keeps the open sheet when discarding it is not confirmed', async () => {
    await startSecondSession('Maya Reyes');

    await pressButton('Discard it and start the new one');
    await pressButton('Keep it');

    expect(screen.getByText('5 of 5')).toBeOnTheScreen();
  });

  it('opens an empty sheet when discarding is confirmed', async () => {
    await startSecondSession('Maya Reyes');

    await pressButton('Discard it and start the new one');
    await pressButton('Discard');

    expect(screen.getAllByText('No trials')).toHaveLength(2);
  });

  it('can save the open sheet and start the next client', async () => {
    const device = await startSecondSession('Eli Lindqvist');

    await pressButton('Finish it and start the new one');

    expect(
      screen.getByRole('heading', {name: 'Eli Lindqvist'}),
    ).toBeOnTheScreen();
    expect((await readStoredRows(device)).targets).toMatchObject([
      {correct: 5},
    ]);
  });
});

it('saves each rapid tap, and one session for a double tap on Finish', async () => {
  const device = await startMayaSession();

  for (const name of [
    'Correct, A',
    'Correct, A',
    'Incorrect, B',
    'Finish',
    'Finish',
  ]) {
    fireEvent.press(screen.getByRole('button', {name}));
  }
  await advanceTime();

  expect(await readStoredRows(device)).toMatchObject({
    sessions: [{clientId: maya.id}],
    targets: [
      {label: 'A', correct: 2, incorrect: 0},
      {label: 'B', correct: 0, incorrect: 1},
    ],
  });
});

it('keeps the note when a target is removed', async () => {
  await startMayaSession();
  await writeNote('Tired today.');

  await pressButton('Options, B');
  await pressButton('Remove target');
  await pressButton('Session notes');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Tired today.');
});

it('carries no note or target over to the next client', async () => {
  await startMayaSession();
  await writeNote('Tired today.');
  await pressButton('Finish');
  await pressButton('Back');

  await pressButton('Start session, Eli Lindqvist');

  expect(screen.queryByRole('button', {name: 'Correct, A'})).toBeNull();
  await pressButton('Session notes');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
});

it('says that a write failed and keeps the tallies on screen', async () => {
  const {conditions} = await startMayaSession();
  conditions.add('writesFail');

  await tally('Correct, A', 3);

  expect(
    screen.getByText('Your latest taps aren’t saved yet'),
  ).toBeOnTheScreen();
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

it('stays on the sheet when Finish fails', async () => {
  const {conditions} = await startMayaSession();
  await tally('Correct, A', 3);
  conditions.add('writesFail');

  await pressButton('Finish');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

it('shows the last result, cue level and note', async () => {
  const lastSession = buildSessionRecord(
    maya,
    [{goalId: goalA.id, correct: 7, incorrect: 3, cueLevel: 'moderate'}],
    {
      date: NOW - MINUTE_MS,
      notes: 'Fade the visual cue.',
    },
  );

  await startMayaSession({sessionRecords: [lastSession]});

  expect(screen.getByText('Last 70% · Target 80%')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Cue level, A, Moderate cues'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Fade the visual cue.')).toBeOnTheScreen();
});

it('counts from zero at a new cue level', async () => {
  await startMayaSession();
  await pressButton(/^Cue level, A/);
  await chooseOption('Moderate cues');
  await tally('Correct, A', 4);

  await pressButton(/^Cue level, A/);
  await chooseOption('Minimal cues');
  await tally('Correct, A', 1);

  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('4 trials at other cue levels')).toBeOnTheScreen();
});

it('takes typed counts', async () => {
  await startMayaSession();

  await pressButton('Options, A');
  await pressButton('Type counts');
  await typeText('Correct', '17');
  await typeText('Incorrect', '3');
  await pressButton('Save');

  expect(screen.getByText('17 of 20')).toBeOnTheScreen();
});

it('adds a free-text target', async () => {
  await startMayaSession();

  await pressButton('Add target or client');
  await pressButton('Add a target');
  await typeText('Target', '/l/ in words');
  await pressButton('Add');

  expect(
    screen.getByRole('button', {name: 'Correct, /l/ in words'}),
  ).toBeOnTheScreen();
});

it('asks before saving a session of more than three hours', async () => {
  await startMayaSession();
  jest.setSystemTime(Date.now() + 181 * MINUTE_MS);

  await pressButton('Finish');

  expect(
    screen.getByRole('heading', {name: 'Longer than three hours'}),
  ).toBeOnTheScreen();
});

it('keeps the screen awake only while the sheet is shown', async () => {
  const {services} = await startMayaSession();
  expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);

  await pressButton('Minimize');

  expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
});

it('moves the tallies of a blank sheet to a goal of the assigned client', async () => {
  await renderApp({clients: [maya], goals: [goalA]});
  await openTab('Tools');
  await pressButton(/^Data sheet/);
  await tally('Correct, Target 1', 2);

  await pressButton('Add target or client');
  await pressButton('Assign to a client');
  await pressButton('Maya Reyes');
  await pressButton('Options, Target 1');
  await pressButton('Link to a goal');
  await pressButton('A');

  expect(screen.getByRole('button', {name: 'Correct, A'})).toHaveTextContent(
    /2$/,
  );
});

it('moves trials that were taken at the wrong cue level', async () => {
  await startMayaSession();
  await pressButton(/^Cue level, A/);
  await chooseOption('Maximal cues');
  await tally('Correct, A', 3);
  await pressButton(/^Cue level, A/);
  await chooseOption('Minimal cues');

  await pressButton(/^Cue level, A/);
  await pressButton('Move 3 trials to Minimal cues');

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});
