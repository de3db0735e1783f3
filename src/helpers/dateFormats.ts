import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {commonStrings} from '@locales/common';
import {toLocalNoon, type CalendarDate} from './calendarDate';

type DateInput = CalendarDate | number;

function toDate(date: DateInput): Date {
  return typeof date === 'string' ? toLocalNoon(date) : new Date(date);
}

/** "Jan 11, 2027" */
export function formatFullDate(date: DateInput): string {
  return format(toDate(date), 'MMM d, yyyy');
}

/** "Jan 11", with the year when it is not the year of `today`. */
export function formatShortDate(date: DateInput, today: DateInput): string {
  return isSameYear(toDate(date), toDate(today))
    ? format(toDate(date), 'MMM d')
    : formatFullDate(date);
}

/** "9:15 AM" */
export function formatTimeOfDay(instant: number): string {
  return format(instant, 'h:mm a');
}

/** "3:24" or "1:03:24". Fractions of a second are dropped. */
export function formatClock(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function toWholeMinutes(durationSec: number): number {
  return Math.round(durationSec / 60);
}

/** "30 min" */
export function formatMinutes(durationSec: number): string {
  const minutes = toWholeMinutes(durationSec);
  return minutes === 0 && durationSec > 0
    ? commonStrings.underOneMinute
    : commonStrings.minutes(minutes);
}
