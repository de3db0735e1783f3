import {formatCount} from './plural';

const AMR = {
  kind: 'AMR',
  unit: 'syllable',
  countLabel: 'Syllables',
  rateUnit: 'syll/s',
};

export const ddkStrings = {
  title: 'DDK Calculator',
  task: 'Task',
  tasks: {
    AMR_pa: {...AMR, syllables: '/pə/'},
    AMR_ta: {...AMR, syllables: '/tə/'},
    AMR_ka: {...AMR, syllables: '/kə/'},
    SMR: {
      kind: 'SMR',
      unit: 'sequence',
      countLabel: 'Sequences',
      rateUnit: 'seq/s',
      syllables: '/pətəkə/',
    },
  },
  instructions: (unit: string): string =>
    `Type a count and a time, or start the timer and tap once for each ${unit}.`,
  seconds: 'Seconds',
  invalidCount: (maximum: number): string =>
    `Enter a whole number from 1 to ${maximum}.`,
  invalidSeconds: (maximum: number): string =>
    `Enter more than 0 and up to ${maximum} seconds.`,
  rate: 'Rate',
  clear: 'Clear count and time',
  tapping: {
    start: 'Start timer',
    stop: 'Stop timer',
    undo: 'Undo last tap',
    tap: (unit: string): string => `Tap for each ${unit}`,
    limitReached: (maximum: number): string =>
      `The timer stopped at ${maximum} seconds. The time shown is that of your last tap.`,
  },
  secondsValue: (seconds: string | number): string => `${seconds} s`,
  comparison: {
    title: 'Client and age norm',
    age: 'Age in years',
    invalidAge: (maximum: number): string =>
      `Enter whole years, up to ${maximum}.`,
    needsAge: 'Choose a client with a date of birth, or enter an age.',
    unavailable: 'No norm is available for this age and task.',
    coverage: 'Norms cover ages 6 to 13 for every task, and 18 to 59 for SMR.',
    positions: {
      slower: 'Slower than typical',
      within: 'Within typical range',
      faster: 'Faster than typical',
    },
    slower: 'Slower',
    faster: 'Faster',
    repetitionBasis: (count: number, unit: string): string =>
      ` for ${formatCount(count, unit)}`,
    clientValue: (value: string, basis: string): string =>
      `This rate: ${value}${basis}`,
    typicalRange: (
      ageYears: number,
      minimum: string,
      maximum: string,
      basis: string,
    ): string => `Typical at age ${ageYears}: ${minimum} to ${maximum}${basis}`,
    source: (citation: string): string =>
      `Mean ± 1 SD, ${citation}. A screening guide, not a diagnosis.`,
    adultNote:
      'The source says “young to middle-aged adults”; we read that as 18 to 59.',
  },
  recentResults: 'Latest results',
  resultTitle: (syllables: string): string => `DDK ${syllables}`,
  countInTime: (count: number, unit: string, seconds: number): string =>
    `${formatCount(count, unit)} in ${seconds} s`,
  deleteResult: (syllables: string, date: string): string =>
    `Delete DDK result, ${syllables}, ${date}`,
  deletePrompt: {
    title: 'Delete this DDK result?',
    message: 'This can’t be undone.',
  },
};
