import {getRemainingMs} from '../helpers/countdown';
import type {Countdown} from '../types';
import {useElapsedMs} from './useElapsedMs';

/** Re-renders the caller as `useElapsedMs` does. */
export function useRemainingMs(
  countdown: Countdown,
  intervalMs?: number,
): number {
  useElapsedMs(countdown.stopwatch, intervalMs);
  return getRemainingMs(countdown, Date.now());
}
