import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {Button} from '@components/Button';
import {useConfirmation} from '@components/feedback/FeedbackContext';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {Screen} from '@components/screen/Screen';
import {EmptyState} from '@components/states/EmptyState';
import {backupStrings} from '@locales/backup';
import {existingPasswordSchema} from '../helpers/password';
import {useRestoreSteps, type RestoreHandler} from '../hooks/useRestoreSteps';
import type {RecordCounts, VerifiedBackup} from '../types';
import {BackupProgressPanel} from './BackupProgressPanel';
import {ErrorBanner} from './ErrorBanner';
import {PasswordField} from './PasswordField';
import {RestoreReview} from './RestoreReview';

interface RestoreFlowProps {
  /** Undefined when the records on the phone cannot be read. */
  phoneCounts?: RecordCounts;
  hasOpenSheet?: boolean;
  onRestore: RestoreHandler;
  onFinish: () => void;
}

const strings = backupStrings.restore;

/** Choose a file, enter its password, review it and restore it. Needs no database. */
export function RestoreFlow({
  phoneCounts,
  hasOpenSheet = false,
  onRestore,
  onFinish,
}: RestoreFlowProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const {step, progress, errorMessage, ...actions} = useRestoreSteps(onRestore);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(existingPasswordSchema),
    defaultValues: {password: ''},
  });
  const isReplacing =
    hasOpenSheet ||
    !phoneCounts ||
    Object.values(phoneCounts).some(count => count > 0);

  // The screen cannot close while progress is shown.
  const isFinished = step.name === 'restored' && progress === null;
  const reportFinish = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinished) {
      reportFinish();
    }
  }, [isFinished]);

  async function confirmRestore(backup: VerifiedBackup): Promise<void> {
    if (
      !isReplacing ||
      (await requestConfirmation({
        ...strings.replacePrompt,
        isDestructive: true,
      }))
    ) {
      await actions.restoreBackup(backup);
    }
  }

  if (progress || step.name === 'restored') {
    return (
      <Screen title={strings.title}>
        {progress && <BackupProgressPanel {...progress} />}
      </Screen>
    );
  }

  if (step.name === 'choose') {
    return (
      <Screen
        title={strings.title}
        footer={
          <Button label={strings.chooseFile} onPress={actions.chooseFile} />
        }>
        <ErrorBanner message={errorMessage} />
        <EmptyState
          icon="backup-restore"
          title={strings.introTitle}
          message={strings.introMessage}
        />
      </Screen>
    );
  }

  if (step.name === 'password') {
    const submitPassword = handleSubmit(({password}) =>
      actions.openDocument(step.document, password),
    );
    return (
      <Screen
        title={strings.title}
        layout="form"
        footer={<Button label={strings.open} onPress={submitPassword} />}>
        <Panel isList>
          <ListRow
            title={step.document.name}
            subtitle={backupStrings.fileSize(step.document.byteCount)}
            numberOfLines={2}
            leading={<IconTile icon="archive-lock-outline" />}
          />
        </Panel>
        <ErrorBanner message={errorMessage} />
        <Panel>
          <PasswordField
            control={control}
            name="password"
            label={backupStrings.password}
            hint={strings.passwordHint}
            returnKeyType="go"
            onSubmitEditing={() => submitPassword()}
          />
        </Panel>
        <Button
          label={strings.chooseAnotherFile}
          variant="text"
          onPress={actions.chooseFile}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={strings.title}
      footer={
        <Button
          label={strings.restore}
          onPress={() => confirmRestore(step.backup)}
        />
      }>
      <ErrorBanner message={errorMessage} />
      <RestoreReview
        manifest={step.backup.manifest}
        isReplacing={isReplacing}
        phoneCounts={phoneCounts}
      />
    </Screen>
  );
}
