import type {Transaction} from '@database/types';
import {goalsSaved, type Goal} from '@modules/goals';
import type {AppThunk} from '@store/types';
import {saveSessionRecord} from './repository';
import type {SessionRecord} from './types';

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
