import {groupBy} from '@helpers/collections';
import {countTrials, poolTrialCounts, type GoalResult} from '@modules/sessions';

/** One result per cue level, in descending order of trial count. */
export function poolByCueLevel(sessionResults: GoalResult[]): GoalResult[] {
  return [...groupBy(sessionResults, result => result.cueLevel).values()]
    .flatMap(results =>
      results[0] ? {...results[0], ...poolTrialCounts(results)} : [],
    )
    .sort((first, second) => countTrials(second) - countTrials(first));
}

/**
 * The two results to compare: those at a cue level that both sessions used, or
 * else the first of each. Returns null when either list is empty.
 */
export function pairResults(
  previousResults: GoalResult[],
  currentResults: GoalResult[],
): [previous: GoalResult, current: GoalResult] | null {
  for (const current of currentResults) {
    const previous = previousResults.find(
      result => result.cueLevel === current.cueLevel,
    );
    if (previous) {
      return [previous, current];
    }
  }
  const [previous] = previousResults;
  const [current] = currentResults;
  return previous && current ? [previous, current] : null;
}
