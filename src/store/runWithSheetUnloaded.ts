import {dataSheetSlice, saveDraft} from '@modules/dataSheet';
import type {AppThunk} from './types';

const {draftChanged, draftLoaded} = dataSheetSlice.actions;

/**
 * For a task that replaces the database's contents. A tally or a stopwatch
 * checkpoint would queue behind its transaction, and then write the old sheet
 * into the new contents. A rejection puts the sheet back as it was.
 */
export function runWithSheetUnloaded(task: () => Promise<void>): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(saveDraft());
    const {draft, savedDraft} = getState().dataSheet;
    dispatch(draftLoaded(dataSheetSlice.getInitialState().draft));
    try {
      await task();
    } catch (error) {
      dispatch(draftLoaded(savedDraft));
      dispatch(draftChanged(draft));
      await dispatch(saveDraft());
      throw error;
    }
  };
}
