import {sumBy} from '@helpers/collections';
import {roundQuotient} from '@helpers/numbers';
import {GOAL_DOMAINS, type Goal} from '@modules/goals';
import {calculateAccuracyPct} from '@modules/sessions';
import type {DomainAccuracy, ResultsByGoalId} from '../types';

/** Averages the latest accuracy of `goals`. A goal without trials is left out. */
export function averageAccuracyByDomain(
  goals: Goal[],
  resultsByGoalId: ResultsByGoalId,
): DomainAccuracy[] {
  return GOAL_DOMAINS.flatMap(domain => {
    const accuracies = goals
      .filter(goal => goal.domain === domain)
      .flatMap(goal => resultsByGoalId.get(goal.id)?.at(-1) ?? [])
      .flatMap(result => calculateAccuracyPct(result) ?? []);
    const goalCount = accuracies.length;
    return goalCount === 0
      ? []
      : {
          domain,
          goalCount,
          accuracyPct: roundQuotient(
            sumBy(accuracies, pct => pct),
            goalCount,
          ),
        };
  });
}
