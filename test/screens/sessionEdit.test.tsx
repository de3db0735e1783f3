import {fireEvent, screen} from '@testing-library/react-native';
import {buildClient, buildGoal, buildSessionRecord} from '../support/factories';
import {
  openClientHistory,
  openTodaysSummary,
} from '../support/openClientHistory';
import {
  advanceTime,
  chooseOption,
  pressButton,
  typeText,
} from '../support/renderApp';

const maya = buildClient();
const eli = buildClient({firstName: 'Eli', lastInitialOrName: 'Lindqvist'});
const goal = buildGoal(maya);
const setup = {clients: [maya, eli], goals: [goal]};

async function openNewForm() {
  const device = await openClientHistory('Sessions', setup);
  await pressButton('Log past session');
  await typeText('Correct, Initial /r/', '8');
  await typeText('Incorrect, Initial /r/', '2');
  return device;
}

async function openEditForm(
  fields: Parameters<typeof buildSessionRecord>[2] = {},
) {
  const targets = [
    {goalId: goal.id, correct: 8, incorrect: 2},
    {label: 'Story retell', correct: 1, incorrect: 3},
  ];
  await openTodaysSummary({
    ...setup,
    sessionRecords: [buildSessionRecord(maya, targets, fields)],
  });
  await pressButton('Edit session');
}

it('logs a past session with a cue level', async () => {
  await openNewForm();

  await typeText('Date', '01/04/2027');
  await pressButton(/^Cue level, Initial/);
  await chooseOption('Moderate cues');
  await pressButton('Save');

  expect(screen.getByText('Jan 4 · 30 min · 10 trials')).toBeOnTheScreen();
  expect(screen.getByText('8 of 10 · Moderate cues')).toBeOnTheScreen();
});

it('saves once for a double tap', async () => {
  await openNewForm();

  const saveButton = screen.getByRole('button', {name: 'Save'});
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();
  await pressButton('Back');

  expect(screen.getByText('1 session · 30 min')).toBeOnTheScreen();
});

it('refuses a future date', async () => {
  await openNewForm();

  await typeText('Date', '01/12/2027');
  await pressButton('Save');

  expect(
    screen.getByText('Enter today’s date or an earlier one.'),
  ).toBeOnTheScreen();
});

it('asks before saving more than three hours', async () => {
  await openNewForm();

  await typeText('Length', '181');
  await pressButton('Save');
  await pressButton('Save anyway');

  expect(screen.getByText('Jan 11 · 181 min · 10 trials')).toBeOnTheScreen();
});

it('keeps the entries when the write fails', async () => {
  const {conditions} = await openNewForm();
  conditions.add('writesFail');

  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Correct, Initial /r/')).toHaveDisplayValue('8');
});

it('asks before discarding entries', async () => {
  await openNewForm();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('removes one target and keeps the counts of the next', async () => {
  await openEditForm();

  await pressButton('Remove, Initial /r/');
  await typeText('Correct, Story retell', '2');
  await pressButton('Save');

  expect(screen.getByText('Jan 11 · 30 min · 5 trials')).toBeOnTheScreen();
});

it('names an added target after its goal', async () => {
  await openEditForm();

  await pressButton('Add target');
  await pressButton('Goal, Target 3, No goal');
  await chooseOption('Initial /r/');

  expect(screen.getByLabelText('Target 3')).toHaveDisplayValue('Initial /r/');
});

it('asks before a change to missed removes the counts', async () => {
  await openEditForm();

  await pressButton('Attendance, Attended');
  await chooseOption('Refused');
  await pressButton('Save');
  expect(screen.getByText(/its 14 trials will be removed/)).toBeOnTheScreen();
  await pressButton('Remove counts');

  expect(screen.getByText('Not made up')).toBeOnTheScreen();
});

it('asks before removing the SOAP note on reassignment', async () => {
  await openEditForm({soapText: 'S: Maya was cheerful.'});

  await pressButton('Client, Maya Reyes');
  await pressButton('Eli Lindqvist');
  await pressButton('Save');
  await pressButton('Move session');

  expect(
    screen.getByRole('heading', {name: 'Eli Lindqvist'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Maya was cheerful/)).toBeNull();
});

it('exports nothing of the previous client’s goal text after reassignment', async () => {
  const eliGoal = buildGoal(eli, {shortLabel: 'Final /k/'});
  const {services} = await openTodaysSummary({
    ...setup,
    goals: [{...goal, shortLabel: ''}, eliGoal],
    sessionRecords: [
      buildSessionRecord(maya, [
        {goalId: goal.id, label: goal.text, correct: 8},
      ]),
    ],
  });
  await pressButton('Edit session');

  await pressButton('Client, Maya Reyes');
  await pressButton('Eli Lindqvist');
  await pressButton('Save');
  await pressButton('Copy');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    expect.stringContaining('- Articulation: 100% (8 of 8)'),
  );
});

it('offers the new client’s goals when no counts were entered', async () => {
  await openClientHistory('Sessions', {
    ...setup,
    goals: [goal, buildGoal(eli, {shortLabel: 'Final /k/'})],
  });
  await pressButton('Log past session');

  await pressButton('Client, Maya Reyes');
  await pressButton('Eli Lindqvist');

  expect(screen.getByLabelText('Target 1')).toHaveDisplayValue('Final /k/');
  expect(
    screen.getByRole('button', {name: 'Goal, Final /k/, Final /k/'}),
  ).toBeOnTheScreen();
});

it('says when a shorter length clears the billing minutes', async () => {
  await openEditForm({minutesByDisorderArea: {speech_sound: 30}});

  await typeText('Length', '20');
  await pressButton('Save');

  expect(screen.getByText(/billing minutes no longer fit/)).toBeOnTheScreen();
});

it('says when a correction leaves the SOAP note outdated', async () => {
  await openEditForm({soapText: 'O: 80%.'});

  await typeText('Correct, Initial /r/', '9');
  await pressButton('Save');

  expect(
    screen.getByText(/SOAP note still has the earlier figures/),
  ).toBeOnTheScreen();
});

it('returns to the timeline after a delete', async () => {
  await openEditForm();

  await pressButton('Delete session');
  await pressButton('Delete');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});
