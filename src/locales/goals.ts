import {formatCount} from './plural';

export const goalStrings = {
  fields: {
    text: 'Goal',
    domain: 'Domain',
    shortLabel: 'Short label',
    baselinePct: 'Baseline',
    baselineDescription: 'Baseline note',
    targetPct: 'Target',
    targetCueLevel: 'Target cue level',
    requiredSessionCount: 'Sessions in a row',
    targetDate: 'Target date',
    status: 'Status',
  },
  errors: {
    textMissing: 'Write the goal.',
    domainMissing: 'Choose a domain.',
    baselinePct: 'Enter 0 to 100, or leave it blank.',
    targetPct: 'Enter a target from 1 to 100.',
    requiredSessionCount: (maxCount: number): string =>
      `Enter a whole number from 1 to ${maxCount}.`,
  },
  list: {
    heading: 'Goals',
    closedHeading: 'Met and discontinued',
    addGoal: 'Add goal',
    goalBank: 'Goal Bank',
    emptyTitle: 'No goals yet',
    emptyMessage: (firstName: string): string =>
      `Each goal becomes a target on ${firstName}’s data sheet. You can also start a session without one.`,
    noActiveGoals: 'No active goals. Add the next one, or reopen one below.',
  },
  card: {
    latest: 'latest',
    noTrials: 'no trials',
    baseline: (pct: string): string => `Baseline ${pct}`,
    target: (pct: string): string => `Target ${pct}`,
    sessionsAtTarget: (count: number, requiredCount: number): string =>
      `${count} of ${requiredCount} at target`,
    due: (date: string): string => `Due ${date}`,
    overdue: (date: string): string => `Was due ${date}`,
    metOn: (date: string): string => `Met ${date}`,
  },
  statusActions: {
    markMet: 'Mark met',
    markMetLabel: (label: string): string => `Mark met, ${label}`,
    discontinue: 'Discontinue',
    reopen: 'Reopen goal',
    changed: {
      not_started: 'Goal reopened',
      in_progress: 'Goal reopened',
      met: 'Goal marked met',
      discontinued: 'Goal discontinued',
    },
    failed: 'Couldn’t change the goal. Try again.',
  },
  reorder: {
    title: 'Reorder goals',
    subtitle: 'The data sheet lists targets in this order.',
    moveUp: (label: string): string => `Move up, ${label}`,
    moveDown: (label: string): string => `Move down, ${label}`,
    failed: 'Couldn’t change the order. Try again.',
  },
  edit: {
    addTitle: 'New goal',
    editTitle: 'Edit goal',
    textPlaceholder: (firstName: string): string => `${firstName} will…`,
    shortLabelPlaceholder: 'Initial /r/ in words',
    shortLabelHint: 'Optional. Shown on the data sheet and charts.',
    criterionHeading: 'Criterion',
    baselinePlaceholder: 'How it was measured',
    cueLevelHint:
      'Optional. Only trials recorded at this level, or with less help, count toward the criterion.',
    sessionCountHint:
      'Sessions at target before the goal is ready to mark met.',
    added: 'Goal added',
  },
  detail: {
    title: 'Goal',
    editGoal: 'Edit goal',
    criterion: 'Criterion',
    formatCriterion: (
      pct: string,
      cuePhrase: string | null,
      sessionCount: number,
    ): string =>
      `${[pct, cuePhrase].filter(Boolean).join(' ')}, ${
        sessionCount === 1 ? '1 session' : `${sessionCount} sessions in a row`
      }`,
    added: 'Added',
    history: 'History',
    resultCount: (count: number): string => formatCount(count, 'result'),
    emptyHistoryTitle: 'No trials yet',
    emptyHistoryMessage:
      'Results appear here after you tally this goal in a session.',
    atTarget: 'At target',
  },
  deletion: {
    action: 'Delete goal',
    title: 'Delete this goal?',
    message:
      'Its past trials stay in their sessions, but its chart and history are removed. To keep those, discontinue it instead.',
    deleted: 'Goal deleted',
  },
};
