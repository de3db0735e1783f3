import type {CalendarDate} from '@helpers/calendarDate';
import {isDateDue} from '@modules/clients';
import type {Goal, GoalStatus} from '../types';

export function isGoalActive({status}: Pick<Goal, 'status'>): boolean {
  return status === 'not_started' || status === 'in_progress';
}

/** True for an active goal whose `targetDate` is past or within 30 days. */
export function isGoalDue(goal: Goal, today: CalendarDate): boolean {
  return (
    isGoalActive(goal) &&
    goal.targetDate !== null &&
    isDateDue(goal.targetDate, today)
  );
}

export function getGoalLabel({
  shortLabel,
  text,
}: Pick<Goal, 'shortLabel' | 'text'>): string {
  return shortLabel || text;
}

/** Keeps `metAt` consistent with `status`. */
export function applyGoalStatus(
  goal: Goal,
  status: GoalStatus,
  now: number,
): Goal {
  return {
    ...goal,
    status,
    metAt: status === 'met' ? (goal.metAt ?? now) : null,
  };
}
