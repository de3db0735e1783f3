import {z} from 'zod';
import {countSchema, idSchema, instantSchema} from '@database/fieldSchemas';
import {CUE_LEVELS, type CueLevel} from '@modules/goals';

export const MISSED_STATUSES = [
  'client_absent',
  'clinician_absent',
  'refused',
  'cancelled',
] as const;
export const ATTENDANCE_STATUSES = ['attended', ...MISSED_STATUSES] as const;
export const DISORDER_AREAS = [
  'speech_sound',
  'language',
  'fluency',
  'voice',
  'swallowing',
] as const;
export const MAX_TRIAL_COUNT = 9999;
/** A longer session needs the clinician's confirmation. */
export const LONG_SESSION_SEC = 3 * 60 * 60;

export const sessionSchema = z.object({
  id: idSchema,
  /** Null until a blank sheet is assigned. */
  clientId: idSchema.nullable(),
  date: instantSchema,
  durationSec: countSchema,
  notes: z.string(),
  soapText: z.string().nullable(),
  attendanceStatus: z.enum(ATTENDANCE_STATUSES),
  groupSessionId: idSchema.nullable(),
  makeUpForSessionId: idSchema.nullable(),
  /** The schedule entry that the session was started from; it may no longer exist. */
  scheduleEntryId: idSchema.nullable(),
  minutesByDisorderArea: z.partialRecord(z.enum(DISORDER_AREAS), countSchema),
});

export const trialTargetSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  goalId: idSchema.nullable(),
  label: z.string(),
  correct: countSchema,
  incorrect: countSchema,
  cueLevel: z.enum(CUE_LEVELS).nullable(),
  sortIndex: countSchema,
});

export type Session = z.infer<typeof sessionSchema>;
export type TrialTarget = z.infer<typeof trialTargetSchema>;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];
export type MissedStatus = (typeof MISSED_STATUSES)[number];
export type DisorderArea = (typeof DISORDER_AREAS)[number];

export interface SessionRecord {
  session: Session;
  targets: TrialTarget[];
}

export interface TrialCounts {
  correct: number;
  incorrect: number;
}

/** One target of a goal that has at least one trial, in an attended session. */
export interface GoalResult extends TrialCounts {
  goalId: string;
  sessionId: string;
  date: number;
  cueLevel: CueLevel | null;
}

export interface MissedSessionRequest {
  clientIds: string[];
  attendanceStatus: MissedStatus;
  /** Epoch milliseconds. */
  date: number;
  scheduleEntryId?: string | null;
}

/** The fields of a session that are read without decryption. */
export type Attendance = Pick<
  Session,
  'id' | 'date' | 'durationSec' | 'attendanceStatus' | 'makeUpForSessionId'
>;

/** The fields that a correction may change. */
export type SessionChanges = Partial<
  Pick<
    Session,
    | 'clientId'
    | 'date'
    | 'durationSec'
    | 'notes'
    | 'attendanceStatus'
    | 'makeUpForSessionId'
  >
>;

/** A target's content, without its position in a session. */
export type TargetValues = Omit<TrialTarget, 'id' | 'sessionId' | 'sortIndex'>;
