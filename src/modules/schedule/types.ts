import {z} from 'zod';
import {countSchema, idSchema} from '@database/fieldSchemas';

export const scheduleSlotSchema = z.object({
  id: idSchema,
  /** 0 is Sunday, as in `Date.getDay()`. */
  weekdayIndex: z.int().min(0).max(6),
  /** Local `HH:mm`. */
  startTime: z.iso.time({precision: -1}),
  durationMinutes: z.int().min(1),
});

export const scheduleMemberSchema = z.object({
  id: idSchema,
  scheduleEntryId: idSchema,
  clientId: idSchema,
  sortIndex: countSchema,
});

export type ScheduleEntry = z.infer<typeof scheduleSlotSchema> & {
  clientIds: string[];
};
