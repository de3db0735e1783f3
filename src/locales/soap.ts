import {formatCount} from './plural';

/** The note's own wording. It names the client and never guesses a pronoun. */
export const soapText = {
  title: 'SOAP note',
  client: (name: string): string => `Client: ${name}`,
  date: (date: string): string => `Date of service: ${date}`,
  unnamedClient: 'The client',
  subjective: 'Subjective',
  objective: 'Objective',
  assessment: 'Assessment',
  plan: 'Plan',

  presentation: (name: string, adjectiveLists: string[]): string =>
    `${name} was ${adjectiveLists.join(' but ')}.`,
  adjectives: {
    alert: 'alert',
    cooperative: 'cooperative',
    engaged: 'engaged',
    tired: 'tired',
    distracted: 'distracted',
    frustrated: 'frustrated',
  },
  reports: {
    neededBreaks: (name: string): string => `${name} needed breaks.`,
    noConcerns: (): string => 'No new concerns were reported.',
    practiced: (name: string): string => `${name} practiced at home.`,
    caregiverProgress: (): string => 'A caregiver reported progress.',
  },

  seen: (
    name: string,
    isGroup: boolean,
    minutes: number,
    isMakeUp: boolean,
  ): string =>
    `${name} was seen ${isGroup ? 'in a group' : 'individually'}${
      minutes > 0 ? ` for ${formatCount(minutes, 'minute')}` : ''
    }${isMakeUp ? ' to make up a missed session' : ''}.`,
  missed: {
    client_absent: (name: string): string =>
      `${name} was absent, and no treatment was provided.`,
    clinician_absent: (): string =>
      'The clinician was absent, and no treatment was provided.',
    refused: (name: string): string =>
      `${name} declined the session, and no treatment was provided.`,
    cancelled: (): string =>
      'The session was canceled, and no treatment was provided.',
  },
  result: (pct: number, correct: number, trialCount: number): string =>
    `${pct}% accuracy (${correct} of ${formatCount(trialCount, 'trial')})`,
  quotedGoal: (text: string): string => `Goal “${text}”`,
  laterResult: ', then ',
  areaMinutes: (area: string, minutes: number): string =>
    `${formatCount(minutes, 'minute')} for ${area.toLowerCase()}`,
  treatmentTime: (areas: string): string => `Treatment time: ${areas}.`,

  statements: {
    progressing: (name: string): string => `${name} is making progress.`,
    steady: (name: string): string => `${name} is maintaining performance.`,
    mixed: (): string => 'Results were mixed.',
    lower: (): string => 'Performance was lower than in the previous session.',
    criterionMet: (name: string): string =>
      `${name} has reached the mastery criterion.`,
    baseline: (): string =>
      'No earlier session data are recorded for comparison.',
  },
  change: (current: string, previous: string, date: string): string =>
    `${current}, compared with ${previous} on ${date}.`,
  noChange: (current: string, date: string): string =>
    `${current}, the same as on ${date}.`,
  changeFromBaseline: (current: string, baseline: string): string =>
    `${current}, compared with a baseline of ${baseline}.`,
  tooFewTrials: 'too few trials for a comparison.',
  criterionReached: (pct: number, sessionCount: number): string =>
    sessionCount === 1
      ? `This meets the ${pct}% target.`
      : `This makes ${sessionCount} consecutive sessions at the ${pct}% target or above.`,

  plans: {
    continue: 'Continue the current plan of treatment.',
    modify: 'Modify the plan of treatment.',
    discharge: 'Discharge from speech-language therapy.',
  },
};

export const soapStrings = {
  title: 'SOAP note',
  session: 'Session',
  chooseSession: 'Choose a session',
  noSessionHint: 'Without a session, the note isn’t stored. Copy or share it.',
  recentSessions: 'Recent sessions',
  date: 'Date of service',
  futureDate: 'Choose today or an earlier date.',
  observations: 'Observations',
  phrases: {
    alert: 'Alert',
    cooperative: 'Cooperative',
    engaged: 'Engaged',
    tired: 'Tired',
    distracted: 'Distracted',
    frustrated: 'Frustrated',
    neededBreaks: 'Needed breaks',
    noConcerns: 'No new concerns',
    practiced: 'Practiced at home',
    caregiverProgress: 'Caregiver sees progress',
  },
  subjectivePlaceholder: 'What the client or family reported',
  objectivePlaceholder: 'What you did and measured',
  objectiveHint: 'Filled in from the session',
  assessmentPlaceholder: 'What the results mean',
  planPlaceholder: 'What comes next',
  progressStatement: 'Progress statement',
  suggestionHint: 'Suggested from the trend',
  statements: {
    progressing: 'Making progress',
    steady: 'Maintaining',
    mixed: 'Mixed',
    lower: 'Lower today',
    criterionMet: 'Criterion met',
    baseline: 'First data',
  },
  nextStep: 'Next step',
  plans: {continue: 'Continue', modify: 'Modify', discharge: 'Discharge'},
  generate: 'Generate note',
  backToNote: 'Back to note',
  nothingEntered: 'Fill in at least one section first.',
  noteField: 'Note',
  editSections: 'Edit sections',
  savedToSession: 'Saved to the session',
  notStored: 'Not stored. Copy or share it.',
  minutesMissing: 'The SOAP note doesn’t have these minutes',
  updateNote: 'Update note',
  unsignedTitle: 'Notes are unsigned',
  unsignedMessage: 'Add your name and credentials once.',
  addName: 'Add name',
  replacePrompt: {
    title: 'Replace the note?',
    message:
      'A new note replaces the one you have, including any edits you made to its text.',
    confirmLabel: 'Replace',
    cancelLabel: 'Keep my note',
    isDestructive: true,
  },
};
