import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {groupBy, indexById} from '@helpers/collections';
import {clientDeleted} from '@modules/clients';
import type {RootState} from '@store/types';
import type {Goal} from './types';

const initialState: Record<string, Goal> = {};
const NO_GOALS: Goal[] = [];

export const goalsSlice = createSlice({
  name: 'goals',
  initialState,
  reducers: {
    goalsLoaded: (_state, {payload}: PayloadAction<Goal[]>) =>
      indexById(payload),
    goalsSaved(state, {payload}: PayloadAction<Goal[]>) {
      Object.assign(state, indexById(payload));
    },
    goalDeleted(state, {payload: goalId}: PayloadAction<string>) {
      delete state[goalId];
    },
  },
  extraReducers(builder) {
    builder.addCase(clientDeleted, (state, {payload: clientId}) =>
      indexById(
        Object.values(state).filter(goal => goal.clientId !== clientId),
      ),
    );
  },
});

export const {goalsLoaded, goalsSaved, goalDeleted} = goalsSlice.actions;

export function selectGoalsById(state: RootState): Record<string, Goal> {
  return state.goals;
}

export function selectGoalById(
  state: RootState,
  goalId: string | null | undefined,
): Goal | undefined {
  return goalId ? state.goals[goalId] : undefined;
}

/** Each client's goals are in the clinician's order. */
export const selectGoalsByClientId: (state: RootState) => Map<string, Goal[]> =
  createSelector(selectGoalsById, goalsById =>
    groupBy(
      Object.values(goalsById).sort(
        (first, second) => first.sortIndex - second.sortIndex,
      ),
      goal => goal.clientId,
    ),
  );

export function selectClientGoals(
  state: RootState,
  clientId: string | null | undefined,
): Goal[] {
  return selectGoalsByClientId(state).get(clientId ?? '') ?? NO_GOALS;
}
