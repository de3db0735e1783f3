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
  longPauseMessage: 'This time isn’t being counted.',
  paused: 'Paused',
  resume: 'Resume',
  resumeAfterPause: 'Resume counting time',
};
