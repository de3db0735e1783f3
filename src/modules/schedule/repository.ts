import {endOfDay} from 'date-fns/endOfDay';
import {startOfDay} from 'date-fns/startOfDay';
import {createPlaceholders, defineTable} from '@database/defineTable';
import type {Executor, Transaction} from '@database/types';
import {toLocalNoon, type CalendarDate} from '@helpers/calendarDate';
import {groupBy} from '@helpers/collections';
import {ATTENDANCE_STATUSES} from '@modules/sessions';
import {
  scheduleMemberSchema,
  scheduleSlotSchema,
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

export async function hasScheduleEntries(executor: Executor): Promise<boolean> {
  return (await scheduleEntryTable.select(executor, 'LIMIT 1')).length > 0;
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
