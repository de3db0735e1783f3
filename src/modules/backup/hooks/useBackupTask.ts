import {usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {useScreenAwake} from '@hooks/useScreenAwake';
import {backupStrings} from '@locales/backup';
import type {BackupProgress, ProgressListener} from '../types';

export interface BackupTask {
  /** Null while no task runs. */
  progress: BackupProgress | null;
  errorMessage: string | null;
  /** Ignored while a task runs. */
  run(
    task: (onProgress: ProgressListener) => Promise<void>,
    describeError: (error: unknown) => string,
  ): Promise<void>;
}

/** Runs one long task at a time, and keeps its screen open and awake meanwhile. */
export function useBackupTask(): BackupTask {
  const showSnackbar = useSnackbar();
  const isRunning = useRef(false);
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useScreenAwake(progress !== null);
  usePreventRemove(progress !== null, () =>
    showSnackbar({message: backupStrings.stillWorking}),
  );

  return {
    progress,
    errorMessage,
    async run(task, describeError) {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      Keyboard.dismiss();
      setErrorMessage(null);
      try {
        await task(setProgress);
      } catch (error) {
        setErrorMessage(describeError(error));
      } finally {
        isRunning.current = false;
        setProgress(null);
      }
    },
  };
}
