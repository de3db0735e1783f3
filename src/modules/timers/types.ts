import {HOUR_MS, MINUTE_MS, SECOND_MS} from './helpers/duration';
import {IDLE_STOPWATCH, type Stopwatch} from './helpers/stopwatch';

export const MIN_COUNTDOWN_MS = SECOND_MS;
export const MAX_COUNTDOWN_MS = 3 * HOUR_MS;
export const MAX_PRESET_COUNT = 8;
/** The longest time to which a stopwatch can be corrected. */
export const MAX_CORRECTED_MS = 24 * HOUR_MS;

export interface Countdown {
  status: 'idle' | 'running' | 'paused' | 'finished';
  /** The chosen duration, to which a stop or a restart returns. */
  selectedMs: number;
  /** The duration of this run, with its extensions. */
  totalMs: number;
  stopwatch: Stopwatch;
}

export type NotificationProblem =
  'permissionDenied' | 'exactAlarmDenied' | 'updateFailed' | null;

export interface Timers {
  countdown: Countdown;
  /** The stopwatch that runs without a data sheet. */
  standaloneStopwatch: Stopwatch;
  presetsMs: number[];
  hasSound: boolean;
  /** Stored, because after a relaunch it tells whether an expiry was already notified. */
  notificationProblem: NotificationProblem;
}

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
