import type {Database, Transaction} from '@database/types';
import {goalsSaved, type Goal} from '@modules/goals';
import type {AppThunk} from '@store/types';
import {createSession} from './helpers/createSession';
import {sessionTable} from './repository';
import {correctSessionRecord, saveSessionRecord} from './sessionWrites';
import type {
  MissedSessionRequest,
  Session,
  SessionChanges,
  SessionRecord,
  TargetValues,
  TrialTarget,
} from './types';

function createTargets(
  database: Database,
  sessionId: string,
  targets: TargetValues[],
): TrialTarget[] {
  return targets.map((target, sortIndex) => ({
    ...target,
    id: database.createId(),
    sessionId,
    sortIndex,
  }));
}

/** Saves all `records` in one transaction, which `beforeCommit` can extend. */
export function saveSessions(
  records: SessionRecord[],
  beforeCommit?: (transaction: Transaction) => Promise<void>,
): AppThunk {
  return async (dispatch, _getState, {database}) => {
    const startedGoals: Goal[] = [];
    await database.runTransaction(async transaction => {
      for (const record of records) {
        startedGoals.push(...(await saveSessionRecord(transaction, record)));
      }
      await beforeCommit?.(transaction);
    });
    dispatch(goalsSaved(startedGoals));
  };
}

export function logPastSession(
  fields: Required<SessionChanges>,
  targets: TargetValues[],
): AppThunk<Promise<Session>> {
  return async (dispatch, _getState, {database}) => {
    const session = createSession({id: database.createId(), ...fields});
    await dispatch(
      saveSessions([
        {session, targets: createTargets(database, session.id, targets)},
      ]),
    );
    return session;
  };
}

/** Merges `changes` into the stored session and replaces its targets. */
export function correctSession(
  sessionId: string,
  changes: SessionChanges,
  targets: TargetValues[],
): AppThunk<Promise<Session>> {
  return async (dispatch, _getState, {database}) => {
    const {session, startedGoals} = await database.runTransaction(transaction =>
      correctSessionRecord(
        transaction,
        sessionId,
        changes,
        createTargets(database, sessionId, targets),
      ),
    );
    dispatch(goalsSaved(startedGoals));
    return session;
  };
}

export function saveSessionNotes(sessionId: string, notes: string): AppThunk {
  return async (_dispatch, _getState, {database}) => {
    await database.runTransaction(transaction =>
      sessionTable.update(transaction, sessionId, {notes}),
    );
  };
}

/** Saves one missed session per client, and resolves with their ids. */
export function logMissedSession({
  clientIds,
  scheduleEntryId = null,
  ...fields
}: MissedSessionRequest): AppThunk<Promise<string[]>> {
  return async (_dispatch, _getState, {database}) => {
    const sessions = clientIds.map(clientId =>
      createSession({
        id: database.createId(),
        clientId,
        scheduleEntryId,
        ...fields,
      }),
    );
    await database.runTransaction(transaction =>
      sessionTable.save(transaction, sessions),
    );
    return sessions.map(session => session.id);
  };
}

/** A make-up of a deleted session stays, as an ordinary session. */
export function deleteSessions(sessionIds: string[]): AppThunk {
  return (_dispatch, _getState, {database}) =>
    database.runTransaction(transaction =>
      sessionTable.remove(transaction, sessionIds),
    );
}
