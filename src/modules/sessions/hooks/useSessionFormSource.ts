import {useCallback} from 'react';
import type {Executor} from '@database/types';
import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import {goalTable, isGoalActive} from '@modules/goals';
import {
  formatTimingValues,
  type SessionFormValues,
} from '../helpers/sessionFormSchema';
import {
  BLANK_TARGET,
  createGoalTargetValues,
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

async function listGoalTargetValues(
  executor: Executor,
  clientId: string,
): Promise<SessionFormValues['targets']> {
  const goals = await goalTable.select(
    executor,
    'WHERE clientId = ? ORDER BY sortIndex',
    [clientId],
  );
  const resultsByGoalId = await listGoalResults(executor, clientId);
  return goals
    .filter(isGoalActive)
    .map(goal => createGoalTargetValues(goal, resultsByGoalId.get(goal.id)));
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
    ? await listGoalTargetValues(executor, clientId)
    : [];
  return {
    defaultValues: {
      ...formatTimingValues({
        date: Date.now(),
        durationSec: lastSession?.durationSec || DEFAULT_DURATION_SEC,
      }),
      clientId: clientId ?? null,
      attendanceStatus: 'attended',
      makeUpForSessionId: makeUpForSessionId ?? null,
      targets: targets.length > 0 ? targets : [BLANK_TARGET],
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
