import {clinicalTerms} from '@locales/clinicalTerms';
import {getGoalLabel, isGoalActive, type Goal} from '@modules/goals';
import type {GoalResult, SessionRecord} from '../types';
import {findLastCueLevel} from './findLastCueLevel';
import {
  formatTimingValues,
  type SessionFormValues,
  type TargetFormValues,
} from './sessionFormSchema';
import {findGoalByLabel} from './targetLinks';

export const BLANK_TARGET: TargetFormValues = {
  goalId: null,
  label: '',
  correct: '',
  incorrect: '',
  cueLevel: null,
};

/** One target per active goal at its last cue level, or one blank target. */
export function createNewTargets(
  goals: readonly Goal[],
  resultsByGoalId?: Map<string, GoalResult[]>,
): TargetFormValues[] {
  const targets = goals.filter(isGoalActive).map(goal => ({
    ...BLANK_TARGET,
    goalId: goal.id,
    label: getGoalLabel(goal),
    cueLevel: findLastCueLevel(resultsByGoalId?.get(goal.id)),
  }));
  return targets.length > 0 ? targets : [BLANK_TARGET];
}

/** Relinks by label the targets that have counts. When none has, starts from `goals`. */
export function reassignTargets(
  targets: TargetFormValues[],
  previousGoals: readonly Goal[],
  goals: readonly Goal[],
): TargetFormValues[] {
  const countedTargets = targets.filter(
    ({correct, incorrect}) => correct !== '' || incorrect !== '',
  );
  if (countedTargets.length === 0) {
    return createNewTargets(goals);
  }
  return countedTargets.map(target => {
    const goal = findGoalByLabel(goals, target.label);
    // A label that is a goal's whole text usually names the previous client.
    const quotedGoal = previousGoals.find(({text}) => text === target.label);
    return {
      ...target,
      goalId: goal?.id ?? null,
      label:
        quotedGoal && !goal
          ? clinicalTerms.domains[quotedGoal.domain]
          : target.label,
    };
  });
}

export function createStoredFormValues({
  session,
  targets,
}: SessionRecord): SessionFormValues {
  return {
    ...formatTimingValues(session),
    clientId: session.clientId,
    attendanceStatus: session.attendanceStatus,
    makeUpForSessionId: session.makeUpForSessionId,
    notes: session.notes,
    targets: targets.map(({goalId, label, correct, incorrect, cueLevel}) => ({
      goalId,
      label,
      correct: String(correct),
      incorrect: String(incorrect),
      cueLevel,
    })),
  };
}
