import normRows from '@assets/norms/ddk.json';
import {roundQuotient} from '@helpers/numbers';
import type {DdkMeasurement, DdkTask} from '../types';
import {calculateSyllableRate} from './rate';

interface DdkNorm {
  /** True when the values are seconds for `getNormRepetitionCount`; otherwise they are syllables/s. */
  isTimeByCount: boolean;
  mean: number;
  sd: number;
  /** The mean ± 1 SD, to the one decimal that is shown and compared. */
  minimum: number;
  maximum: number;
  sourceCitation: string;
}

interface DdkComparison {
  /** In the unit of the norm. */
  value: number;
  position: 'slower' | 'within' | 'faster';
  /** Standard deviations from the mean; positive is faster. */
  zScore: number;
}

/** Fletcher timed 20 syllables, or 10 sequences. */
export function getNormRepetitionCount(task: DdkTask): number {
  return task === 'SMR' ? 10 : 20;
}

export function findDdkNorm(task: DdkTask, ageMonths: number): DdkNorm | null {
  const row = normRows.find(
    candidate =>
      candidate.task === task &&
      ageMonths >= candidate.ageMinMonths &&
      ageMonths <= candidate.ageMaxMonths,
  );
  if (row === undefined) {
    return null;
  }
  const {mean, sd, unit, sourceCitation} = row;
  return {
    isTimeByCount: unit === 'seconds',
    mean,
    sd,
    minimum: roundQuotient(mean - sd, 1, 1),
    maximum: roundQuotient(mean + sd, 1, 1),
    sourceCitation,
  };
}

/** Both limits are within the range. */
export function compareWithNorm(
  measurement: DdkMeasurement,
  {isTimeByCount, mean, sd, minimum, maximum}: DdkNorm,
): DdkComparison {
  const {task, count, seconds} = measurement;
  const value = isTimeByCount
    ? roundQuotient(getNormRepetitionCount(task) * seconds, count, 1)
    : calculateSyllableRate(measurement);
  const zScore = (isTimeByCount ? mean - value : value - mean) / sd;
  if (value >= minimum && value <= maximum) {
    return {value, zScore, position: 'within'};
  }
  return {value, zScore, position: zScore < 0 ? 'slower' : 'faster'};
}
