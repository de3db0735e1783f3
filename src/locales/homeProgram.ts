import {formatCount, formatList} from './plural';

function formatFrequency(timesPerWeek: number): string {
  return timesPerWeek === 1 ? 'once a week' : `${timesPerWeek} times a week`;
}

/** The program's own wording, for a family. */
export const homeProgramText = {
  title: (name: string): string => `Home practice for ${name}`,
  schedule: (timesPerWeek: number, minutes: number): string =>
    `Practice ${formatFrequency(timesPerWeek)} for ${formatCount(minutes, 'minute')}${timesPerWeek === 1 ? '' : ' each time'}.`,
  encouragement: {
    child: 'Keep it playful, praise the effort, and stop while it’s still fun.',
    adult:
      'Pick a quiet time of day, and take a break if it gets tiring or frustrating.',
  },
  goal: (text: string): string => `Goal: ${text}`,
  sameActivities: (goalNumber: number): string =>
    `Practice this the same way as goal ${goalNumber}.`,
  helpHeading: 'How to help',
  helpByCueLevel: {
    independent: (name: string): string =>
      `Let ${name} try without a hint first, and help only if it’s needed.`,
    minimal: (): string =>
      'Wait a moment, then give one small hint if it’s needed.',
    moderate: (): string =>
      'Show how it’s done, then offer a hint on the next try.',
    maximal: (): string => 'Show each step and do it together.',
  },
  helpForGoals: (goalNumbers: number[], tip: string): string =>
    `${goalNumbers.length === 1 ? 'Goal' : 'Goals'} ${formatList(goalNumbers.map(String))}: ${tip}`,
  swallowingHeading: 'For swallowing, follow only these instructions:',
  noteHeading: 'A note for you',
  closing: 'Bring any questions to our next session.',
};

export const homeProgramStrings = {
  title: 'Home program',
  listTitle: 'Home programs',
  create: 'New home program',
  summary: (timesPerWeek: number, minutes: number): string =>
    `${timesPerWeek}× a week · ${minutes} min`,
  goalCount: (count: number): string => formatCount(count, 'goal'),
  emptyTitle: 'No home programs yet',
  emptyMessage:
    'Turn this client’s goals into practice that a family can follow.',
  noClientTitle: 'Who is it for?',
  noClientMessage:
    'Choose a client, and their goals become practice that a family can follow.',
  noGoalsTitle: 'No active goals',
  noGoalsMessage: (name: string): string =>
    `A home program is built from goals. Add one for ${name} first.`,
  addGoal: 'Add goal',
  goals: 'Goals to practice',
  goalsRequired: 'Choose at least one goal.',
  practice: 'Practice',
  timesPerWeek: 'Times per week',
  minutes: 'Minutes',
  invalidRange: (maximum: number): string =>
    `Enter a whole number from 1 to ${maximum}.`,
  clinicianName: 'Clinician name',
  clinicianRequired: 'Enter your name, so the family knows who to ask.',
  caregiverNote: 'Caregiver note',
  swallowingInstructions: 'Swallowing instructions',
  swallowingHint:
    'Only your own words are used. The app suggests no swallowing exercises or diet advice.',
  swallowingRequired: 'Write your instructions, or untick the swallowing goal.',
  preview: 'Preview',
  backToProgram: 'Back to program',
  programField: 'Program text',
  editDetails: 'Edit details',
  savedToClient: 'Saved to the client',
  deleteProgram: 'Delete program',
  deletePrompt: {
    title: 'Delete this home program?',
    message: 'Copies that you already shared aren’t affected.',
    confirmLabel: 'Delete',
    isDestructive: true,
  },
  replacePrompt: {
    title: 'Replace the program?',
    message:
      'New text replaces the program you have, including any edits you made to it.',
    confirmLabel: 'Replace',
    cancelLabel: 'Keep my text',
    isDestructive: true,
  },
};
