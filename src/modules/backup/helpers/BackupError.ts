import {backupStrings} from '@locales/backup';

type BackupFailure = keyof typeof backupStrings.failures;

/** A failure with its own explanation. `message` never holds backup content. */
export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, message: string) {
    super(message);
    this.name = 'BackupError';
    this.failure = failure;
  }
}

export function describeBackupError(
  error: unknown,
  fallbackMessage: string,
): string {
  return error instanceof BackupError
    ? backupStrings.failures[error.failure]
    : fallbackMessage;
}
