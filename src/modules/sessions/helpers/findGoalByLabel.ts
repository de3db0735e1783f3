import {normalizeSearchText} from '@helpers/text';
import {getGoalLabel, isGoalActive, type Goal} from '@modules/goals';

/** The active goal whose label equals `label`, ignoring case and accents. */
export function findGoalByLabel(
  goals: readonly Goal[],
  label: string,
): Goal | undefined {
  return goals.find(
    goal =>
      isGoalActive(goal) &&
      normalizeSearchText(getGoalLabel(goal)) === normalizeSearchText(label),
  );
}
