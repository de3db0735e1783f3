import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {z} from 'zod';
import {
  formatTypedDate,
  toCalendarDate,
  toLocalNoon,
  type CalendarDate,
} from '@helpers/calendarDate';
import {toWholeMinutes} from '@helpers/dateFormats';
import {
  createOptionalNumberSchema,
  createRequiredNumberSchema,
  paragraphSchema,
  requiredDateSchema,
} from '@helpers/formSchemas';
import {sessionFormStrings} from '@locales/sessionForm';
import {CUE_LEVELS} from '@modules/goals';
import {
  MAX_TRIAL_COUNT,
  MISSED_STATUSES,
  type AttendanceStatus,
  type Session,
  type SessionChanges,
  type TargetValues,
} from '../types';

const {errors} = sessionFormStrings;
const TIME_PATTERN = 'HH:mm';
const MAX_SESSION_MINUTES = 24 * 60;
/** An earlier date is a mistyped year. */
const MIN_SESSION_DATE = '1990-01-01';

export interface TargetFormValues extends Pick<
  TargetValues,
  'goalId' | 'label' | 'cueLevel'
> {
  correct: string;
  incorrect: string;
}

export interface SessionFormValues {
  clientId: string | null;
  date: string;
  time: string;
  minutes: string;
  attendanceStatus: AttendanceStatus;
  makeUpForSessionId: string | null;
  targets: TargetFormValues[];
  notes: string;
}

export interface SessionFormOutput {
  fields: Required<SessionChanges>;
  targets: TargetValues[];
}

const countSchema = createOptionalNumberSchema({
  minimum: 0,
  maximum: MAX_TRIAL_COUNT,
  message: errors.count(MAX_TRIAL_COUNT),
});

/** Gives an empty list when both counts are blank. */
export const targetFormSchema = z
  .object({
    goalId: z.string().nullable(),
    // A goal without a short label lends its whole text.
    label: paragraphSchema,
    correct: countSchema,
    incorrect: countSchema,
    cueLevel: z.enum(CUE_LEVELS).nullable(),
  })
  .refine(
    ({label, correct, incorrect}) =>
      label !== '' || (correct ?? incorrect) === null,
    {path: ['label'], message: errors.labelRequired},
  )
  .transform(({correct, incorrect, ...target}): TargetValues[] =>
    (correct ?? incorrect) === null
      ? []
      : [{...target, correct: correct ?? 0, incorrect: incorrect ?? 0}],
  );

export function formatTimingValues({
  date,
  durationSec,
}: Pick<Session, 'date' | 'durationSec'>): Pick<
  SessionFormValues,
  'date' | 'time' | 'minutes'
> {
  return {
    date: formatTypedDate(toCalendarDate(date)),
    time: format(date, TIME_PATTERN),
    minutes:
      durationSec === 0 ? '' : String(Math.max(1, toWholeMinutes(durationSec))),
  };
}

/** The form shows whole minutes, so an unchanged value keeps the stored seconds. */
function resolveTiming(
  {date, time, minutes}: {date: CalendarDate; time: string; minutes: number},
  storedSession: Session | undefined,
): Pick<Session, 'date' | 'durationSec'> {
  const timing = {
    date: parse(time, TIME_PATTERN, toLocalNoon(date)).getTime(),
    durationSec: minutes * 60,
  };
  if (!storedSession) {
    return timing;
  }
  const storedValues = formatTimingValues(storedSession);
  const isSameStart =
    storedValues.date === formatTypedDate(date) && storedValues.time === time;
  const isSameLength = storedValues.minutes === String(minutes);
  return {
    date: (isSameStart ? storedSession : timing).date,
    durationSec: (isSameLength ? storedSession : timing).durationSec,
  };
}

/** `storedSession` is undefined for a new session. */
export function createSessionFormSchema(
  storedSession: Session | undefined,
  getNow: () => number,
): z.ZodType<SessionFormOutput, SessionFormValues> {
  const sharedSchema = z.object({
    clientId: z.string().nullable(),
    date: requiredDateSchema.pipe(
      z
        .string()
        .refine(date => date >= MIN_SESSION_DATE, errors.earlyDate)
        .refine(date => date <= toCalendarDate(getNow()), errors.futureDate),
    ),
    time: z.string(),
    notes: paragraphSchema,
  });
  const attendedSchema = sharedSchema.extend({
    attendanceStatus: z.literal('attended'),
    minutes: createRequiredNumberSchema({
      minimum: 1,
      maximum: MAX_SESSION_MINUTES,
      message: errors.minutes(MAX_SESSION_MINUTES),
    }),
    makeUpForSessionId: z.string().nullable(),
    targets: z.array(targetFormSchema).transform(targets => targets.flat()),
  });
  // The fields that a missed session hides are ignored, valid or not.
  const missedSchema = sharedSchema.extend({
    attendanceStatus: z.enum(MISSED_STATUSES),
    minutes: z.string().transform(() => 0),
    makeUpForSessionId: z
      .string()
      .nullable()
      .transform(() => null),
    targets: z.custom<TargetFormValues[]>().transform(() => []),
  });

  return (
    z
      .discriminatedUnion('attendanceStatus', [attendedSchema, missedSchema])
      .transform(
        ({date, time, minutes, targets, ...fields}): SessionFormOutput => ({
          fields: {
            ...fields,
            ...resolveTiming({date, time, minutes}, storedSession),
          },
          targets,
        }),
      )
      .refine(
        ({fields}) =>
          fields.clientId !== null ||
          (storedSession !== undefined &&
            fields.attendanceStatus === 'attended'),
        {path: ['clientId'], message: errors.clientRequired},
      )
      // An absence can be known before its time of day.
      .refine(
        ({fields}) =>
          fields.attendanceStatus !== 'attended' || fields.date <= getNow(),
        {path: ['time'], message: errors.futureTime},
      )
  );
}
