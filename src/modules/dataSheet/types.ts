import {z} from 'zod';
import {countSchema, idSchema, instantSchema} from '@database/fieldSchemas';
import {CUE_LEVELS} from '@modules/goals';
import {stopwatchSchema} from '@modules/timers';

const cueLevelSchema = z.enum(CUE_LEVELS).nullable();

export const sheetSchema = z.object({
  id: idSchema,
  startedAt: instantSchema,
  stopwatch: stopwatchSchema,
  plannedMinutes: countSchema.nullable(),
  scheduleEntryId: idSchema.nullable(),
});

export const memberSchema = z.object({
  /** Becomes the id of the member's session, so a repeated Finish saves it once. */
  id: idSchema,
  sheetId: idSchema,
  clientId: idSchema.nullable(),
  sortIndex: countSchema,
  joinedAt: instantSchema,
  /** Stopwatch time that passed while the member was not present. */
  absentMs: z.number().min(0),
  /** The stopwatch time at which the member left; null while present. */
  leftAtElapsedMs: z.number().min(0).nullable(),
  notes: z.string(),
  currentTargetId: idSchema.nullable(),
  makeUpForSessionId: idSchema.nullable(),
  lastSession: z.object({date: instantSchema, notes: z.string()}).nullable(),
});

export const targetSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  goalId: idSchema.nullable(),
  sortIndex: countSchema,
  label: z.string(),
  /** The level at which the next response is recorded. */
  cueLevel: cueLevelSchema,
  lastAccuracyPct: z.number().nullable(),
});

export const responseSchema = z.object({
  id: idSchema,
  targetId: idSchema,
  result: z.enum(['correct', 'incorrect']),
  cueLevel: cueLevelSchema,
  /** Typed counts have no real order, so they are not shown as recent responses. */
  inputMethod: z.enum(['tapped', 'typed']),
  sortIndex: countSchema,
});

export type Sheet = z.infer<typeof sheetSchema>;
export type SheetMember = z.infer<typeof memberSchema>;
export type SheetTarget = z.infer<typeof targetSchema>;
export type TrialResponse = z.infer<typeof responseSchema>;

/** An unsaved data sheet. Each list is in `sortIndex` order. */
export interface SessionDraft {
  sheet: Sheet | null;
  members: SheetMember[];
  targets: SheetTarget[];
  responses: TrialResponse[];
}

export interface StartRequest {
  /** An empty list opens a blank sheet. */
  clientIds: string[];
  scheduleEntryId?: string;
  plannedMinutes?: number;
  makeUpForSessionId?: string;
}
