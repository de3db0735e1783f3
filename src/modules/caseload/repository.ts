import {endOfDay} from 'date-fns/endOfDay';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfWeek} from 'date-fns/startOfWeek';
import type {Executor} from '@database/types';
import {toLocalNoon, type CalendarDate} from '@helpers/calendarDate';
import {indexById} from '@helpers/collections';
import type {ClientActivity} from './types';

const ATTENDED_SESSIONS = `sessions INDEXED BY sessions_by_client
  WHERE clientId = clients.id AND attendanceStatus = 'attended'`;
/** Rounds each session before summing, as `totalAttendance` does. */
const MINUTES_IN_RANGE = `SELECT TOTAL(ROUND(durationSec / 60.0))
  FROM ${ATTENDED_SESSIONS} AND date BETWEEN ? AND ?`;

/** By client id, for the calendar week (from Sunday) and month up to `today`. */
export async function listClientActivity(
  executor: Executor,
  today: CalendarDate,
): Promise<Record<string, ClientActivity>> {
  const noon = toLocalNoon(today);
  const endOfToday = endOfDay(noon).getTime();
  return indexById(
    await executor.execute<ClientActivity>(
      `SELECT id,
         (SELECT date FROM ${ATTENDED_SESSIONS} ORDER BY date DESC LIMIT 1) AS lastSeenAt,
         (${MINUTES_IN_RANGE}) AS weekMinutes,
         (${MINUTES_IN_RANGE}) AS monthMinutes
       FROM clients`,
      [
        startOfWeek(noon).getTime(),
        endOfToday,
        startOfMonth(noon).getTime(),
        endOfToday,
      ],
    ),
  );
}
