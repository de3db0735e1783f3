import {createTaskQueue} from '@helpers/createTaskQueue';
import {saveSessions} from '@modules/sessions';
import type {AppThunk} from '@store/types';
import {createSessionRecords} from '../helpers/createSessionRecords';
import {EMPTY_DRAFT} from '../helpers/draftChanges';
import {deleteDraft, readDraft, writeDraftChanges} from '../repository';
import {selectDraft} from '../selectors';
import {draftChanged, draftLoaded, draftSaved, draftSaveFailed} from '../slice';
import type {SessionDraft} from '../types';

// A write must see the `savedDraft` that the write before it left.
const enqueueWrite = createTaskQueue();

export function loadDraft(): AppThunk {
  return async (dispatch, _getState, {database}) => {
    dispatch(draftLoaded(await readDraft(database)));
  };
}

/** Writes every unsaved change, including those of a write that failed. */
export function saveDraft(): AppThunk {
  return (dispatch, getState, {database}) =>
    enqueueWrite(async () => {
      const {draft, savedDraft} = getState().dataSheet;
      if (draft === savedDraft) {
        return;
      }
      try {
        await database.runSilentTransaction(transaction =>
          writeDraftChanges(transaction, savedDraft, draft),
        );
        dispatch(draftSaved(draft));
      } catch {
        dispatch(draftSaveFailed());
      }
    });
}

/** Shows the change at once, then saves it. A failed save sets `hasSaveFailed`. */
export function changeDraft(
  change: (draft: SessionDraft) => SessionDraft,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(draftChanged(change(selectDraft(getState()))));
    return dispatch(saveDraft());
  };
}

/**
 * Saves one session per member and deletes the draft, in one transaction.
 * Resolves with the session ids. On a rejection the draft stays as it was.
 */
export function finishSheet(): AppThunk<Promise<string[]>> {
  return (dispatch, getState) =>
    enqueueWrite(async () => {
      const records = createSessionRecords(selectDraft(getState()), Date.now());
      await dispatch(saveSessions(records, deleteDraft));
      dispatch(draftLoaded(EMPTY_DRAFT));
      return records.map(record => record.session.id);
    });
}

export function discardSheet(): AppThunk {
  return (dispatch, _getState, {database}) =>
    enqueueWrite(async () => {
      await database.runSilentTransaction(deleteDraft);
      dispatch(draftLoaded(EMPTY_DRAFT));
    });
}
