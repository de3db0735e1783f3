import type {ConfirmationRequest} from '@components/feedback/FeedbackContext';
import {formatCount} from './plural';

export const sessionFormStrings = {
  newTitle: 'Log a past session',
  newMakeUpTitle: 'Log a make-up',
  editTitle: 'Edit session',
  groupHint: 'Changes apply to this group member only.',
  date: 'Date',
  time: 'Start time',
  minutes: 'Length',
  minutesSuffix: 'min',
  attendance: 'Attendance',
  makeUpFor: 'Make-up for',
  notMakeUp: 'Not a make-up',
  targets: 'Targets',
  targetsHint: 'A target with both counts blank is left out.',
  addTarget: 'Add target',
  targetName: (position: number): string => `Target ${position}`,
  targetPlaceholder: 'What you worked on',
  remove: 'Remove',
  correct: 'Correct',
  incorrect: 'Incorrect',
  goal: 'Goal',
  cueLevel: 'Cue level',
  noCueLevel: 'No cue level',
  saved: 'Session saved.',
  billingMinutesCleared:
    'Its billing minutes no longer fit, so enter them again.',
  soapOutdated: 'Its SOAP note still has the earlier figures.',
  delete: 'Delete session',
  deleted: 'Session deleted',
  reassigned: (firstName: string): string =>
    `This was ${firstName}’s session. Check the goals, target names and notes before you save.`,
  errors: {
    clientRequired: 'Choose a client.',
    futureDate: 'Enter today’s date or an earlier one.',
    earlyDate: 'Check the year.',
    futureTime: 'Choose a time that has passed.',
    minutes: (maximum: number): string =>
      `Enter whole minutes from 1 to ${maximum}.`,
    count: (maximum: number): string => `Enter a count from 0 to ${maximum}.`,
    labelRequired: 'Name this target, or choose its goal.',
  },
  deletePrompt: {
    title: 'Delete this session?',
    message:
      'Its counts and notes are removed from the client’s progress. This can’t be undone.',
    confirmLabel: 'Delete',
    isDestructive: true,
  },
  longSessionPrompt: (minutes: number): ConfirmationRequest => ({
    title: `Save a ${minutes}-minute session?`,
    message: 'That is more than three hours.',
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  }),
  removeTrialsPrompt: (trialCount: number): ConfirmationRequest => ({
    title: 'Save as missed?',
    message: `A missed session has no counts, so its ${formatCount(trialCount, 'trial')} will be removed.`,
    confirmLabel: 'Remove counts',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  }),
  removeSoapPrompt: {
    title: 'Move this session?',
    message:
      'Its SOAP note was written about another client, so it will be removed.',
    confirmLabel: 'Move session',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  },
};
