import {useCallback} from 'react';
import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import {homeProgramTable} from '../repository';
import type {HomeProgram} from '../types';

/** Newest first. */
export function useHomePrograms(clientId: string): Query<HomeProgram[]> {
  return useDatabaseQuery(
    useCallback(
      database =>
        homeProgramTable.select(
          database,
          'WHERE clientId = ? ORDER BY createdAt DESC',
          [clientId],
        ),
      [clientId],
    ),
  );
}

/** The data is null without an id, and after the program was deleted. */
export function useHomeProgram(
  homeProgramId: string | undefined,
): Query<HomeProgram | null> {
  return useDatabaseQuery(
    useCallback(
      async database =>
        homeProgramId ? homeProgramTable.find(database, homeProgramId) : null,
      [homeProgramId],
    ),
  );
}
