import {
  goalFormSchema,
  isGoalDue,
  restoreGoalStatus,
  saveGoalForm,
  selectClientGoals,
  swapGoals,
  toGoalFormValues,
} from '@modules/goals';
import {buildClient, buildGoal} from '../../support/factories';
import {openTestStore} from '../../support/openTestStore';

const client = buildClient();
const validValues = toGoalFormValues({
  text: 'Name objects',
  domain: 'language',
});

describe('goalFormSchema', () => {
  it.each([
    ['targetPct', '1'],
    ['targetPct', '100'],
    ['baselinePct', '0'],
    ['baselinePct', '12,5'],
    ['baselinePct', '100'],
  ])('accepts %s "%s"', (field, value) => {
    const result = goalFormSchema.safeParse({...validValues, [field]: value});

    expect(result.success).toBe(true);
  });

  it.each([
    ['text', '  '],
    ['domain', null],
    ['targetPct', ''],
    ['targetPct', '0'],
    ['targetPct', '101'],
    ['baselinePct', '101'],
    ['baselinePct', '-1'],
    ['requiredSessionCount', '0'],
    ['requiredSessionCount', '2.5'],
    ['targetDate', '02/30/2027'],
  ])('rejects %s "%s"', (field, value) => {
    const result = goalFormSchema.safeParse({...validValues, [field]: value});

    expect(result.error?.issues).toMatchObject([{path: [field]}]);
  });

  it('keeps a baselinePct of 0 distinct from none', () => {
    const values = toGoalFormValues(buildGoal(client, {baselinePct: 0}));

    expect(goalFormSchema.parse(values).baselinePct).toBe(0);
  });
});

it.each([
  ['2027-01-01', 'in_progress', true],
  ['2027-02-10', 'not_started', true],
  ['2027-02-11', 'in_progress', false],
  ['2027-01-01', 'met', false],
] as const)(
  'isGoalDue with targetDate %s and status %s is %s',
  (targetDate, status, expected) => {
    const goal = buildGoal(client, {targetDate, status});

    expect(isGoalDue(goal, '2027-01-11')).toBe(expected);
  },
);

it('appends a new goal after the highest sortIndex', async () => {
  const goals = [buildGoal(client, {sortIndex: 5})];
  const {store} = await openTestStore({clients: [client], goals});

  await store.dispatch(
    saveGoalForm({clientId: client.id}, goalFormSchema.parse(validValues)),
  );

  expect(selectClientGoals(store.getState(), client.id)[1]).toMatchObject({
    text: 'Name objects',
    sortIndex: 6,
  });
});

it('swaps goals that have an equal sortIndex', async () => {
  const [first, second] = [buildGoal(client), buildGoal(client)];
  const {store} = await openTestStore({
    clients: [client],
    goals: [first, second],
  });

  await store.dispatch(swapGoals(second, first));

  expect(selectClientGoals(store.getState(), client.id)).toMatchObject([
    {id: second.id},
    {id: first.id},
  ]);
});

it('does not recreate a deleted goal when its status is restored', async () => {
  const {store} = await openTestStore({clients: [client]});

  await store.dispatch(restoreGoalStatus(buildGoal(client)));

  expect(selectClientGoals(store.getState(), client.id)).toEqual([]);
});
