import {useReducedMotion} from 'react-native-reanimated';
import {MINUTE_MS, SECOND_MS} from '../helpers/duration';
import type {Countdown} from '../types';
import {useRemainingMs} from './useRemainingMs';

/** Up to this duration, a step of one second is a visible jump. */
const SHORT_COUNTDOWN_MS = 2 * MINUTE_MS;
const SHORT_INTERVAL_MS = 100;

/** From 1 at the start to 0 at expiry. */
export function useRemainingFraction(countdown: Countdown): number {
  const isSmooth =
    !useReducedMotion() && countdown.totalMs <= SHORT_COUNTDOWN_MS;
  return (
    useRemainingMs(countdown, isSmooth ? SHORT_INTERVAL_MS : SECOND_MS) /
    countdown.totalMs
  );
}
