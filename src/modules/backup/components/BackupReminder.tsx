import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {useDatabaseQuery} from '@hooks/useDatabaseQuery';
import {useAppSelector} from '@hooks/useStore';
import {useToday} from '@hooks/useToday';
import {backupStrings} from '@locales/backup';
import {selectSettings} from '@modules/settings';
import {getBackupAgeDays, isBackupDue} from '../helpers/backupAge';
import {hasRecords} from '../repository';

const strings = backupStrings.reminder;

/** Renders nothing unless there are records and no recent backup. */
export function BackupReminder(): ReactNode {
  const navigation = useNavigation();
  const {lastBackupAt} = useAppSelector(selectSettings);
  const ageDays = getBackupAgeDays(lastBackupAt, useToday());
  const recordsQuery = useDatabaseQuery(hasRecords);
  if (!recordsQuery.data || !isBackupDue(ageDays)) {
    return null;
  }
  return (
    <Panel isList>
      <ListRow
        title={strings.title}
        subtitle={
          ageDays === null ? strings.noBackup : strings.oldBackup(ageDays)
        }
        leading={<IconTile icon="archive-lock-outline" tone="warning" />}
        hasChevron
        onPress={() => navigation.navigate('BackupExport')}
      />
    </Panel>
  );
}
