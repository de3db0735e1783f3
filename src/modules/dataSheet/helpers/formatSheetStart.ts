import type {CalendarDate} from '@helpers/calendarDate';
import {formatShortDate, formatTimeOfDay} from '@helpers/dateFormats';
import type {Sheet} from '../types';

/** "Jan 11, 9:15 AM" */
export function formatSheetStart(
  {startedAt}: Sheet,
  today: CalendarDate,
): string {
  return `${formatShortDate(startedAt, today)}, ${formatTimeOfDay(startedAt)}`;
}
