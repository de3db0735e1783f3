import {endOfDay} from 'date-fns/endOfDay';
import {startOfDay} from 'date-fns/startOfDay';
import {subDays} from 'date-fns/subDays';
import {createPlaceholders, defineTable} from '@database/defineTable';
import type {Executor, Transaction} from '@database/types';
import {toLocalNoon, type CalendarDate} from '@helpers/calendarDate';
import {groupBy} from '@helpers/collections';
import {ATTENDANCE_STATUSES, MISSED_STATUSES} from '@modules/sessions';
import {
  MAKE_UP_DAY_COUNT,
  scheduleMemberSchema,
  scheduleSlotSchema,
  type MissedSession,
  type ScheduleEntry,
  type Visit,
} from './types';

export const scheduleEntryTable = defineTable({
  name: 'schedule_entries',
  schema: scheduleSlotSchema,
  plainColumns: ['id', 'weekdayIndex', 'startTime', 'durationMinutes'],
});

export const scheduleMemberTable = defineTable({
  name: 'schedule_members',
  schema: scheduleMemberSchema,
  plainColumns: ['id', 'scheduleEntryId', 'clientId', 'sortIndex'],
});

export async function saveScheduleEntry(
  transaction: Transaction,
  entry: ScheduleEntry,
): Promise<void> {
  await scheduleEntryTable.save(transaction, [entry]);
  await transaction.execute(
    'DELETE FROM schedule_members WHERE scheduleEntryId = ?',
    [entry.id],
  );
  await scheduleMemberTable.save(
    transaction,
    entry.clientIds.map((clientId, sortIndex) => ({
      id: `${entry.id}-${clientId}`,
      scheduleEntryId: entry.id,
      clientId,
      sortIndex,
    })),
  );
}

/** Sorted by start time. Without `weekdayIndex`, lists the whole week. */
export async function listScheduleEntries(
  executor: Executor,
  weekdayIndex?: number,
): Promise<ScheduleEntry[]> {
  const rows = await executor.execute<
    Omit<ScheduleEntry, 'clientIds'> & {clientId: string}
  >(
    `SELECT schedule_entries.*, clientId FROM schedule_entries
     JOIN schedule_members ON scheduleEntryId = schedule_entries.id
     WHERE weekdayIndex = coalesce(?, weekdayIndex)
     ORDER BY startTime, schedule_entries.rowid, sortIndex`,
    [weekdayIndex ?? null],
  );
  return [...groupBy(rows, row => row.id).values()].map(memberRows => ({
    ...scheduleSlotSchema.parse(memberRows[0]),
    clientIds: memberRows.map(row => row.clientId),
  }));
}

/** An entry whose clients were all deleted has no member row, and does not count. */
export async function hasScheduleEntries(executor: Executor): Promise<boolean> {
  return (await scheduleMemberTable.select(executor, 'LIMIT 1')).length > 0;
}

/** The sessions on `date` that can fulfil a schedule entry, which a make-up cannot. */
export function listVisits(
  executor: Executor,
  date: CalendarDate,
): Promise<Visit[]> {
  const noon = toLocalNoon(date);
  // Listing every status lets SQLite seek each one's date range in the index.
  return executor.execute<Visit>(
    `SELECT id AS sessionId, clientId, scheduleEntryId, date, attendanceStatus AS status
     FROM sessions INDEXED BY sessions_by_date
     WHERE attendanceStatus IN (${createPlaceholders(ATTENDANCE_STATUSES)})
       AND date BETWEEN ? AND ? AND clientId IS NOT NULL
       AND (makeUpForSessionId IS NULL OR scheduleEntryId IS NOT NULL)
     ORDER BY date`,
    [
      ...ATTENDANCE_STATUSES,
      startOfDay(noon).getTime(),
      endOfDay(noon).getTime(),
    ],
  );
}

/** Active clients' missed sessions of the last `MAKE_UP_DAY_COUNT` days, latest first. */
export function listSessionsWithoutMakeUp(
  executor: Executor,
  today: CalendarDate,
): Promise<MissedSession[]> {
  const startDate = startOfDay(subDays(toLocalNoon(today), MAKE_UP_DAY_COUNT));
  return executor.execute<MissedSession>(
    `SELECT missed.id, clientId, date, attendanceStatus
     FROM sessions AS missed INDEXED BY sessions_by_date
     JOIN clients ON clients.id = clientId
     WHERE attendanceStatus IN (${createPlaceholders(MISSED_STATUSES)})
       AND date >= ? AND clients.status = 'active'
       AND NOT EXISTS (SELECT 1 FROM sessions WHERE makeUpForSessionId = missed.id)
     ORDER BY date DESC, missed.rowid`,
    [...MISSED_STATUSES, startDate.getTime()],
  );
}
