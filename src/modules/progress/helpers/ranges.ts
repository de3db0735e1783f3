import {startOfDay} from 'date-fns/startOfDay';
import {subMonths} from 'date-fns/subMonths';
import {toLocalNoon, type CalendarDate} from '@helpers/calendarDate';
import type {Client} from '@modules/clients';
import type {ProgressRange} from '../types';

const MONTH_COUNTS = {threeMonths: 3, year: 12};

/** Epoch milliseconds, or null for the whole history. */
export function getRangeStart(
  range: ProgressRange,
  today: CalendarDate,
): number | null {
  return range === 'all'
    ? null
    : startOfDay(subMonths(toLocalNoon(today), MONTH_COUNTS[range])).getTime();
}

/** A discharged client may have nothing recent. */
export function getDefaultRange({status}: Client): ProgressRange {
  return status === 'discharged' ? 'all' : 'threeMonths';
}
