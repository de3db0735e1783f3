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
