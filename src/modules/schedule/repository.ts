import {defineTable} from '@database/defineTable';
import type {Transaction} from '@database/types';
import {
  scheduleMemberSchema,
  scheduleSlotSchema,
  type ScheduleEntry,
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
