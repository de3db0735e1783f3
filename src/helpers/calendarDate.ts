import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isExists} from 'date-fns/isExists';

/** `YYYY-MM-DD`. It names a day, not an instant, and sorts as text. */
export type CalendarDate = string;

export function splitCalendarDate(
  date: CalendarDate,
): [year: number, month: number, day: number] {
  return [
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)),
    Number(date.slice(8, 10)),
  ];
}

/** The day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Local noon exists on every day, whatever daylight saving time does. */
export function toLocalNoon(date: CalendarDate): Date {
  const [year, month, day] = splitCalendarDate(date);
  return new Date(year, month - 1, day, 12);
}

/** Returns null when the day does not exist. `month` starts at 1. */
export function createCalendarDate(
  year: number,
  month: number,
  day: number,
): CalendarDate | null {
  return isExists(year, month - 1, day)
    ? toCalendarDate(new Date(year, month - 1, day, 12))
    : null;
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return differenceInCalendarDays(toLocalNoon(endDate), toLocalNoon(startDate));
}

/** Parses MM/DD/YYYY, with or without leading zeros. */
export function parseTypedDate(text: string): CalendarDate | null {
  const match = /^(\d{1,2})\/(\d{1,2})\/(\d{4})$/.exec(text.trim());
  return (
    match &&
    createCalendarDate(Number(match[3]), Number(match[1]), Number(match[2]))
  );
}

export function formatTypedDate(date: CalendarDate | null): string {
  return date === null ? '' : format(toLocalNoon(date), 'MM/dd/yyyy');
}

/** Inserts the slashes of MM/DD/YYYY, which a number pad does not have. */
export function maskTypedDate(text: string): string {
  return text
    .replace(/[-. ]/g, '/')
    .replace(/[^\d/]/g, '')
    .replace(/\/+/g, '/')
    .replace(/^(\d{2})(\d)/, '$1/$2')
    .replace(/^(\d{1,2}\/\d{2})(\d)/, '$1/$2');
}
