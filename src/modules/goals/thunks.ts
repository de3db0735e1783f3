import type {AppThunk} from '@store/types';
import {goalTable} from './repository';
import {goalDeleted, goalsLoaded, goalsSaved} from './slice';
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

/** The goal's past trials stay in their sessions, under their label. */
export function deleteGoal(goalId: string): AppThunk {
  return async (dispatch, _getState, {database}) => {
    await database.runTransaction(transaction =>
      goalTable.remove(transaction, [goalId]),
    );
    dispatch(goalDeleted(goalId));
  };
}
