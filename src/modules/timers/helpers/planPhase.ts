import {clampNumber} from '@helpers/numbers';
import {MINUTE_MS} from './duration';

const WARNING_FRACTION = 1 / 5;
const MAX_WARNING_MINUTES = 5;

type PlanPhase = 'nearlyUp' | 'over';

/**
 * `nearlyUp` covers the last fifth of `plannedMinutes`, from 1 to 5 minutes.
 * The result changes only when `elapsedMs` crosses a whole minute.
 */
export function getPlanPhase(
  elapsedMs: number,
  plannedMinutes: number | null | undefined,
): PlanPhase | null {
  if (!plannedMinutes) {
    return null;
  }
  const remainingMinutes = plannedMinutes - Math.floor(elapsedMs / MINUTE_MS);
  const warningMinutes = clampNumber(
    Math.round(plannedMinutes * WARNING_FRACTION),
    1,
    MAX_WARNING_MINUTES,
  );
  if (remainingMinutes <= 0) {
    return 'over';
  }
  return remainingMinutes <= warningMinutes ? 'nearlyUp' : null;
}

export const PLAN_PHASE_TONES = {nearlyUp: 'warning', over: 'error'} as const;
