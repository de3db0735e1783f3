export const startupStrings = {
  startOver: {
    label: 'Start over with no records',
    title: 'Start over?',
    message:
      'The locked records and their recordings will be deleted from this phone for good. Only a backup could bring them back.',
    confirmLabel: 'Delete and start over',
    failureMessage: 'Couldn’t start over. Restart the phone, then try again.',
  },
  failures: {
    keyStoreFailed: {
      title: 'Can’t unlock your data yet',
      message:
        'The phone didn’t hand over the key to your records. Nothing was changed. Unlock the phone or restart it, then try again.',
    },
    keyLost: {
      title: 'The key to your records is missing',
      message:
        'Your records are on this phone, but the key that unlocks them is not. This can happen after moving to a new phone. Restore a backup to continue.',
    },
    newerVersion: {
      title: 'Update Tallylark',
      message:
        'Your records were saved by a newer version of the app. Nothing was changed. Install the latest version to open them.',
    },
    unexpected: {
      title: 'Something went wrong',
      message:
        'Everything you saved is still on this phone. If this keeps happening, check that the phone has free space.',
    },
  },
};
