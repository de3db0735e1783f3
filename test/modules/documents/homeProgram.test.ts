import activityData from '@assets/homeActivities.json';
import {GOAL_DOMAINS} from '@modules/goals';
import {
  activityCatalogSchema,
  chooseActivities,
} from '../../../src/modules/documents/homeProgram/activities';
import {createDetailsSchema} from '../../../src/modules/documents/homeProgram/createDetailsSchema';
import {formatHomeProgram} from '../../../src/modules/documents/homeProgram/formatHomeProgram';
import {buildClient, buildGoal} from '../../support/factories';

const TODAY = '2027-01-11';
const maya = buildClient({dob: '2021-09-02'});
const walter = buildClient({firstName: 'Walter', dob: '1941-06-15'});
const DETAILS = {
  goalIds: [],
  timesPerWeek: 3,
  minutes: 10,
  clinicianName: 'Dana',
  caregiverNote: '',
  swallowingInstructions: '',
};

function listActivityLines(text: string) {
  return text.split('\n').filter(line => line.startsWith('- '));
}

it('has a catalog that matches its schema', () => {
  expect(activityCatalogSchema.safeParse(activityData).error).toBeUndefined();
});

it.each(GOAL_DOMAINS.filter(domain => domain !== 'swallowing'))(
  'has two %s activities for children and for adults',
  domain => {
    const goal = buildGoal(maya, {domain});

    expect([
      chooseActivities(goal, 'child', []).length,
      chooseActivities(goal, 'adult', []).length,
    ]).toEqual([2, 2]);
  },
);

it('gives two goals of one domain different activities', () => {
  const text = formatHomeProgram(
    maya,
    [buildGoal(maya), buildGoal(maya)],
    DETAILS,
    TODAY,
  );

  expect(new Set(listActivityLines(text)).size).toBe(4);
});

it('prefers an activity that matches the wording of the goal', () => {
  const goal = buildGoal(maya, {
    domain: 'language',
    shortLabel: 'Regular past tense',
  });

  expect(chooseActivities(goal, 'child', [])[0].text).toContain(
    'What happened?',
  );
});

it.each([
  ['articulation', 'produce /r/ in isolation', 'Save whole words for later'],
  ['language', 'answer “who” and “what” questions', 'question words'],
  ['pragmatics', 'return a greeting', 'Talk about something'],
  ['voice', 'use rescue breathing', 'call 911'],
  ['cognition', 'fill a pill organizer', 'Don’t practice with real medicine'],
])('matches the %s goal “%s”', (domain, text, expectedText) => {
  const goal = buildGoal(maya, {domain, shortLabel: '', text});

  expect(chooseActivities(goal, 'child', [])[0].text).toContain(expectedText);
});

it('adds no general activity to one that matches the goal', () => {
  const goal = buildGoal(maya, {
    domain: 'voice',
    text: 'Use rescue breathing.',
  });

  expect(chooseActivities(goal, 'child', [])).toHaveLength(1);
});

it('has no activity that involves food or drink', () => {
  expect(JSON.stringify(activityData)).not.toMatch(
    /\b(food|snack|meal|cook|eat|drink|sip|recipe)s?\b/i,
  );
});

it('refers to an earlier goal instead of repeating its activities', () => {
  const goals = [buildGoal(maya), buildGoal(maya), buildGoal(maya)];

  expect(
    listActivityLines(formatHomeProgram(maya, goals, DETAILS, TODAY)).slice(4),
  ).toEqual(['- Practice this the same way as goal 1.']);
});

it('gives the tip for a cue level once, with the numbers of its goals', () => {
  const goals = ['minimal', 'maximal', 'minimal'].map(targetCueLevel =>
    buildGoal(maya, {targetCueLevel}),
  );

  expect(formatHomeProgram(maya, goals, DETAILS, TODAY)).toMatch(
    /How to help\nGoals 1 and 3: Wait a moment.*\nGoal 2: Show each step/,
  );
});

it('gives an adult no children’s games', () => {
  const text = formatHomeProgram(
    walter,
    [buildGoal(walter, {domain: 'language'})],
    DETAILS,
    TODAY,
  );

  expect(text).not.toMatch(/toy|playful|game/);
});

it('gives a swallowing goal only the clinician’s instructions', () => {
  const goal = buildGoal(walter, {
    domain: 'swallowing',
    targetCueLevel: 'minimal',
  });

  const text = formatHomeProgram(
    walter,
    [goal],
    {...DETAILS, swallowingInstructions: 'Sit upright.'},
    TODAY,
  );

  expect(text).toContain(
    `${goal.text}\n\nFor swallowing, follow only these instructions:\nSit upright.`,
  );
});

it('omits the caregiver note when it is empty', () => {
  expect(
    formatHomeProgram(maya, [buildGoal(maya)], DETAILS, TODAY),
  ).not.toContain('A note for you');
});

describe('createDetailsSchema', () => {
  const goal = buildGoal(maya);
  const values = {
    ...DETAILS,
    goalIds: [goal.id],
    timesPerWeek: '3',
    minutes: '10',
  };

  it.each([
    ['timesPerWeek', '0', false],
    ['timesPerWeek', '1', true],
    ['timesPerWeek', '14', true],
    ['timesPerWeek', '15', false],
    ['minutes', '0', false],
    ['minutes', '120', true],
    ['minutes', '121', false],
  ])('%s of %s is valid: %s', (field, text, isValid) => {
    expect(
      createDetailsSchema([goal]).safeParse({...values, [field]: text}).success,
    ).toBe(isValid);
  });

  it('requires instructions for a swallowing goal', () => {
    const {error} = createDetailsSchema([
      {...goal, domain: 'swallowing'},
    ]).safeParse(values);

    expect(error.issues).toMatchObject([{path: ['swallowingInstructions']}]);
  });
});
