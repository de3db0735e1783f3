import {addDays} from 'date-fns/addDays';
import {
  createCalendarDate,
  toCalendarDate,
  toLocalNoon,
  type CalendarDate,
} from '@helpers/calendarDate';
import type {DateOrder} from '../types';

const MAX_DATE_LENGTH = 60;
const MIN_YEAR = 1900;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_EPOCH = '1899-12-30';
const TIME_SUFFIX = /(t|,? (at )?)\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

interface DateParts {
  /** Two or four digits. */
  yearText: string;
  month: number;
  day: number;
}

interface DateOptions {
  order: DateOrder;
  /** A two-digit year that would give a later date is in the 1900s. */
  latestDate?: CalendarDate;
}

/** Splits a date into its numbers and its month name. */
function tokenizeDate(text: string): string[] {
  const dateText = text
    .slice(0, MAX_DATE_LENGTH)
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1');
  const compactMatch =
    /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(dateText) ??
    /^(\d\d)(\d\d)(\d{4})$/.exec(dateText);
  return compactMatch?.slice(1) ?? dateText.match(/\d+|[a-z]+/g) ?? [];
}

function arrangeParts(tokens: string[], order: DateOrder): DateParts | null {
  if (tokens.length !== 3) {
    return null;
  }
  const word = tokens.find(token => /^[a-z]/.test(token));
  const [first = '', second = '', third = ''] = tokens.filter(
    token => token !== word,
  );
  if (word) {
    const month = MONTH_NAMES.findIndex(name => name.startsWith(word)) + 1;
    const [yearText, dayText] =
      first.length === 4 ? [first, second] : [second, first];
    return word.length < 3 ? null : {yearText, month, day: Number(dayText)};
  }
  if (first.length === 4) {
    return {yearText: first, month: Number(second), day: Number(third)};
  }
  const [monthText, dayText] =
    order === 'monthFirst' ? [first, second] : [second, first];
  return {yearText: third, month: Number(monthText), day: Number(dayText)};
}

/** Returns null when `text` is not a date, or names a day that does not exist. */
export function parseDate(
  text: string,
  {order, latestDate}: DateOptions,
): CalendarDate | null {
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return toCalendarDate(
      addDays(toLocalNoon(SERIAL_EPOCH), Math.floor(Number(text))),
    );
  }
  const parts = arrangeParts(tokenizeDate(text), order);
  if (parts === null) {
    return null;
  }
  const {yearText, month, day} = parts;
  const year = Number(yearText);
  if (yearText.length !== 2) {
    return yearText.length === 4 && year >= MIN_YEAR
      ? createCalendarDate(year, month, day)
      : null;
  }
  const date = createCalendarDate(2000 + year, month, day);
  return date && latestDate && date > latestDate
    ? createCalendarDate(1900 + year, month, day)
    : date;
}

/**
 * The order that `text` proves, `ambiguous` when the two orders give different
 * dates, or null when the order makes no difference.
 */
export function classifyDateOrder(
  text: string,
): DateOrder | 'ambiguous' | null {
  const monthFirstDate = parseDate(text, {order: 'monthFirst'});
  const dayFirstDate = parseDate(text, {order: 'dayFirst'});
  if (monthFirstDate === dayFirstDate) {
    return null;
  }
  if (monthFirstDate && dayFirstDate) {
    return 'ambiguous';
  }
  return monthFirstDate ? 'monthFirst' : 'dayFirst';
}
