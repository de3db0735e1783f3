export const settingsStrings = {
  title: 'Settings',
  profile: {
    title: 'Your signature',
    subtitle: 'Shown on notes, reports and home programs',
    name: 'Your name',
    credentials: 'Credentials',
    credentialsPlaceholder: 'For example, M.S., CCC-SLP',
  },
  recordsHeading: 'Your records',
  backUp: 'Back up',
  noBackup: 'No backup yet',
  lastBackup: (date: string): string => `Last backup ${date}`,
  restore: 'Restore a backup',
  restoreDescription: 'From this phone or another',
  about: 'About and privacy',
  aboutDescription: 'Sources, licenses and version',
  deleteAll: {
    label: 'Delete all data',
    description: 'Start again with an empty app',
    title: 'Delete all data?',
    message:
      'Every client, goal, session, measure, recording and draft will be deleted from this phone, along with your name. This can’t be undone. Backups you saved elsewhere aren’t affected.',
    confirmLabel: 'Delete everything',
    failureMessage: 'Couldn’t finish deleting. Try again.',
    deleted: 'All data deleted',
  },
  typedConfirmation: {
    word: 'DELETE',
    label: 'Type DELETE to confirm',
    mismatch: 'Type the word DELETE.',
  },
};
