import {formatCount} from './plural';

export const backupStrings = {
  reminder: {
    title: 'Back up your records',
    noBackup: 'This phone holds the only copy',
    oldBackup: (dayCount: number): string =>
      `Last backup ${formatCount(dayCount, 'day')} ago`,
  },
  password: 'Backup password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  contents: {
    clients: 'Clients',
    goals: 'Goals',
    sessions: 'Sessions',
    measures: 'Measures',
    homePrograms: 'Home programs',
    recordings: 'Recordings',
  },
  phases: {
    collecting: 'Gathering your records',
    encrypting: 'Encrypting the backup',
    decrypting: 'Opening the backup',
    verifying: 'Checking every record',
    restoring: 'Restoring your records',
  },
  keepOpen: 'Keep Tallylark open. A large caseload can take a few minutes.',
  fileSize: (byteCount: number): string =>
    byteCount < 1e6
      ? `${Math.ceil(byteCount / 1e3)} KB`
      : `${(byteCount / 1e6).toFixed(1)} MB`,
  stillWorking: 'Still working. You can go back when this finishes.',
  inThisBackup: 'In this backup',
  describeCounts: (
    label: string,
    backupCount: number,
    phoneCount?: number,
  ): string =>
    phoneCount === undefined
      ? `${label}: ${backupCount}`
      : `${label}: ${phoneCount} on this phone, ${backupCount} in the backup`,
  export: {
    title: 'Back up',
    introTitle: 'One encrypted file',
    introMessage:
      'It holds every client, session, measure and recording. You choose where it goes.',
    passwordHint: (minLength: number): string =>
      `At least ${minLength} characters. Four unrelated words work well.`,
    passwordTooShort: (minLength: number): string =>
      `Use at least ${minLength} characters.`,
    repeatPassword: 'Repeat password',
    passwordMismatch: 'The two passwords don’t match.',
    warningTitle: 'This password can’t be reset',
    warningMessage:
      'Without it, no one can open the backup. Keep it in a password manager.',
    create: 'Create backup',
    failed:
      'Couldn’t create the backup. Your records haven’t changed. Check that the phone has free space, then try again.',
    readyTitle: 'Your backup is ready',
    readyMessage:
      'It was checked and opens with your password. Now save it somewhere other than this phone.',
    sharedTitle: 'Backup sent',
    sharedMessage:
      'Check that the file arrived where you sent it, and keep its password.',
    share: 'Save or send backup',
    shareAgain: 'Save another copy',
    shareFailed:
      'Couldn’t finish saving the backup. Check that the phone has free space, then try again.',
    leavePrompt: {
      title: 'Leave without saving the backup?',
      message: 'It hasn’t been saved anywhere yet.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
    },
    fileName: (date: string): string => `Tallylark-backup-${date}.zip`,
  },
  restore: {
    title: 'Restore a backup',
    introTitle: 'Choose your backup file',
    introMessage:
      'Its name starts with “Tallylark-backup”. You’ll see what it holds before anything on this phone changes.',
    chooseFile: 'Choose file',
    chooseAnotherFile: 'Choose another file',
    passwordHint: 'The password you chose when you made this backup.',
    passwordRequired: 'Enter the backup’s password.',
    open: 'Open backup',
    verified: 'Checked and complete',
    madeOn: (date: string, time: string): string => `Made ${date} at ${time}`,
    backupColumn: 'Backup',
    phoneColumn: 'This phone',
    replaceTitle: 'This replaces your current records',
    replaceMessage:
      'Records and unsaved drafts that aren’t in the backup will be deleted. Nothing is merged.',
    restore: 'Restore backup',
    replacePrompt: {
      title: 'Replace your records?',
      message:
        'Everything now in Tallylark on this phone will be replaced by the backup. This can’t be undone.',
      confirmLabel: 'Replace',
    },
    restored: 'Backup restored',
    pickFailed: 'Couldn’t read that file. Try choosing it again.',
    failed:
      'Couldn’t restore the backup. Nothing was changed. Check that the phone has free space, then try again.',
  },
  failures: {
    notBackup:
      'This file is damaged or isn’t a Tallylark backup. Nothing was changed.',
    unreadable:
      'Wrong password or damaged file. Nothing was changed. If the password is right, check that the phone has free space.',
    newerFormat:
      'This backup was made by a newer version of Tallylark. Update the app, then try again. Nothing was changed.',
    tooLarge:
      'This backup is over the limit of 8 GB or 50,000 files. Nothing was changed.',
    invalidContent:
      'This backup holds records that Tallylark can’t read. Nothing was changed.',
    reloadFailed:
      'The backup was restored, but couldn’t be shown. Close Tallylark and open it again.',
  },
};
