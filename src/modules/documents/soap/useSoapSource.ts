import {useCallback} from 'react';
import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import {
  findSessionRecord,
  listGoalResults,
  sessionTable,
  type GoalResult,
  type Session,
  type SessionRecord,
} from '@modules/sessions';

const RECENT_SESSION_COUNT = 8;

export interface SoapSource {
  record: SessionRecord;
  resultsByGoalId: Map<string, GoalResult[]>;
}

/** The data is null for a note without a session. */
export function useSoapSource(
  sessionId: string | undefined,
): Query<SoapSource | null> {
  return useDatabaseQuery(
    useCallback(
      async database => {
        const record = sessionId
          ? await findSessionRecord(database, sessionId)
          : null;
        const clientId = record?.session.clientId;
        return (
          record && {
            record,
            resultsByGoalId: clientId
              ? await listGoalResults(database, clientId)
              : new Map(),
          }
        );
      },
      [sessionId],
    ),
  );
}

export function useRecentSessions(clientId: string): Query<Session[]> {
  return useDatabaseQuery(
    useCallback(
      database =>
        sessionTable.select(
          database,
          `WHERE clientId = ? ORDER BY date DESC LIMIT ${RECENT_SESSION_COUNT}`,
          [clientId],
        ),
      [clientId],
    ),
  );
}
