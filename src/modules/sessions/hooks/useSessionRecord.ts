import {useCallback} from 'react';
import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import {findSessionRecord} from '../repository';
import type {SessionRecord} from '../types';

/** The data is null without an id, and after the session was deleted. */
export function useSessionRecord(
  sessionId: string | undefined,
): Query<SessionRecord | null> {
  return useDatabaseQuery(
    useCallback(
      async database =>
        sessionId ? findSessionRecord(database, sessionId) : null,
      [sessionId],
    ),
  );
}
