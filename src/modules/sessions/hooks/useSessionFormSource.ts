import {useCallback} from 'react';
import type {Executor} from '@database/types';
import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import {goalTable} from '@modules/goals';
import {
  formatTimingValues,
  type SessionFormValues,
} from '../helpers/sessionFormSchema';
import {
  BLANK_TARGET,
  createNewTargets,
  createStoredFormValues,
} from '../helpers/sessionFormValues';
import {
  findLastAttendedSession,
  findSessionRecord,
  listGoalResults,
} from '../repository';
import type {SessionRecord} from '../types';

const DEFAULT_DURATION_SEC = 30 * 60;

interface SessionFormRequest {
  sessionId?: string;
  clientId?: string;
  makeUpForSessionId?: string;
}

export interface SessionFormSource {
  /** Undefined for a new session. */
  record?: SessionRecord;
  defaultValues: SessionFormValues;
}

async function loadNewTargets(
  executor: Executor,
  clientId: string,
): Promise<SessionFormValues['targets']> {
  const goals = await goalTable.select(
    executor,
    'WHERE clientId = ? ORDER BY sortIndex',
    [clientId],
  );
  return createNewTargets(goals, await listGoalResults(executor, clientId));
}

/** A new session starts with the client's active goals and their last session's length. */
async function loadFormSource(
  executor: Executor,
  {sessionId, clientId, makeUpForSessionId}: SessionFormRequest,
): Promise<SessionFormSource | null> {
  if (sessionId) {
    const record = await findSessionRecord(executor, sessionId);
    return record && {record, defaultValues: createStoredFormValues(record)};
  }
  const lastSession = clientId
    ? await findLastAttendedSession(executor, clientId)
    : null;
  const targets = clientId
    ? await loadNewTargets(executor, clientId)
    : [BLANK_TARGET];
  return {
    defaultValues: {
      ...formatTimingValues({
        date: Date.now(),
        durationSec: lastSession?.durationSec || DEFAULT_DURATION_SEC,
      }),
      clientId: clientId ?? null,
      attendanceStatus: 'attended',
      makeUpForSessionId: makeUpForSessionId ?? null,
      targets,
      notes: '',
    },
  };
}

/** The data is null after the session was deleted. */
export function useSessionFormSource({
  sessionId,
  clientId,
  makeUpForSessionId,
}: SessionFormRequest): Query<SessionFormSource | null> {
  return useDatabaseQuery(
    useCallback(
      database =>
        loadFormSource(database, {sessionId, clientId, makeUpForSessionId}),
      [sessionId, clientId, makeUpForSessionId],
    ),
  );
}
