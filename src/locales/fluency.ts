import {formatCount, formatInteger} from './plural';

export const fluencyStrings = {
  types: {
    partWordRepetition: {
      name: 'Part-word repetition',
      shortName: 'Part-word',
      example: 'b-b-ball',
    },
    wholeWordRepetition: {
      name: 'Whole-word repetition',
      shortName: 'Whole-word',
      example: 'I-I-I (1\u00a0syllable)',
    },
    prolongation: {
      name: 'Prolongation',
      shortName: 'Prolongation',
      example: 'sssun',
    },
    block: {name: 'Block', shortName: 'Block', example: '…cat'},
    brokenWord: {
      name: 'Broken word',
      shortName: 'Broken word',
      example: 'go…ing',
    },
    tensePause: {
      name: 'Tense pause',
      shortName: 'Tense pause',
      example: 'I … want',
    },
    phraseRepetition: {
      name: 'Phrase repetition',
      shortName: 'Phrase',
      example: 'I want, I want',
    },
    revision: {
      name: 'Revision',
      shortName: 'Revision',
      example: 'he, she went',
    },
    interjection: {
      name: 'Interjection',
      shortName: 'Interjection',
      example: 'um, like',
    },
  },
  severities: {
    typical: 'Typical range',
    mild: 'Mild',
    moderate: 'Moderate',
    severe: 'Severe',
  },
  stutteringLike: 'Stuttering-like',
  other: 'Other',
  pctSld: '%SLD',
  per100: 'Per 100 words',
  words: 'Words',
  severity: 'Severity',
  wordCount: 'Word count',
  transcript: 'Transcript',
  byType: 'By type',
  byTypeSubtitle: 'Count, and share of all disfluencies',
  noDisfluencies: 'No disfluencies counted.',
  screeningOnly: 'Screening guide only',
  sldValue: (pctSld: string): string => `${pctSld} %SLD`,
  wordTotal: (count: number): string => formatCount(count, 'word'),
  invalidWordCount: (maximum: number): string =>
    `Enter a whole number from 1 to ${formatInteger(maximum)}.`,

  guide: {
    title: 'Severity is a screening guide',
    bands:
      '%SLD is stuttering-like disfluencies per 100 words. Below 3 is the typical range; mild starts at 3, moderate at 5 and severe at 10. It isn’t a diagnosis.',
    caution:
      'The cutoff of 3 comes from monolingual English-speaking children. Bilingual children who don’t stutter have scored 3 to 22 (Byrd, Bedore & Ramos, 2015).',
  },

  counter: {
    title: 'Fluency Counter',
    wordsSuffix: 'words',
    notesPlaceholder: 'Speaking task, secondary behaviors, reactions',
    needsWordCount: 'Enter the word count to save',
    estimateHint:
      'Estimated from the recording, without fillers and repetitions. It includes anyone else who spoke, so check it.',
    useEstimate: (count: number): string =>
      `Use the recording’s estimate: ${count}`,
    tooFewWords: 'There are more disfluencies than words. Check the count.',
    discardSample: 'Discard this sample',
    discardPrompt: {
      title: 'Discard this sample?',
      message: 'Its counts, notes and recording will be deleted.',
    },
  },

  recorder: {
    record: 'Record',
    recordHint: 'Optional · up to 10 minutes',
    stop: 'Stop recording',
    level: 'Microphone level',
    deniedTitle: 'Microphone is off',
    deniedMessage: 'Counting still works',
    transcribing: 'Counting words on this phone',
    timeLeft: (clock: string): string => `${clock} left`,
    settingsFailed:
      'Couldn’t open settings. Allow the microphone for Tallylark in your phone’s Settings app.',
    options: 'Recording options',
    recording: 'Recording',
    transcribe: 'Count words from the recording',
    delete: 'Delete recording',
    deletePrompt: {
      title: 'Delete the recording?',
      message: 'The counts and the word count stay. This can’t be undone.',
    },
    transcriptionUnavailable:
      'Automatic word count unavailable — enter it manually',
    notices: {
      limitReached: 'Recording stopped at the 10-minute limit and was kept.',
      interrupted: 'Recording was interrupted. The audio so far was kept.',
      leftScreen: 'Recording stopped when you left. The audio so far was kept.',
      lost: 'The app closed while recording, so that audio was lost. Any counts were kept.',
      failed:
        'Couldn’t record. Check that the phone has free space and isn’t on a call. Counting still works.',
    },
  },

  player: {
    play: 'Play recording',
    pause: 'Pause recording',
    rewind: 'Back 5 seconds',
    position: 'Playback position',
    failed: 'Couldn’t play the recording. Its file may be missing or damaged.',
  },

  sample: {
    title: 'Fluency sample',
    edit: 'Edit sample',
    compare: 'Compare',
    copySummary: 'Copy summary',
    shareSummary: 'Share summary',
    disfluencyRate: 'Disfluencies per 100 words',
    deleteMessage:
      'Its counts, transcript and recording will be deleted. This can’t be undone.',
    summaryTitle: (date: string): string => `Fluency sample, ${date}`,
  },

  list: {
    add: 'New fluency sample',
    disfluencyRate: (rate: string): string => `${rate} disfluencies per 100`,
    emptyTitle: 'No fluency samples yet',
    emptyMessage:
      'Count disfluencies as you listen, with a recording if you like. Samples saved here can be compared over time.',
  },

  compare: {
    title: 'Compare samples',
    earlier: 'Earlier',
    later: 'Later',
    chooseSample: 'Choose a sample',
    period: (dayCount: number): string =>
      dayCount === 0 ? 'on the same day' : `in ${formatCount(dayCount, 'day')}`,
    fell: (amount: string, period: string): string =>
      `%SLD fell ${amount} ${period}`,
    rose: (amount: string, period: string): string =>
      `%SLD rose ${amount} ${period}`,
    unchanged: (period: string): string => `No change in %SLD ${period}`,
    describeRow: (label: string, earlier: string, later: string): string =>
      `${label}: earlier ${earlier}, later ${later}`,
    rateSubtitle: 'Per 100 words, with the count in parentheses',
    tooFewTitle: 'Two samples are needed',
    tooFewMessage: 'Take another sample to see what changed.',
  },

  progress: {
    chartLabel: '%SLD over samples',
    typicalLine: 'Typical below 3',
  },
};
