import {
  BackupError,
  importBackup,
  type ProgressListener,
  type VerifiedBackup,
} from '@modules/backup';
import {deleteOrphanedAudio} from '@modules/fluency';
import {loadAppState} from './loadAppState';
import {runWithSheetUnloaded} from './runWithSheetUnloaded';
import type {AppThunk} from './types';

export function restoreBackup(
  backup: VerifiedBackup,
  onProgress: ProgressListener,
): AppThunk {
  return async (dispatch, _getState, context) => {
    await dispatch(
      runWithSheetUnloaded(() => importBackup(context, backup, onProgress)),
    );
    // The restore has committed, so a failed clean-up must not report it as
    // failed. Start-up deletes orphaned audio again.
    await Promise.allSettled([
      dispatch(deleteOrphanedAudio()),
      context.services.notifications.cancel(),
    ]);
    await dispatch(loadAppState()).catch(() => {
      throw new BackupError(
        'reloadFailed',
        'loadAppState() rejected after the restore committed',
      );
    });
  };
}
