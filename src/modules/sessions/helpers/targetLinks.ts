import {normalizeSearchText} from '@helpers/text';
import {dataSheetStrings} from '@locales/dataSheet';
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

/** A target takes its goal's label, unless the clinician typed a label of their own. */
export function getLinkedLabel(
  label: string,
  goalId: string | null,
  goals: readonly Goal[],
): string {
  const linkedGoal = goals.find(goal => goal.id === goalId);
  const automaticLabels = [
    '',
    dataSheetStrings.defaultTargetLabel,
    ...goals.map(getGoalLabel),
  ];
  return linkedGoal && automaticLabels.includes(label.trim())
    ? getGoalLabel(linkedGoal)
    : label;
}
