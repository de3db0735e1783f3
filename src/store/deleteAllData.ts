import {clearDatabase} from '@modules/backup';
import {loadAppState} from './loadAppState';
import {runWithSheetUnloaded} from './runWithSheetUnloaded';
import type {AppThunk} from './types';

/** Every step can be repeated, so calling this again completes a failed attempt. */
export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, {database, services}) => {
    const {files, notifications} = services;
    await dispatch(
      runWithSheetUnloaded(() => database.runTransaction(clearDatabase)),
    );
    await dispatch(loadAppState());
    for (const directory of [files.audioDirectory, files.temporaryDirectory]) {
      await files.remove(directory);
      await files.makeDirectory(directory);
    }
    await notifications.cancel();
    // Returns the free pages, which secure_delete has zeroed, to the system.
    await database.execute('VACUUM');
  };
}
