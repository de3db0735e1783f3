import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {eachMonthOfInterval} from 'date-fns/eachMonthOfInterval';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import type {ValueDomain} from './trendTypes';

const MAX_VALUE_STEP_COUNT = 4;
const MIN_DAY_COUNT_FOR_MONTH_TICKS = 70;
const MIN_DAY_COUNT_FOR_YEAR_LABELS = 330;

export interface DateTick {
  date: number;
  label: string;
}

/** The multiples of 1, 2 or 5 times a power of ten that lie within the domain. */
export function listValueTicks([minimum, maximum]: ValueDomain): number[] {
  const minStep = (maximum - minimum) / MAX_VALUE_STEP_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.ceil(minimum / step);
  return Array.from(
    {length: Math.floor(maximum / step) - firstIndex + 1},
    (_, index) => Number(((firstIndex + index) * step).toPrecision(12)),
  );
}

/** At most `maxTickCount` evenly spaced days or month starts. */
export function listDateTicks(
  start: number,
  end: number,
  maxTickCount: number,
): DateTick[] {
  const dayCount = differenceInCalendarDays(end, start);
  const hasMonthTicks = dayCount >= MIN_DAY_COUNT_FOR_MONTH_TICKS;
  const dates = hasMonthTicks
    ? eachMonthOfInterval({start, end}).filter(
        date => date.getTime() >= start || isSameDay(date, start),
      )
    : eachDayOfInterval({start, end});
  const monthPattern =
    dayCount >= MIN_DAY_COUNT_FOR_YEAR_LABELS ? 'MMM ’yy' : 'MMM';
  const stride = Math.ceil(dates.length / maxTickCount);
  return dates
    .filter((_, index) => index % stride === 0)
    .map(date => ({
      date: date.getTime(),
      label: format(date, hasMonthTicks ? monthPattern : 'MMM d'),
    }));
}
