import {formatCount, formatInteger} from './plural';

export const mluStrings = {
  title: 'MLU Calculator',
  mlu: 'MLU',
  utterances: 'Utterances',
  morphemes: 'Morphemes',
  mluValue: (mlu: string): string => `MLU ${mlu}`,
  utteranceTotal: (count: number): string => formatCount(count, 'utterance'),
  morphemeTotal: (count: number): string => formatCount(count, 'morpheme'),
  ageValue: (age: string): string => `Age ${age}`,
  age: 'Age in months',
  notSaved: 'Not saved',
  invalidAge: (maximum: number): string =>
    `Enter whole months, up to ${formatInteger(maximum)}.`,
  fixBeforeSave: 'Correct the marked field, then save.',
  sampleSizeHint: (recommendedCount: number, missingCount: number): string =>
    `${recommendedCount} or more utterances are recommended. ${missingCount} to go.`,

  norm: {
    positions: {
      below: 'Below range',
      within: 'Within range',
      above: 'Above range',
    },
    range: (age: string, minimum: string, maximum: string): string =>
      `Typical at ${age}: ${minimum} to ${maximum}`,
    source: (mean: string, citation: string): string =>
      `Mean ${mean} ± 1 SD · ${citation}`,
    needsAge: 'Enter an age, or choose a client, to compare with the norm.',
    unavailable:
      'No norm is available for this age. Norms cover 18 to 72 months.',
  },

  entry: {
    label: 'Utterance',
    placeholder: (position: number): string => `Type utterance ${position}`,
    add: 'Add utterance',
    clear: 'Clear the text',
    tooLong: (maxLength: number): string =>
      `An utterance can have up to ${maxLength} characters. Put each one on its own line.`,
    tooMany: (maxCount: number): string =>
      `A sample can have up to ${formatInteger(maxCount)} utterances.`,
  },

  list: {
    title: 'Utterances',
    subtitle: 'Newest first · tap one to change its count',
    emptyTitle: 'No utterances yet',
    emptyMessage:
      'Type what the child said and press return, or paste a transcript with one utterance on each line.',
    rules:
      'Counts are suggested by the SALT rules. Put false starts in (parentheses), and type xxx for unclear speech. From a pasted transcript with speaker codes, only the child’s lines (C: or CHI:) are added.',
    edited: 'Edited',
    leftOut: 'Left out',
    leftOutUnintelligible: 'Left out: unintelligible',
    leftOutNoWords: 'Left out: only fillers or false starts',
  },

  editor: {
    title: (position: number): string => `Utterance ${position}`,
    text: 'What was said',
    noWords: 'Type at least one word, or delete the utterance.',
    total: 'Whole utterance',
    totalHint: '0 leaves it out of the MLU',
    useSuggestion: 'Use the suggested count',
    deleted: 'Utterance deleted',
    skipReasons: {
      filler: 'Filler',
      repetition: 'Repetition',
      falseStart: 'False start or comment',
      unintelligible: 'Unintelligible',
    },
  },

  menu: {
    title: 'MLU sample',
    changeDate: 'Change the date',
    discardSample: 'Discard this sample',
    discardChanges: 'Discard changes',
    discardSamplePrompt: {
      title: 'Discard this sample?',
      message: 'The utterances you entered will be deleted.',
    },
    discardChangesPrompt: {
      title: 'Discard your changes?',
      message: 'The sample stays as it was last saved.',
    },
    deleteMessage: 'Its utterances will be deleted. This can’t be undone.',
  },

  samples: {
    add: 'New MLU sample',
    unsavedChanges: 'Unsaved changes',
    noNorm: 'No norm available',
    emptyTitle: 'No MLU samples yet',
    emptyMessage:
      'Enter a language sample to get its mean length of utterance and see how it compares with the norm for age.',
  },

  progress: {
    chartLabel: 'MLU over samples',
    band: 'Typical range for age',
    bandSource: (citations: string): string => `Mean ± 1 SD · ${citations}`,
  },
};
