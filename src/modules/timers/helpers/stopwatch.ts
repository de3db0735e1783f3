import {z} from 'zod';
import {instantSchema} from '@database/fieldSchemas';

/** The one timer model: stored timestamps, from which elapsed time is derived. */
export const stopwatchSchema = z.object({
  /** Time counted before `changedAt`. */
  accumulatedMs: z.number().min(0),
  isRunning: z.boolean(),
  /** When the stopwatch was last started or paused. */
  changedAt: instantSchema,
});

export type Stopwatch = z.infer<typeof stopwatchSchema>;

export const IDLE_STOPWATCH: Stopwatch = {
  accumulatedMs: 0,
  isRunning: false,
  changedAt: 0,
};

/** Never negative, also when the clock was set back past `changedAt`. */
export function getElapsedMs(
  {accumulatedMs, isRunning, changedAt}: Stopwatch,
  now: number,
): number {
  return accumulatedMs + (isRunning ? Math.max(0, now - changedAt) : 0);
}

export function startStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  return {
    accumulatedMs: getElapsedMs(stopwatch, now),
    isRunning: true,
    changedAt: now,
  };
}

export function pauseStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  return {
    accumulatedMs: getElapsedMs(stopwatch, now),
    isRunning: false,
    changedAt: now,
  };
}

export function toggleStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  return stopwatch.isRunning
    ? pauseStopwatch(stopwatch, now)
    : startStopwatch(stopwatch, now);
}

export function setElapsedMs(
  stopwatch: Stopwatch,
  elapsedMs: number,
  now: number,
): Stopwatch {
  return {...stopwatch, accumulatedMs: elapsedMs, changedAt: now};
}

export function isStopwatchStarted({
  isRunning,
  accumulatedMs,
}: Stopwatch): boolean {
  return isRunning || accumulatedMs > 0;
}

/**
 * Moves the running interval into `accumulatedMs`, which a later change of the
 * device clock cannot reduce. Returns the same object when paused.
 */
export function checkpointStopwatch(
  stopwatch: Stopwatch,
  now: number,
): Stopwatch {
  return stopwatch.isRunning ? startStopwatch(stopwatch, now) : stopwatch;
}
