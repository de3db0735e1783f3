import {screen} from '@testing-library/react-native';
import {subDays} from 'date-fns';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
  NOW,
} from '../support/factories';
import {openTodaysSummary} from '../support/openClientHistory';
import {
  chooseOption,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/renderApp';

const maya = buildClient();
const eli = buildClient({firstName: 'Eli', lastInitialOrName: 'Lindqvist'});
const goal = buildGoal(maya);
const result = {
  goalId: goal.id,
  correct: 17,
  incorrect: 3,
  cueLevel: 'minimal' as const,
};
const setup = {
  clients: [maya, eli],
  goals: [goal],
  sessionRecords: [
    buildSessionRecord(maya, [result, {label: 'Untouched'}], {
      groupSessionId: 'group',
    }),
    buildSessionRecord(eli, [{label: 'Final /k/', correct: 5, incorrect: 3}], {
      groupSessionId: 'group',
      notes: 'Eli was tired.',
    }),
  ],
};

it('copies one member’s results and latest note, and nothing about another', async () => {
  const {services} = await openTodaysSummary(setup);

  await typeText('Notes', 'Mirror helped.');
  await pressButton('Copy');

  expect(services.clipboard.copyText)
    .toHaveBeenCalledWith(`Speech-language therapy session
Client: Maya Reyes
Date: Jan 11, 2027, 9:15 AM
Length: 30 min, group

Results
- Initial /r/: 85% (17 of 20) with minimal cues

Notes
Mirror helped.`);
});

it('exports the selected member', async () => {
  const {services} = await openTodaysSummary(setup);
  await typeText('Notes', 'Maya did well.');

  await chooseOption('Eli');
  await pressButton('Export');

  expect(services.share.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Eli was tired.'),
    'Session summary',
  );
  expect(services.share.shareText).toHaveBeenCalledWith(
    expect.not.stringContaining('Maya'),
    'Session summary',
  );
});

it('keeps a note when the app is killed right after typing', async () => {
  const device = await openTodaysSummary(setup);
  await typeText('Notes', 'Mirror helped.');

  await relaunchApp(device);
  await openTab('Caseload');
  await pressButton(/^Maya Reyes/);
  await openTab('Sessions');

  expect(screen.getByText('Mirror helped.')).toBeOnTheScreen();
});

it('keeps an unsaved note across members and saves it on retry', async () => {
  const {conditions} = await openTodaysSummary(setup);
  conditions.add('writesFail');
  await typeText('Notes', 'Mirror helped.');
  await chooseOption('Eli');
  await chooseOption('Maya');
  expect(screen.getByText('Note not saved')).toBeOnTheScreen();

  conditions.delete('writesFail');
  await pressButton('Try again');
  await pressButton('Back');

  expect(screen.getByText('Mirror helped.')).toBeOnTheScreen();
});

it('asks before closing with an unsaved note', async () => {
  const {conditions} = await openTodaysSummary(setup);
  conditions.add('writesFail');
  await typeText('Notes', 'Mirror helped.');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('refuses a note over the length limit', async () => {
  await openTodaysSummary(setup);

  await typeText('Notes', 'a'.repeat(20_001));

  expect(
    screen.getByText('Shorten this to 20,000 characters or fewer.'),
  ).toBeOnTheScreen();
});

it('shows a note that was changed on the edit screen', async () => {
  await openTodaysSummary(setup);
  await typeText('Notes', 'First');

  await pressButton('Edit session');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('First');
  await typeText('Notes', 'Second');
  await pressButton('Save');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Second');
});

it('shows a saved SOAP note', async () => {
  await openTodaysSummary({
    ...setup,
    sessionRecords: [
      buildSessionRecord(maya, [result], {soapText: 'S: Cheerful.'}),
    ],
  });

  expect(screen.getByText('S: Cheerful.')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Edit SOAP note'}),
  ).toBeOnTheScreen();
});

it('does not offer Mark met before the criterion', async () => {
  await openTodaysSummary(setup);

  expect(screen.queryByRole('button', {name: /^Mark met/})).toBeNull();
});

it('marks a goal met at the criterion, with undo', async () => {
  await openTodaysSummary({
    ...setup,
    sessionRecords: [0, 1, 2].map(dayCount =>
      buildSessionRecord(maya, [result], {
        date: subDays(NOW, dayCount).getTime(),
      }),
    ),
  });

  await pressButton('Mark met, Initial /r/');
  expect(screen.queryByRole('button', {name: /^Mark met/})).toBeNull();
  await pressButton('Undo');

  expect(screen.getByText('At target 3 sessions in a row')).toBeOnTheScreen();
});

it('assigns a blank sheet and links its target to a goal', async () => {
  await renderApp({
    ...setup,
    sessionRecords: [
      buildSessionRecord(null, [{label: 'Target 1', correct: 8, incorrect: 2}]),
    ],
  });

  await pressButton(/Jan 11, 9:15 AM/);
  await pressButton('Assign');
  await pressButton('Maya Reyes');
  await chooseOption('Initial /r/');
  await pressButton('Assign to Maya');
  expect(screen.getByText('Initial /r/')).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('Caseload');
  await pressButton(/^Maya Reyes/);
  await openTab('Progress');

  expect(
    screen.getByRole('img', {name: /1 result\. Latest: 80% · 8 of 10/}),
  ).toBeOnTheScreen();
});

it('links a live make-up to its missed session', async () => {
  await openTodaysSummary({
    ...setup,
    sessionRecords: [
      buildSessionRecord(maya, [], {attendanceStatus: 'refused'}),
    ],
  });

  await pressButton('Start make-up');
  await pressButton('Correct, Initial /r/');
  await pressButton('Finish');

  expect(
    await screen.findByRole('button', {name: 'Make-up for Jan 11'}),
  ).toBeOnTheScreen();
});
