import {countDaysBetween, toCalendarDate} from '@helpers/calendarDate';
import {roundQuotient} from '@helpers/numbers';
import type {FluencySample} from '../types';

export type SamplePair = [earlier: FluencySample, later: FluencySample];

/**
 * Picks the samples in `chosenIds`. A missing one is replaced by the sample before
 * the other, or by the newest two. `samples` are oldest first. Null below two samples.
 */
export function selectSamplePair(
  samples: readonly FluencySample[],
  chosenIds: readonly (string | undefined)[],
): SamplePair | null {
  const [firstIndex = samples.length - 1, secondIndex] = samples.flatMap(
    ({id}, index) => (chosenIds.includes(id) ? [index] : []),
  );
  const earlierIndex =
    secondIndex === undefined ? Math.max(0, firstIndex - 1) : firstIndex;
  const earlier = samples[earlierIndex];
  const later = samples[secondIndex ?? earlierIndex + 1];
  return earlier && later ? [earlier, later] : null;
}

export function calculateChange([earlier, later]: SamplePair): {
  pctSldChange: number;
  dayCount: number;
} {
  return {
    pctSldChange: roundQuotient(later.pctSLD - earlier.pctSLD, 1, 1),
    dayCount: countDaysBetween(
      toCalendarDate(earlier.date),
      toCalendarDate(later.date),
    ),
  };
}
