import {startOfMonth} from 'date-fns/startOfMonth';
import {groupBy} from '@helpers/collections';
import type {Attendance, SessionRecord} from '../types';
import {
  collectMadeUpSessionIds,
  totalAttendance,
  type AttendanceTotals,
} from './attendance';

interface Dated {
  id: string;
  date: number;
}

type Entry<Measure> = Dated &
  (
    | {kind: 'session'; record: SessionRecord; isMadeUp: boolean}
    | {kind: 'measure'; measure: Measure}
  );

export type TimelineItem<Measure> =
  | (Dated & {kind: 'month'; totals: AttendanceTotals})
  | (Entry<Measure> & {isFirst: boolean; isLast: boolean});

export interface Timeline<Measure> {
  items: TimelineItem<Measure>[];
  hasOlderSessions: boolean;
}

function getMonthStart({date}: Dated): number {
  return startOfMonth(date).getTime();
}

/**
 * Merges `recentRecords` (newest first) with `measures` under month headings.
 * Totals come from `attendance`, the whole history, so that they are right for
 * a month that is only partly loaded.
 */
export function buildTimeline<Measure extends Dated>(
  recentRecords: SessionRecord[],
  attendance: Attendance[],
  measures: Measure[],
): Timeline<Measure> {
  const hasOlderSessions = attendance.length > recentRecords.length;
  const oldestDate = recentRecords.at(-1)?.session.date ?? 0;
  const madeUpSessionIds = collectMadeUpSessionIds(attendance);
  const attendanceByMonth = groupBy(attendance, getMonthStart);
  const entries: Entry<Measure>[] = [
    ...recentRecords.map(record => ({
      kind: 'session' as const,
      id: record.session.id,
      date: record.session.date,
      record,
      isMadeUp: madeUpSessionIds.has(record.session.id),
    })),
    ...measures
      .filter(measure => !hasOlderSessions || measure.date >= oldestDate)
      .map(measure => ({
        kind: 'measure' as const,
        id: measure.id,
        date: measure.date,
        measure,
      })),
  ].sort((first, second) => second.date - first.date);

  const items = [...groupBy(entries, getMonthStart)].flatMap(
    ([date, monthEntries]): TimelineItem<Measure>[] => [
      {
        kind: 'month',
        id: `month-${date}`,
        date,
        totals: totalAttendance(attendanceByMonth.get(date) ?? []),
      },
      ...monthEntries.map((entry, index) => ({
        ...entry,
        isFirst: index === 0,
        isLast: index === monthEntries.length - 1,
      })),
    ],
  );
  return {items, hasOlderSessions};
}
