import {addMinutes} from 'date-fns/addMinutes';
import {format} from 'date-fns/format';
import {toLocalNoon, type CalendarDate} from '@helpers/calendarDate';
import {formatTimeOfDay} from '@helpers/dateFormats';
import type {ScheduleEntry} from '../types';

type TimeSlot = Pick<ScheduleEntry, 'startTime' | 'durationMinutes'>;

/** A day without a daylight-saving change, on which every time exists. */
const REFERENCE_DATE = '2001-01-15';

export function getStartInstant(
  {startTime}: TimeSlot,
  date: CalendarDate = REFERENCE_DATE,
): number {
  const [hours = 0, minutes = 0] = startTime.split(':').map(Number);
  return toLocalNoon(date).setHours(hours, minutes);
}

export function getEndInstant(slot: TimeSlot, date?: CalendarDate): number {
  return addMinutes(
    getStartInstant(slot, date),
    slot.durationMinutes,
  ).getTime();
}

/** Local `HH:mm`. */
export function getEndTime(slot: TimeSlot): string {
  return format(getEndInstant(slot), 'HH:mm');
}

/** "9:15 AM" */
export function formatStartTime(slot: TimeSlot): string {
  return formatTimeOfDay(getStartInstant(slot));
}

/** False when one slot starts as the other ends. Weekdays are not compared. */
export function areSlotsOverlapping(
  first: TimeSlot,
  second: TimeSlot,
): boolean {
  return (
    getStartInstant(first) < getEndInstant(second) &&
    getStartInstant(second) < getEndInstant(first)
  );
}
