import {
  compareWithNorm,
  findDdkNorm,
} from '../../../src/modules/ddk/helpers/norms';

it.each([
  ['AMR_pa', 71, undefined],
  ['AMR_pa', 72, 4.8],
  ['AMR_ka', 107, 4.8],
  ['SMR', 167, 5.7],
  ['SMR', 168, undefined],
  ['SMR', 215, undefined],
  ['SMR', 216, 6.2],
  ['SMR', 719, 6.2],
  ['SMR', 720, undefined],
  ['AMR_ta', 360, undefined],
] as const)(
  'findDdkNorm(%p, %p) has the mean %p',
  (task, ageMonths, expectedMean) => {
    expect(findDdkNorm(task, ageMonths)?.mean).toBe(expectedMean);
  },
);

// The range at age 8 is 4.2 ± 0.7 seconds for 20 syllables.
it.each([
  [20, 3.4, 'faster'],
  [20, 3.5, 'within'],
  [20, 4.9, 'within'],
  [20, 4.94, 'within'],
  [20, 5, 'slower'],
  [40, 9.8, 'within'],
])(
  'places %p syllables in %p seconds at age 8 as %p',
  (count, seconds, expected) => {
    const comparison = compareWithNorm(
      {task: 'AMR_pa', count, seconds},
      findDdkNorm('AMR_pa', 96)!,
    );

    expect(comparison.position).toBe(expected);
  },
);

// The adult range is 6.2 ± 0.8 syllables per second, and a sequence has three.
it.each([
  [17, 'slower'],
  [18, 'within'],
  [24, 'faster'],
])(
  'places %p sequences in 10 seconds for an adult as %p',
  (count, expected) => {
    const comparison = compareWithNorm(
      {task: 'SMR', count, seconds: 10},
      findDdkNorm('SMR', 360)!,
    );

    expect(comparison.position).toBe(expected);
  },
);
