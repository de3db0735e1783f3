import {z} from 'zod';
import {idSchema, instantSchema} from '@database/fieldSchemas';

export const MAX_TIMES_PER_WEEK = 14;
export const MAX_PRACTICE_MINUTES = 120;

export const homeProgramSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  goalIds: z.array(idSchema),
  timesPerWeek: z.int().min(1).max(MAX_TIMES_PER_WEEK),
  minutes: z.int().min(1).max(MAX_PRACTICE_MINUTES),
  clinicianName: z.string(),
  caregiverNote: z.string(),
  swallowingInstructions: z.string(),
  text: z.string(),
  createdAt: instantSchema,
});

export type HomeProgram = z.infer<typeof homeProgramSchema>;
/** What the clinician enters to generate the text. */
export type HomeProgramDetails = Omit<
  HomeProgram,
  'id' | 'clientId' | 'text' | 'createdAt'
>;
