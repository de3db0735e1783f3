import {formatCount} from './plural';

export const caseloadStrings = {
  addClient: 'Add client',
  filterLabel: 'Show',
  filters: {active: 'Active', discharged: 'Discharged', all: 'All'},
  sortLabel: 'Sort',
  sortTitle: 'Sort by',
  sortOrders: {name: 'Name', nextDue: 'Next due', lastSeen: 'Last seen'},
  sortDescriptions: {
    name: 'A to Z by first name',
    nextDue: 'Earliest review, re-evaluation or goal date first',
    lastSeen: 'Longest since a session first',
  },
  startSession: 'Start session',
  startSessionWith: (name: string): string => `Start session, ${name}`,
  startGroup: 'Start a group session',
  blankSheet: 'Blank data sheet',
  blankSheetDescription: 'Tally now and choose the client later',
  schedule: 'Schedule',
  importSpreadsheet: 'Import a spreadsheet',
  exportSpreadsheet: 'Export to a spreadsheet',
  goalsDue: (goalCount: number): string =>
    `${formatCount(goalCount, 'goal')} due`,
  minutesDelivered: (delivered: number, planned: number): string =>
    `${delivered} of ${planned} min`,
  lastSeen: (date: string): string => `Last seen ${date}`,
  neverSeen: 'No sessions yet',
  nextDue: (date: string): string => `Next due ${date}`,
  activityFailed: 'Couldn’t load minutes and last-seen dates.',
  emptyTitle: 'No clients yet',
  emptyMessage:
    'Add your clients one at a time, or bring in the spreadsheet you already keep.',
  addFirstClient: 'Add your first client',
  noMatchesInFilter: (otherCount: number): string =>
    `${formatCount(otherCount, 'client matches', 'clients match')} under another status.`,
  showAll: 'Show all clients',
  emptyFilterTitles: {
    active: 'No active clients',
    discharged: 'No discharged clients',
  },
  emptyFilterMessages: {
    active: 'Add a client, or reactivate one who was discharged.',
    discharged: 'Clients you discharge stay here with all of their records.',
  },
};
