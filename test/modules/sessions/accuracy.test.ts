import fc from 'fast-check';
import {
  calculateAccuracyPct,
  describeResult,
  findLastCueLevel,
  formatAccuracy,
  poolTrialCounts,
} from '@modules/sessions';

it('returns null when there are no trials', () => {
  expect(calculateAccuracyPct({correct: 0, incorrect: 0})).toBeNull();
});

it('formats no trials as a dash and no correct trials as 0%', () => {
  expect(formatAccuracy({correct: 0, incorrect: 0})).toBe('—');
  expect(formatAccuracy({correct: 0, incorrect: 4})).toBe('0%');
});

it('rounds 62.5 up', () => {
  expect(calculateAccuracyPct({correct: 5, incorrect: 3})).toBe(63);
});

it('agrees with integer rounding for any counts', () => {
  fc.assert(
    fc.property(
      fc.nat(9999),
      fc.integer({min: 1, max: 9999}),
      (correct, incorrect) => {
        const trialCount = correct + incorrect;
        expect(calculateAccuracyPct({correct, incorrect})).toBe(
          Math.floor((200 * correct + trialCount) / (2 * trialCount)),
        );
      },
    ),
    {seed: 1},
  );
});

it('pools counts instead of averaging percentages', () => {
  const pooled = poolTrialCounts([
    {correct: 1, incorrect: 0},
    {correct: 0, incorrect: 9},
  ]);

  expect(calculateAccuracyPct(pooled)).toBe(10);
});

it('mentions a cue level only when one was recorded', () => {
  const counts = {correct: 17, incorrect: 3};

  expect(describeResult({...counts, cueLevel: 'minimal'})).toBe(
    '85% (17 of 20) with minimal cues',
  );
  expect(describeResult({...counts, cueLevel: null})).toBe('85% (17 of 20)');
});

it('finds the last cue level past results that have none', () => {
  const result = {
    goalId: 'goal',
    sessionId: 'session',
    date: 0,
    correct: 1,
    incorrect: 0,
  };

  expect(
    findLastCueLevel([
      {...result, cueLevel: 'maximal'},
      {...result, cueLevel: 'moderate'},
      {...result, cueLevel: null},
    ]),
  ).toBe('moderate');
});
