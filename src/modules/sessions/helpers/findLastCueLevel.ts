import type {CueLevel} from '@modules/goals';
import type {GoalResult} from '../types';

/** The cue level last recorded for a goal. `results` are oldest first. */
export function findLastCueLevel(
  results: readonly GoalResult[] = [],
): CueLevel | null {
  return (
    results.filter(result => result.cueLevel !== null).at(-1)?.cueLevel ?? null
  );
}
