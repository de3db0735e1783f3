import {formatCount} from './plural';

const formatSessionCount = (count: number): string =>
  formatCount(count, 'session');

export const progressStrings = {
  range: 'Date range',
  ranges: {threeMonths: '3 months', year: 'Year', all: 'All'},
  openReport: 'Report',
  chartLabel: (goalLabel: string): string => `${goalLabel} accuracy`,
  latest: (accuracy: string): string => `Latest ${accuracy}`,
  targetLine: (pct: string): string => `Target ${pct}`,
  baselineLine: (pct: string): string => `Baseline ${pct}`,
  pointChange: (change: number): string =>
    change === 0
      ? 'No change'
      : `${change > 0 ? '+' : '−'}${formatCount(Math.abs(change), 'point')}`,
  cueChange: (
    hasFewerCues: boolean,
    firstLevel: string,
    latestLevel: string,
    date: string,
  ): string =>
    `${hasFewerCues ? 'Fewer' : 'More'} cues since ${date}: ${firstLevel} to ${latestLevel}`,
  fromBaseline: 'from baseline',
  since: (date: string): string => `since ${date}`,
  noResults: 'No trials yet',
  noResultsInRange: (date: string): string =>
    `No trials in this range. Last on ${date}.`,
  showAll: 'Show all',
  showAllOf: (goalLabel: string): string => `Show all, ${goalLabel}`,
  noGoalsTitle: 'No goals to chart',
  noGoalsMessage: (firstName: string): string =>
    `Each of ${firstName}’s goals gets an accuracy chart here.`,
  addGoal: 'Add goal',
  noTrialsMessage:
    'Tally a goal in a session, and its first point appears here.',
  report: {
    title: 'Progress report',
    startDate: 'From',
    endDate: 'To',
    invalidPeriod:
      'Enter both dates as MM/DD/YYYY, with the earlier one first.',
    text: 'Report text',
    textHint: 'Edit it freely. Edits are not kept after you leave.',
    outdatedTitle: 'This text is for other dates',
    outdatedMessage: 'Rewriting it replaces your edits.',
    rewrite: 'Rewrite',
  },
  reportText: {
    title: (name: string): string => `Progress report: ${name}`,
    period: (start: string, end: string): string =>
      `Period: ${start} to ${end}`,
    written: (date: string): string => `Written: ${date}`,
    goal: (position: number, domain: string, text: string): string =>
      `Goal ${position} (${domain}): ${text}`,
    status: (status: string, metDate: string | null): string =>
      `- Current status: ${status}${metDate ? ` on ${metDate}` : ''}`,
    baseline: (baseline: string): string => `- Baseline: ${baseline}`,
    target: (criterion: string, sessionCount: number): string =>
      `- Target: ${criterion} in ${formatCount(sessionCount, 'session', 'consecutive sessions')}`,
    noTrials: '- No trials were recorded in this period.',
    onlyResult: (date: string, result: string): string =>
      `- Only result, ${date}: ${result}`,
    first: (date: string, result: string): string =>
      `- First, ${date}: ${result}`,
    latest: (date: string, result: string): string =>
      `- Latest, ${date}: ${result}`,
    pooled: (sessionCount: number, result: string): string =>
      `- Pooled over ${formatSessionCount(sessionCount)}: ${result}`,
    withoutCueLevel: (result: string): string =>
      `${result}, cue level not recorded`,
    sessionsAtTarget: (count: number): string =>
      `- Consecutive sessions at target at the end of the period: ${count}`,
    attendance: 'Attendance',
    noSessions: '- No sessions were recorded in this period.',
    attended: (count: number, makeUpCount: number): string =>
      `- Attended: ${formatSessionCount(count)}${
        makeUpCount > 0
          ? `, including ${formatCount(makeUpCount, 'make-up')}`
          : ''
      }`,
    missed: (count: number): string => `- Missed: ${formatSessionCount(count)}`,
    minutes: (minutes: number): string =>
      `- Time in sessions: ${formatCount(minutes, 'minute')}`,
  },
};
