import type {AppThunk} from '@store/types';
import {createGoal} from './helpers/createGoal';
import type {GoalFormOutput} from './helpers/goalForm';
import {applyGoalStatus} from './helpers/goalRules';
import {goalTable} from './repository';
import {
  goalDeleted,
  goalsLoaded,
  goalsSaved,
  selectClientGoals,
  selectGoalById,
} from './slice';
import type {Goal} from './types';

export function loadGoals(): AppThunk {
  return async (dispatch, _getState, {database}) => {
    dispatch(goalsLoaded(await goalTable.select(database)));
  };
}

export function saveGoals(goals: Goal[]): AppThunk {
  return async (dispatch, _getState, {database}) => {
    await database.runTransaction(transaction =>
      goalTable.save(transaction, goals),
    );
    dispatch(goalsSaved(goals));
  };
}

/** Updates the goal that has `goal.id`, or appends a new one to the client's goals. */
export function saveGoalForm(
  goal: Pick<Goal, 'clientId'> & Partial<Goal>,
  output: GoalFormOutput,
): AppThunk {
  return async (dispatch, getState, {database}) => {
    const now = Date.now();
    const lastGoal = selectClientGoals(getState(), goal.clientId).at(-1);
    const editedGoal = createGoal(
      {
        id: database.createId(),
        sortIndex: lastGoal ? lastGoal.sortIndex + 1 : 0,
        ...goal,
        ...output,
      },
      now,
    );
    await dispatch(
      saveGoals([applyGoalStatus(editedGoal, editedGoal.status, now)]),
    );
  };
}

/** Exchanges the positions of two goals of one client. */
export function swapGoals(first: Goal, second: Goal): AppThunk {
  return async (dispatch, getState) => {
    const replacements = {[first.id]: second, [second.id]: first};
    // Renumbering every goal also resolves equal sortIndex values.
    const goals = selectClientGoals(getState(), first.clientId).map(
      (goal, sortIndex) => ({...(replacements[goal.id] ?? goal), sortIndex}),
    );
    await dispatch(saveGoals(goals));
  };
}

/** The goal's past trials stay in their sessions, under their label. */
export function deleteGoal(goalId: string): AppThunk {
  return async (dispatch, _getState, {database}) => {
    await database.runTransaction(transaction =>
      goalTable.remove(transaction, [goalId]),
    );
    dispatch(goalDeleted(goalId));
  };
}

/** Restores only the status, so later edits stay. Does nothing for a deleted goal. */
export function restoreGoalStatus({id, status, metAt}: Goal): AppThunk {
  return async (dispatch, getState) => {
    const currentGoal = selectGoalById(getState(), id);
    if (currentGoal) {
      await dispatch(saveGoals([{...currentGoal, status, metAt}]));
    }
  };
}
