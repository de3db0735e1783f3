import {groupBy} from '@helpers/collections';
import {
  CUE_LEVELS,
  isGoalActive,
  type CueLevel,
  type Goal,
} from '@modules/goals';
import type {GoalResult} from '../types';
import {calculateAccuracyPct, poolTrialCounts} from './accuracy';

type Criterion = Pick<Goal, 'targetPct' | 'targetCueLevel'>;

function isWithinCueLevel(
  cueLevel: CueLevel | null,
  targetCueLevel: CueLevel | null,
): boolean {
  return (
    targetCueLevel === null ||
    (cueLevel !== null &&
      CUE_LEVELS.indexOf(cueLevel) <= CUE_LEVELS.indexOf(targetCueLevel))
  );
}

function isSessionAtTarget(
  sessionResults: GoalResult[],
  {targetPct, targetCueLevel}: Criterion,
): boolean {
  const accuracyPct = calculateAccuracyPct(
    poolTrialCounts(
      sessionResults.filter(result =>
        isWithinCueLevel(result.cueLevel, targetCueLevel),
      ),
    ),
  );
  return accuracyPct !== null && accuracyPct >= targetPct;
}

/** Counts the latest unbroken run of sessions at target. `results` are oldest first. */
export function countSessionsAtTarget(
  criterion: Criterion,
  results: readonly GoalResult[],
): number {
  const latestFirst = [
    ...groupBy(results, result => result.sessionId).values(),
  ].reverse();
  const firstMissIndex = latestFirst.findIndex(
    sessionResults => !isSessionAtTarget(sessionResults, criterion),
  );
  return firstMissIndex === -1 ? latestFirst.length : firstMissIndex;
}

export function isReadyToMarkMet(
  goal: Goal,
  results: readonly GoalResult[],
): boolean {
  return (
    isGoalActive(goal) &&
    countSessionsAtTarget(goal, results) >= goal.requiredSessionCount
  );
}
