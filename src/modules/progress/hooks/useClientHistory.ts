import {useCallback} from 'react';
import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import {listAttendance, listGoalResults} from '@modules/sessions';
import type {ClientHistory} from '../types';

export function useClientHistory(clientId: string): Query<ClientHistory> {
  return useDatabaseQuery(
    useCallback(
      async database => ({
        resultsByGoalId: await listGoalResults(database, clientId),
        attendance: await listAttendance(database, clientId),
      }),
      [clientId],
    ),
  );
}
