export const durationStrings = {
  units: {
    hours: {label: 'Hours', name: 'hour', abbreviation: 'hr', symbol: 'h'},
    minutes: {
      label: 'Minutes',
      name: 'minute',
      abbreviation: 'min',
      symbol: 'm',
    },
    seconds: {
      label: 'Seconds',
      name: 'second',
      abbreviation: 'sec',
      symbol: 's',
    },
  },
  confirm: 'Set time',
  outOfRange: (minimum: string, maximum: string): string =>
    `Enter a time from ${minimum} to ${maximum}.`,
};

export const stopwatchStrings = {
  planPhases: {nearlyUp: 'Nearly up', over: 'Over time'},
  longPauseTitle: (duration: string): string => `Paused for ${duration}`,
  longPauseMessage: 'Not counting.',
  sessionTitle: 'Session timer',
  standaloneTitle: 'Other timer',
  running: 'Running',
  paused: 'Paused',
  planned: (minutes: number): string => `${minutes} min planned`,
  startTimer: (title: string): string => `Start ${title.toLowerCase()}`,
  pauseTimer: (title: string): string => `Pause ${title.toLowerCase()}`,
  resumeTimer: (title: string): string => `Resume ${title.toLowerCase()}`,
  resetTimer: (title: string): string => `Reset ${title.toLowerCase()}`,
  resetPrompt: {
    title: 'Reset the timer?',
    message: 'The time goes back to 0:00. Nothing else changes.',
    confirmLabel: 'Reset',
  },
  correctTime: 'Correct time',
  openTimer: 'Open session timer',
  returnToSession: 'Return to session',
  saveAsSession: 'Save as session',
  chooseClient: 'Who was this session with?',
  longSessionPrompt: (
    duration: string,
  ): Record<'title' | 'message' | 'confirmLabel', string> => ({
    title: `Save ${duration}?`,
    message:
      'That’s a long session. If the timer was left running, correct the time first.',
    confirmLabel: 'Save',
  }),
  resume: 'Resume',
  resumeAfterPause: 'Resume counting time',
};

export const countdownStrings = {
  title: 'Countdown',
  finished: 'Time’s up',
  paused: 'Paused',
  ready: 'Ready',
  endsAt: (time: string): string => `Ends at ${time}`,
  endedAt: (time: string): string => `Ended at ${time}`,
  actions: {
    idle: {label: 'Start', accessibilityLabel: 'Start countdown'},
    running: {label: 'Pause', accessibilityLabel: 'Pause countdown'},
    paused: {label: 'Resume', accessibilityLabel: 'Resume countdown'},
    finished: {label: 'Done', accessibilityLabel: 'Done with countdown'},
  },
  restart: 'Restart countdown',
  stop: {label: 'Stop', accessibilityLabel: 'Stop countdown'},
  extend: {label: '+1 min', accessibilityLabel: 'Add 1 minute'},
  close: 'Close countdown',
  open: 'Open countdown',
  clear: 'Clear finished countdown',
  clearHint: 'Tap to clear',
  enterFullScreen: 'Full screen',
  exitFullScreen: 'Exit full screen',
  custom: 'Custom',
  customTitle: 'Custom duration',
  sound: {
    title: 'Sound at zero',
    on: 'Chime and vibration',
    off: 'Vibration only',
    turnOn: 'Turn sound on',
    turnOff: 'Turn sound off',
  },
  presets: {
    edit: 'Edit presets',
    title: 'Presets',
    add: 'Add a preset',
    changeTitle: 'Change preset',
    change: (duration: string): string => `Change ${duration}`,
    remove: (duration: string): string => `Remove ${duration}`,
    limit: (maxCount: number): string =>
      `Keep up to ${maxCount} durations one tap away.`,
  },
  notificationBody: 'Your countdown has ended.',
  problemTitle: 'Timer needs attention',
  checkAlerts: 'Check alerts',
  notificationProblems: {
    permissionDenied: {
      title: 'No alert while locked',
      message: 'Notifications are off, so keep Tallylark open.',
    },
    exactAlarmDenied: {
      title: 'Alert may be late while locked',
      message: '“Alarms & reminders” is off, so keep Tallylark open.',
    },
    updateFailed: {
      title: 'Couldn’t update the lock-screen alert',
      message: 'Keep Tallylark open to be alerted on time.',
    },
  },
  turnOn: {label: 'Turn on', accessibilityLabel: 'Turn on in settings'},
  openSettingsFailed:
    'Couldn’t open the settings. Find Tallylark in the phone’s Settings app.',
  soundFailed: {
    title: 'Couldn’t play the sound',
    message: 'The phone vibrated instead.',
  },
  saveFailed: {
    title: 'Couldn’t save your timers',
    message:
      'They keep working until Tallylark is closed. Check that the phone has free space.',
  },
};
