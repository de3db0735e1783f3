export const appLockStrings = {
  title: 'App lock',
  description: 'Ask for your face, fingerprint or passcode each time',
  unavailable: 'Set a passcode on this phone to use the lock',
  paused: 'Paused until this phone has a passcode again',
  enablePrompt: 'Turn on the app lock',
  disablePrompt: 'Turn off the app lock',
  changeFailed: 'Couldn’t change the app lock. Try again.',
  lockedTitle: 'Tallylark is locked',
  lockedMessage: 'Everything is just as you left it.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Tallylark',
  unlockFailed:
    'Couldn’t check that it’s you. Try again, or lock and unlock the phone first.',
};
