import {useEffect, useState} from 'react';
import {backupStrings} from '@locales/backup';
import {useServices} from '@services/ServicesContext';
import type {PickedDocument} from '@services/types';
import {describeBackupError} from '../helpers/BackupError';
import {checkArchiveEntries} from '../helpers/checkArchiveEntries';
import {openBackup} from '../helpers/openBackup';
import type {ProgressListener, VerifiedBackup} from '../types';
import {useBackupTask, type BackupTask} from './useBackupTask';

type RestoreStep =
  | {name: 'choose'}
  | {name: 'password'; document: PickedDocument}
  | {name: 'review'; backup: VerifiedBackup}
  | {name: 'restored'};

export type RestoreHandler = (
  backup: VerifiedBackup,
  onProgress: ProgressListener,
) => Promise<void>;

interface RestoreSteps extends Pick<BackupTask, 'progress' | 'errorMessage'> {
  step: RestoreStep;
  chooseFile(): Promise<void>;
  openDocument(document: PickedDocument, password: string): Promise<void>;
  restoreBackup(backup: VerifiedBackup): Promise<void>;
}

const strings = backupStrings.restore;

function describeRestoreError(error: unknown): string {
  return describeBackupError(error, strings.failed);
}

export function useRestoreSteps(onRestore: RestoreHandler): RestoreSteps {
  const services = useServices();
  const {progress, errorMessage, run} = useBackupTask();
  const [step, setStep] = useState<RestoreStep>({name: 'choose'});

  // Each step owns its temporary files. Start-up deletes any that remain.
  useEffect(
    () => () => {
      Promise.allSettled([
        step.name === 'password' && step.document.dispose(),
        step.name === 'review' && services.files.remove(step.backup.directory),
      ]);
    },
    [services, step],
  );

  async function pickArchive(): Promise<void> {
    const document = await services.documentPicker.pick('archive');
    if (document) {
      try {
        await checkArchiveEntries(services.archiver, document.path);
        setStep({name: 'password', document});
      } catch (error) {
        setStep({name: 'choose'});
        await document.dispose();
        throw error;
      }
    }
  }

  return {
    step,
    progress,
    errorMessage,
    chooseFile: () =>
      run(pickArchive, error => describeBackupError(error, strings.pickFailed)),
    openDocument: ({path}, password) =>
      run(async onProgress => {
        const backup = await openBackup(services, path, password, onProgress);
        setStep({name: 'review', backup});
      }, describeRestoreError),
    restoreBackup: backup =>
      run(async onProgress => {
        await onRestore(backup, onProgress);
        setStep({name: 'restored'});
      }, describeRestoreError),
  };
}
