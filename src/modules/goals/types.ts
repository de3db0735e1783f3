import {z} from 'zod';
import {
  calendarDateSchema,
  countSchema,
  idSchema,
  instantSchema,
} from '@database/fieldSchemas';

export const GOAL_DOMAINS = [
  'articulation',
  'language',
  'fluency',
  'voice',
  'pragmatics',
  'literacy',
  'aac',
  'swallowing',
  'cognition',
  'motor_speech',
] as const;
export const GOAL_STATUSES = [
  'not_started',
  'in_progress',
  'met',
  'discontinued',
] as const;
/** Ordered from the least help to the most. */
export const CUE_LEVELS = [
  'independent',
  'minimal',
  'moderate',
  'maximal',
] as const;

export const goalSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  domain: z.enum(GOAL_DOMAINS),
  text: z.string().min(1),
  shortLabel: z.string(),
  baselinePct: z.number().min(0).max(100).nullable(),
  baselineDescription: z.string(),
  targetPct: z.number().min(1).max(100),
  targetDate: calendarDateSchema.nullable(),
  targetCueLevel: z.enum(CUE_LEVELS).nullable(),
  requiredSessionCount: z.int().min(1),
  status: z.enum(GOAL_STATUSES),
  templateId: z.string().nullable(),
  sortIndex: countSchema,
  metAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

export type Goal = z.infer<typeof goalSchema>;
export type GoalDomain = (typeof GOAL_DOMAINS)[number];
export type GoalStatus = (typeof GOAL_STATUSES)[number];
export type CueLevel = (typeof CUE_LEVELS)[number];
