import {MAX_COUNTDOWN_MS, type Countdown} from '../types';
import {MINUTE_MS} from './duration';
import {
  getElapsedMs,
  IDLE_STOPWATCH,
  pauseStopwatch,
  startStopwatch,
} from './stopwatch';

/** A transition that does not apply to `countdown.status` returns `countdown` itself. */
export type CountdownTransition = (
  countdown: Countdown,
  now: number,
) => Countdown;

export function getRemainingMs(
  {totalMs, stopwatch}: Countdown,
  now: number,
): number {
  return Math.max(0, totalMs - getElapsedMs(stopwatch, now));
}

/** The instant of expiry, or null while idle or paused. */
export function getEndTime({
  status,
  totalMs,
  stopwatch,
}: Countdown): number | null {
  return status === 'running' || status === 'finished'
    ? stopwatch.changedAt + totalMs - stopwatch.accumulatedMs
    : null;
}

export function stopCountdown({
  selectedMs,
}: Pick<Countdown, 'selectedMs'>): Countdown {
  return {
    status: 'idle',
    selectedMs,
    totalMs: selectedMs,
    stopwatch: IDLE_STOPWATCH,
  };
}

/** Starts an idle countdown, and resumes a paused one. */
export function startCountdown(countdown: Countdown, now: number): Countdown {
  return countdown.status === 'idle' || countdown.status === 'paused'
    ? {
        ...countdown,
        status: 'running',
        stopwatch: startStopwatch(countdown.stopwatch, now),
      }
    : countdown;
}

export function pauseCountdown(countdown: Countdown, now: number): Countdown {
  return countdown.status === 'running'
    ? {
        ...countdown,
        status: 'paused',
        stopwatch: pauseStopwatch(countdown.stopwatch, now),
      }
    : countdown;
}

export function restartCountdown(countdown: Countdown, now: number): Countdown {
  return startCountdown(stopCountdown(countdown), now);
}

/** A running countdown restarts with `selectedMs`; any other becomes idle. */
export function setCountdownDuration(
  countdown: Countdown,
  selectedMs: number,
  now: number,
): Countdown {
  const idleCountdown = stopCountdown({selectedMs});
  return countdown.status === 'running'
    ? startCountdown(idleCountdown, now)
    : idleCountdown;
}

export function canExtendCountdown({status, totalMs}: Countdown): boolean {
  return status === 'finished' || totalMs + MINUTE_MS <= MAX_COUNTDOWN_MS;
}

/** Adds a minute. After expiry, that minute is a new run. */
export function extendCountdown(countdown: Countdown, now: number): Countdown {
  if (!canExtendCountdown(countdown)) {
    return countdown;
  }
  const totalMs = countdown.totalMs + MINUTE_MS;
  switch (countdown.status) {
    case 'idle':
      return stopCountdown({selectedMs: totalMs});
    case 'finished':
      return {...restartCountdown(countdown, now), totalMs: MINUTE_MS};
    default:
      return {...countdown, totalMs};
  }
}

/** Applies to a running countdown with no time remaining. */
export function expireCountdown(countdown: Countdown, now: number): Countdown {
  return countdown.status === 'running' && getRemainingMs(countdown, now) === 0
    ? {
        ...countdown,
        status: 'finished',
        stopwatch: pauseStopwatch(countdown.stopwatch, now),
      }
    : countdown;
}
