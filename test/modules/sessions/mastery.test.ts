import type {CueLevel} from '@modules/goals';
import {countSessionsAtTarget, isReadyToMarkMet} from '@modules/sessions';
import {buildClient, buildGoal} from '../../support/factories';

const goal = buildGoal(buildClient());
const cuedGoal = {...goal, targetCueLevel: 'minimal' as const};

function buildResult(
  date: number,
  correct: number,
  incorrect: number,
  cueLevel: CueLevel | null = null,
) {
  return {
    goalId: goal.id,
    sessionId: `session-${date}`,
    date,
    correct,
    incorrect,
    cueLevel,
  };
}

const threeAtTarget = [1, 2, 3].map(date => buildResult(date, 8, 2));

it('counts 0 without results', () => {
  expect(countSessionsAtTarget(goal, [])).toBe(0);
});

it('counts only the run after the last session below target', () => {
  const results = [
    ...threeAtTarget,
    buildResult(4, 7, 3),
    buildResult(5, 9, 1),
  ];

  expect(countSessionsAtTarget(goal, results)).toBe(1);
});

it('compares the rounded percentage that is shown', () => {
  expect(countSessionsAtTarget(goal, [buildResult(1, 159, 41)])).toBe(1);
});

it('counts two targets of one session once', () => {
  expect(
    countSessionsAtTarget(goal, [buildResult(1, 10, 0), buildResult(1, 7, 3)]),
  ).toBe(1);
});

it.each([
  ['independent', 1],
  ['minimal', 1],
  ['moderate', 0],
  [null, 0],
] as const)(
  'with targetCueLevel minimal, cueLevel %s counts %i',
  (cueLevel, expectedCount) => {
    expect(
      countSessionsAtTarget(cuedGoal, [buildResult(1, 10, 0, cueLevel)]),
    ).toBe(expectedCount);
  },
);

it('excludes trials with more help than targetCueLevel from a session', () => {
  const results = [
    buildResult(1, 20, 0, 'maximal'),
    buildResult(1, 1, 4, 'minimal'),
  ];

  expect(countSessionsAtTarget(cuedGoal, results)).toBe(0);
});

it('is ready to mark met at requiredSessionCount and not before', () => {
  expect(isReadyToMarkMet(goal, threeAtTarget.slice(1))).toBe(false);
  expect(isReadyToMarkMet(goal, threeAtTarget)).toBe(true);
});

it.each(['met', 'discontinued'] as const)(
  'is not ready when status is %s',
  status => {
    expect(isReadyToMarkMet({...goal, status}, threeAtTarget)).toBe(false);
  },
);
