import {useCallback} from 'react';
import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import {listGoalResults} from '../repository';
import type {GoalResult} from '../types';

export function useGoalResults(
  clientId: string,
): Query<Map<string, GoalResult[]>> {
  return useDatabaseQuery(
    useCallback(database => listGoalResults(database, clientId), [clientId]),
  );
}
