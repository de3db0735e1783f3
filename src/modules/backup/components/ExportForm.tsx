import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {Banner} from '@components/Banner';
import {Button} from '@components/Button';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {Screen} from '@components/screen/Screen';
import {useDatabase} from '@database/DatabaseContext';
import {backupStrings} from '@locales/backup';
import {useServices} from '@services/ServicesContext';
import {BackupError} from '../helpers/BackupError';
import {exportBackup} from '../helpers/exportBackup';
import {MIN_PASSWORD_LENGTH, newPasswordSchema} from '../helpers/password';
import {useBackupTask} from '../hooks/useBackupTask';
import type {BackupArchive} from '../types';
import {BackupProgressPanel} from './BackupProgressPanel';
import {ErrorBanner} from './ErrorBanner';
import {PasswordField} from './PasswordField';

const strings = backupStrings.export;

function describeExportError(error: unknown): string {
  return error instanceof BackupError && error.failure === 'tooLarge'
    ? backupStrings.failures.tooLarge
    : strings.failed;
}

export function ExportForm({
  onExported,
}: {
  onExported: (archive: BackupArchive) => void;
}): ReactNode {
  const context = {database: useDatabase(), services: useServices()};
  const {progress, errorMessage, run} = useBackupTask();
  const {control, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: {password: '', repeatedPassword: ''},
  });
  const createBackup = handleSubmit(({password}) =>
    run(async onProgress => {
      onExported(await exportBackup(context, password, onProgress));
    }, describeExportError),
  );

  if (progress) {
    return (
      <Screen title={strings.title}>
        <BackupProgressPanel {...progress} />
      </Screen>
    );
  }
  return (
    <Screen
      title={strings.title}
      layout="form"
      footer={<Button label={strings.create} onPress={createBackup} />}>
      <ErrorBanner message={errorMessage} />
      <Panel isList>
        <ListRow
          title={strings.introTitle}
          subtitle={strings.introMessage}
          leading={<IconTile icon="archive-lock-outline" />}
        />
      </Panel>
      <Panel>
        <PasswordField
          control={control}
          name="password"
          label={backupStrings.password}
          hint={strings.passwordHint(MIN_PASSWORD_LENGTH)}
          onNext={() => setFocus('repeatedPassword')}
        />
        <PasswordField
          control={control}
          name="repeatedPassword"
          label={strings.repeatPassword}
          returnKeyType="done"
          onSubmitEditing={() => createBackup()}
        />
      </Panel>
      <Banner
        tone="warning"
        icon="key-alert-outline"
        title={strings.warningTitle}
        message={strings.warningMessage}
      />
    </Screen>
  );
}
