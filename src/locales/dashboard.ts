import {formatCount} from './plural';

export const dashboardStrings = {
  settings: 'Settings',
  totalClients: 'Total clients',
  activeClients: (count: number): string => `${count} active`,
  activeGoals: 'Active goals',
  sessionsThisMonth: 'Sessions this month',
  goalAttainment: 'Goal attainment',
  emptyTitle: 'Start your caseload',
  emptyMessage:
    'Add a client and a goal, then take data. It all stays on this phone.',
  addFirstClient: 'Add your first client',
  importSpreadsheet: 'Import a spreadsheet',
  restoreBackup: 'Restore a backup',

  unassignedTitle: 'Waiting for a client',
  unassignedSubtitle: 'Open a session to choose whose it is',

  attentionTitle: 'Needs attention',
  readyToMarkMet: 'Ready to mark met',
  showMore: (hiddenCount: number): string => `Show more (${hiddenCount})`,

  sessionsPerMonth: 'Sessions per month',
  lastTwelveMonths: 'Last 12 months',
  noSessions: 'Finished sessions are counted here, month by month.',
  monthSummary: (month: string, sessionCount: number): string =>
    `${month}: ${formatCount(sessionCount, 'session')}`,

  diagnoses: 'Diagnoses',
  diagnosesSubtitle: 'Active clients, by primary diagnosis',
  otherDiagnoses: 'Other',
  noDiagnosis: 'Not recorded',
  clientUnit: (count: number): string => (count === 1 ? 'client' : 'clients'),
  diagnosisSummary: (diagnosis: string, clientCount: number): string =>
    `${diagnosis}: ${formatCount(clientCount, 'client')}`,

  accuracyByDomain: 'Accuracy by domain',
  accuracySubtitle: 'Latest result of each active goal, averaged',
  noAccuracy: 'Take data on a goal to see its domain here.',
  domainSummary: (domain: string, pct: number, goalCount: number): string =>
    `${domain}: ${pct}% across ${formatCount(goalCount, 'goal')}`,
};
