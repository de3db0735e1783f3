import {z} from 'zod';
import {createRequiredNumberSchema} from '@helpers/formSchemas';
import {scheduleStrings as strings} from '@locales/schedule';
import {scheduleSlotSchema, type ScheduleEntry} from '../types';

const MAX_DURATION_MINUTES = 480;
const DEFAULT_START_TIME = '09:00';
const DEFAULT_DURATION_MINUTES = 30;

export const scheduleFormSchema = z.object({
  clientIds: z.array(z.string()).min(1, strings.clientsRequired),
  weekdayIndexes: z
    .array(scheduleSlotSchema.shape.weekdayIndex)
    .min(1, strings.daysRequired),
  startTime: scheduleSlotSchema.shape.startTime,
  durationMinutes: createRequiredNumberSchema({
    minimum: 1,
    maximum: MAX_DURATION_MINUTES,
    message: strings.invalidMinutes(MAX_DURATION_MINUTES),
  }),
});

export type ScheduleFormValues = z.input<typeof scheduleFormSchema>;
export type ScheduleFormOutput = z.output<typeof scheduleFormSchema>;

export function toScheduleFormValues({
  clientIds = [],
  weekdayIndex,
  startTime = DEFAULT_START_TIME,
  durationMinutes = DEFAULT_DURATION_MINUTES,
}: Partial<ScheduleEntry>): ScheduleFormValues {
  return {
    clientIds,
    weekdayIndexes: weekdayIndex === undefined ? [] : [weekdayIndex],
    startTime,
    durationMinutes: String(durationMinutes),
  };
}
