import {roundQuotient} from '@helpers/numbers';
import {ddkStrings} from '@locales/ddk';
import type {DdkMeasurement} from '../types';

/** Syllables/s for AMR, to 1 decimal; sequences/s for SMR, to 2. */
export function calculateDdkRate({
  task,
  count,
  seconds,
}: DdkMeasurement): number {
  return roundQuotient(count, seconds, task === 'SMR' ? 2 : 1);
}

export function formatDdkRate(measurement: DdkMeasurement): string {
  return `${calculateDdkRate(measurement).toFixed(measurement.task === 'SMR' ? 2 : 1)} ${ddkStrings.tasks[measurement.task].rateUnit}`;
}
