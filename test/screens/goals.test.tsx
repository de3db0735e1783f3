import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
  NOW,
} from '../support/factories';
import type {TestSetup} from '../support/openTestStore';
import {
  advanceTime,
  chooseOption,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;
const maya = buildClient();
const goal = buildGoal(maya, {baselinePct: 20});

/** One session of ten trials a day, ending today. */
function buildHistory(correctCounts: number[]) {
  return correctCounts.map((correct, index) =>
    buildSessionRecord(
      maya,
      [
        {
          goalId: goal.id,
          correct,
          incorrect: 10 - correct,
          cueLevel: 'minimal',
        },
      ],
      {date: NOW - (correctCounts.length - 1 - index) * DAY_MS},
    ),
  );
}

async function openGoalsTab() {
  await openTab('Caseload');
  await pressButton(/^Maya Reyes/);
}

async function renderGoals(setup: TestSetup = {}) {
  const device = await renderApp({clients: [maya], ...setup});
  await openGoalsTab();
  return device;
}

async function fillNewGoal(text: string) {
  await typeText('Goal', text);
  await chooseOption('Language');
}

function listGoalCards() {
  return screen
    .getAllByRole('button', {name: /Target \d+%/})
    .map(card => card.props.accessibilityLabel as string);
}

describe('the goal form', () => {
  it('adds one goal with the default target when Save is double-tapped', async () => {
    await renderGoals();
    await pressButton('Add goal');
    await fillNewGoal('Name objects');
    const saveButton = screen.getByRole('button', {name: 'Save'});

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(listGoalCards()).toEqual([
      'Name objects, Language, Not started, no trials, Target 80%',
    ]);
  });

  it('requires a domain', async () => {
    await renderGoals();
    await pressButton('Add goal');
    await typeText('Goal', 'Name objects');

    await pressButton('Save');

    expect(screen.getByText('Choose a domain.')).toBeOnTheScreen();
  });

  it('adds goals in order with Save and add another', async () => {
    await renderGoals();
    await pressButton('Add goal');

    await fillNewGoal('First');
    await pressButton('Save and add another');
    await fillNewGoal('Second');
    await pressButton('Save');

    expect(listGoalCards()).toEqual([
      expect.stringMatching(/^First/),
      expect.stringMatching(/^Second/),
    ]);
  });

  it('keeps the text after a failed write', async () => {
    const device = await renderGoals();
    await pressButton('Add goal');
    await fillNewGoal('Name objects');
    device.conditions.add('writesFail');

    await pressButton('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Name objects');
  });

  it('updates a saved goal', async () => {
    await renderGoals({goals: [goal]});
    await pressButton(/^Initial/);
    await pressButton('Edit goal');

    await typeText('Target', '90');
    await pressButton('Save');
    await pressButton('Back');

    expect(listGoalCards()).toEqual([expect.stringMatching(/Target 90%/)]);
  });
});

describe('the goal card', () => {
  it('shows baseline, latest, cue level, target and mastery', async () => {
    await renderGoals({
      goals: [goal],
      sessionRecords: buildHistory([9, 5, 8, 9]),
    });

    expect(listGoalCards()).toEqual([
      'Initial /r/, Articulation, In progress, latest 90%, Minimal cues, Baseline 20% · Target 80%, 2 of 3 at target',
    ]);
    expect(screen.queryByRole('button', {name: /^Mark met/})).toBeNull();
  });

  it('offers Mark met at the criterion, with Undo', async () => {
    await renderGoals({
      goals: [goal],
      sessionRecords: buildHistory([8, 8, 9, 9]),
    });

    await pressButton('Mark met, Initial /r/');
    expect(screen.getByText('Met Jan 11')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(screen.getByText('3 of 3 at target')).toBeOnTheScreen();
  });

  it('keeps a new order after a relaunch', async () => {
    const device = await renderGoals({
      goals: [goal, buildGoal(maya, {shortLabel: 'Blends', sortIndex: 1})],
    });

    await pressButton('Reorder goals');
    await pressButton('Move up, Blends');
    await relaunchApp(device);
    await openGoalsTab();

    expect(listGoalCards()[0]).toMatch(/^Blends/);
  });
});

describe('the goal detail', () => {
  async function openGoalDetail() {
    await renderGoals({goals: [goal], sessionRecords: buildHistory([5, 8])});
    await pressButton(/^Initial/);
  }

  it('opens the session of a history row', async () => {
    await openGoalDetail();

    await pressButton('Jan 10, 2027 · 50% · 5 of 10 · Minimal cues');

    expect(
      await screen.findByRole('button', {name: 'Make SOAP note'}),
    ).toBeOnTheScreen();
  });

  it('reopens a discontinued goal that has trials as in progress', async () => {
    await openGoalDetail();
    await pressButton('More options');
    await pressButton('Discontinue');

    await pressButton('More options');
    await pressButton('Reopen goal');

    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });

  it('returns to the goal list after a confirmed delete', async () => {
    await openGoalDetail();

    await pressButton('More options');
    await pressButton('Delete goal');
    await pressButton('Delete');

    expect(
      screen.getByRole('heading', {name: 'No goals yet'}),
    ).toBeOnTheScreen();
  });
});
