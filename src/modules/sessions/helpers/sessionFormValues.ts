import {getGoalLabel, type Goal} from '@modules/goals';
import type {GoalResult, SessionRecord} from '../types';
import {findLastCueLevel} from './findLastCueLevel';
import {
  formatTimingValues,
  type SessionFormValues,
  type TargetFormValues,
} from './sessionFormSchema';

export const BLANK_TARGET: TargetFormValues = {
  goalId: null,
  label: '',
  correct: '',
  incorrect: '',
  cueLevel: null,
};

export function createGoalTargetValues(
  goal: Goal,
  results: readonly GoalResult[] | undefined,
): TargetFormValues {
  return {
    ...BLANK_TARGET,
    goalId: goal.id,
    label: getGoalLabel(goal),
    cueLevel: findLastCueLevel(results),
  };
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
