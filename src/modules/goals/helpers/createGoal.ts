import type {Goal} from '../types';

export const DEFAULT_TARGET_PCT = 80;
export const DEFAULT_REQUIRED_SESSION_COUNT = 3;

export const GOAL_DEFAULTS = {
  shortLabel: '',
  baselinePct: null,
  baselineDescription: '',
  targetPct: DEFAULT_TARGET_PCT,
  targetDate: null,
  targetCueLevel: null,
  requiredSessionCount: DEFAULT_REQUIRED_SESSION_COUNT,
  status: 'not_started',
  templateId: null,
  sortIndex: 0,
  metAt: null,
} as const satisfies Partial<Goal>;

/** Fills every field that `fields` leaves out with its default. */
export function createGoal(
  fields: Pick<Goal, 'id' | 'clientId' | 'domain' | 'text'> & Partial<Goal>,
  now: number,
): Goal {
  return {
    ...GOAL_DEFAULTS,
    createdAt: now,
    ...fields,
  };
}
