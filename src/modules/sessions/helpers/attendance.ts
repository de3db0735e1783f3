import {sumBy} from '@helpers/collections';
import {toWholeMinutes} from '@helpers/dateFormats';
import type {Attendance} from '../types';

export interface AttendanceTotals {
  attendedCount: number;
  makeUpCount: number;
  missedCount: number;
  /** The sum of each attended session's whole minutes, as they are shown. */
  minutes: number;
}

export function isAttended({
  attendanceStatus,
}: Pick<Attendance, 'attendanceStatus'>): boolean {
  return attendanceStatus === 'attended';
}

export function totalAttendance(
  sessions: readonly Attendance[],
): AttendanceTotals {
  const attendedSessions = sessions.filter(isAttended);
  return {
    attendedCount: attendedSessions.length,
    makeUpCount: attendedSessions.filter(
      session => session.makeUpForSessionId !== null,
    ).length,
    missedCount: sessions.length - attendedSessions.length,
    minutes: sumBy(attendedSessions, session =>
      toWholeMinutes(session.durationSec),
    ),
  };
}

export function collectMadeUpSessionIds(
  sessions: readonly Attendance[],
): Set<string> {
  return new Set(sessions.flatMap(session => session.makeUpForSessionId ?? []));
}
