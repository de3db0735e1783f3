import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {useConfirmation} from '@components/feedback/FeedbackContext';
import {Panel} from '@components/Panel';
import {Screen} from '@components/screen/Screen';
import {EmptyState} from '@components/states/EmptyState';
import {joinDetails} from '@helpers/text';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch} from '@hooks/useStore';
import {backupStrings} from '@locales/backup';
import {commonStrings} from '@locales/common';
import {updateSettings} from '@modules/settings';
import {useServices} from '@services/ServicesContext';
import {countManifestRecords} from '../helpers/recordCounts';
import type {BackupArchive} from '../types';
import {RecordCountTable} from './RecordCountTable';

const strings = backupStrings.export;

export function ExportResult({archive}: {archive: BackupArchive}): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const {share} = useServices();
  const [isShared, setIsShared] = useState(false);
  const {path, fileName, byteCount, manifest} = archive;

  const shareAction = useAsyncAction(async () => {
    const {isDismissed} = await share.shareFile(path, 'application/zip');
    if (!isDismissed) {
      await dispatch(updateSettings({lastBackupAt: manifest.createdAt}));
      setIsShared(true);
    }
  }, strings.shareFailed);

  usePreventRemove(!isShared, async ({data}) => {
    if (await requestConfirmation(strings.leavePrompt)) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <Screen
      title={strings.title}
      footer={
        isShared ? (
          <Button label={commonStrings.done} onPress={navigation.goBack} />
        ) : (
          <Button
            label={strings.share}
            icon="export-variant"
            onPress={shareAction.run}
          />
        )
      }>
      <EmptyState
        icon={isShared ? 'check-decagram-outline' : 'archive-check-outline'}
        tone={isShared ? 'success' : 'primary'}
        title={isShared ? strings.sharedTitle : strings.readyTitle}
        message={isShared ? strings.sharedMessage : strings.readyMessage}>
        {isShared && (
          <Button
            label={strings.shareAgain}
            variant="tonal"
            onPress={shareAction.run}
          />
        )}
      </EmptyState>
      <Panel
        title={backupStrings.inThisBackup}
        subtitle={joinDetails([fileName, backupStrings.fileSize(byteCount)])}>
        <RecordCountTable backupCounts={countManifestRecords(manifest)} />
      </Panel>
    </Screen>
  );
}
