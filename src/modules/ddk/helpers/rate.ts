import {roundQuotient} from '@helpers/numbers';
import {ddkStrings} from '@locales/ddk';
import type {DdkMeasurement, DdkTask} from '../types';

const SYLLABLES_PER_SEQUENCE = 3;

function getDecimalCount(task: DdkTask): number {
  return task === 'SMR' ? 2 : 1;
}

/** Syllables/s for AMR, to 1 decimal; sequences/s for SMR, to 2. */
export function calculateDdkRate({
  task,
  count,
  seconds,
}: DdkMeasurement): number {
  return roundQuotient(count, seconds, getDecimalCount(task));
}

export function calculateSyllableRate({
  task,
  count,
  seconds,
}: DdkMeasurement): number {
  return roundQuotient(
    task === 'SMR' ? count * SYLLABLES_PER_SEQUENCE : count,
    seconds,
    1,
  );
}

/** "6.0 syll/s" or "1.43 seq/s" */
export function formatDdkRate(measurement: DdkMeasurement): string {
  const {task} = measurement;
  return `${calculateDdkRate(measurement).toFixed(getDecimalCount(task))} ${ddkStrings.tasks[task].rateUnit}`;
}

export function formatSyllableRate(syllableRate: number): string {
  return `${syllableRate.toFixed(1)} ${ddkStrings.tasks.AMR_pa.rateUnit}`;
}
