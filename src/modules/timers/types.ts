import {z} from 'zod';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from './helpers/duration';
import {IDLE_STOPWATCH, stopwatchSchema} from './helpers/stopwatch';

export const MIN_COUNTDOWN_MS = SECOND_MS;
export const MAX_COUNTDOWN_MS = 3 * HOUR_MS;
export const MAX_PRESET_COUNT = 8;

const durationSchema = z.int().min(MIN_COUNTDOWN_MS).max(MAX_COUNTDOWN_MS);

const countdownSchema = z.object({
  status: z.enum(['idle', 'running', 'paused', 'finished']),
  /** The chosen duration, to which a stop or a restart returns. */
  selectedMs: durationSchema,
  /** The duration of this run, with its extensions. */
  totalMs: durationSchema,
  stopwatch: stopwatchSchema,
});

export const timersSchema = z.object({
  countdown: countdownSchema,
  /** The stopwatch that runs without a data sheet. */
  standaloneStopwatch: stopwatchSchema,
  presetsMs: z.array(durationSchema),
  hasSound: z.boolean(),
  /** Stored, because after a relaunch it tells whether an expiry was already notified. */
  notificationProblem: z
    .enum(['permissionDenied', 'exactAlarmDenied', 'updateFailed'])
    .nullable(),
});

export type Timers = z.infer<typeof timersSchema>;
export type Countdown = Timers['countdown'];
export type NotificationProblem = Timers['notificationProblem'];

export const DEFAULT_TIMERS: Timers = {
  countdown: {
    status: 'idle',
    selectedMs: 5 * MINUTE_MS,
    totalMs: 5 * MINUTE_MS,
    stopwatch: IDLE_STOPWATCH,
  },
  standaloneStopwatch: IDLE_STOPWATCH,
  presetsMs: [1, 2, 5, 10, 15].map(minutes => minutes * MINUTE_MS),
  hasSound: true,
  notificationProblem: null,
};
