import type {Transaction} from '@database/types';
import {goalsSaved, type Goal} from '@modules/goals';
import type {AppThunk} from '@store/types';
import {createSession} from './helpers/createSession';
import {saveSessionRecord, sessionTable} from './repository';
import type {MissedSessionRequest, SessionRecord} from './types';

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
