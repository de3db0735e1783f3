import type {Database} from '@database/types';
import {getGoalLabel, type Goal} from '@modules/goals';
import {
  calculateAccuracyPct,
  findLastCueLevel,
  listGoalResults,
} from '@modules/sessions';
import type {AppThunk} from '@store/types';
import {
  addTargets,
  changeMember,
  changeTarget,
  removeTargets,
} from '../helpers/draftChanges';
import {hasResponses} from '../helpers/responses';
import type {SheetTarget} from '../types';
import {changeDraft} from './persistence';

export type NewTarget = Omit<SheetTarget, 'sortIndex'>;

export function createFreeTarget(
  id: string,
  memberId: string,
  label: string,
): NewTarget {
  return {
    id,
    memberId,
    label,
    goalId: null,
    cueLevel: null,
    lastAccuracyPct: null,
  };
}

/** Each target starts at the cue level last used for its goal. `goals` belong to one client. */
export async function createGoalTargets(
  database: Database,
  memberId: string,
  goals: Goal[],
): Promise<NewTarget[]> {
  const resultsByGoalId =
    goals[0] && (await listGoalResults(database, goals[0].clientId));
  return goals.map(goal => {
    const results = resultsByGoalId?.get(goal.id) ?? [];
    const lastResult = results.at(-1);
    return {
      id: database.createId(),
      memberId,
      goalId: goal.id,
      label: getGoalLabel(goal),
      cueLevel: findLastCueLevel(results),
      lastAccuracyPct: lastResult ? calculateAccuracyPct(lastResult) : null,
    };
  });
}

/** Adds a goal or a free-text label, and makes it the member's current target. */
export function addTarget(memberId: string, source: Goal | string): AppThunk {
  return async (dispatch, _getState, {database}) => {
    const targets =
      typeof source === 'string'
        ? [createFreeTarget(database.createId(), memberId, source)]
        : await createGoalTargets(database, memberId, [source]);
    await dispatch(
      changeDraft(draft =>
        changeMember(addTargets(draft, targets), memberId, {
          currentTargetId: targets[0]?.id,
        }),
      ),
    );
  };
}

export function renameTarget(targetId: string, label: string): AppThunk {
  return changeDraft(draft => changeTarget(draft, targetId, {label}));
}

export function removeTarget(targetId: string): AppThunk {
  return changeDraft(draft =>
    removeTargets(draft, target => target.id === targetId),
  );
}

export function switchTarget({id, memberId}: SheetTarget): AppThunk {
  return changeDraft(draft =>
    changeMember(draft, memberId, {currentTargetId: id}),
  );
}

/** Links a free-text target to `goal`. It replaces the goal's own target while that has no trials. */
export function linkTarget(targetId: string, goal: Goal): AppThunk {
  return changeDraft(draft =>
    changeTarget(
      removeTargets(
        draft,
        target => target.goalId === goal.id && !hasResponses(draft, target),
      ),
      targetId,
      {goalId: goal.id, label: getGoalLabel(goal)},
    ),
  );
}
