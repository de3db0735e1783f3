import {z} from 'zod';
import {idSchema, instantSchema} from '@database/fieldSchemas';
import type {SampleDraft} from '@modules/samples';

export const DDK_TASKS = ['AMR_pa', 'AMR_ta', 'AMR_ka', 'SMR'] as const;
export const MAX_DDK_SECONDS = 60;

export const ddkResultSchema = z.object({
  id: idSchema,
  clientId: idSchema.nullable(),
  date: instantSchema,
  task: z.enum(DDK_TASKS),
  count: z.int().min(1),
  seconds: z.number().positive().max(MAX_DDK_SECONDS),
  rate: z.number(),
});

export type DdkResult = z.infer<typeof ddkResultSchema>;
export type DdkTask = DdkResult['task'];
export type DdkMeasurement = Pick<DdkResult, 'task' | 'count' | 'seconds'>;

/** Each tap writes the count and its time, so an interrupted run keeps both. */
export interface DdkDraft extends SampleDraft {
  task: DdkTask;
  countText: string;
  secondsText: string;
  /** Whole years. Used when there is no client with a date of birth. */
  ageText: string;
}
