import type {ReactNode} from 'react';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {useDatabaseQuery} from '@hooks/useDatabaseQuery';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {backupStrings} from '@locales/backup';
import {countRecords, RestoreFlow} from '@modules/backup';
import {selectOpenSheet} from '@modules/dataSheet';
import type {StackScreenProps} from '@navigation/types';
import {restoreBackup} from '@store/restoreBackup';

export function BackupRestoreScreen({
  navigation,
}: StackScreenProps<'BackupRestore'>): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const countsQuery = useDatabaseQuery(countRecords);
  const hasOpenSheet = useAppSelector(state => selectOpenSheet(state) !== null);
  return (
    <RestoreFlow
      phoneCounts={countsQuery.data}
      hasOpenSheet={hasOpenSheet}
      onRestore={(backup, onProgress) =>
        dispatch(restoreBackup(backup, onProgress))
      }
      onFinish={() => {
        showSnackbar({message: backupStrings.restore.restored});
        navigation.popToTop();
      }}
    />
  );
}
