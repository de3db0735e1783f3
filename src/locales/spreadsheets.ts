import {formatCount} from './plural';

const SAVE_AGAIN = 'Save it as .xlsx or CSV, then choose it again.';
const MAX_QUOTE_LENGTH = 40;

function quote(text: string): string {
  return text.length > MAX_QUOTE_LENGTH
    ? `“${text.slice(0, MAX_QUOTE_LENGTH)}…”`
    : `“${text}”`;
}

export const importStrings = {
  title: 'Import a spreadsheet',
  introTitle: 'Bring your caseload in',
  introMessage:
    'Choose a CSV, tab-separated or Excel (.xlsx) file. You check everything before it’s saved, and the file never leaves this phone.',
  columnsHelpTitle: 'What it can read',
  columnsHelp: {
    clients: {
      title: 'Clients',
      subtitle:
        'Name, date of birth, diagnosis, site, plan review and re-evaluation dates. Only the name is required.',
    },
    goals: {
      title: 'Goals',
      subtitle:
        'Goal, domain, baseline and target, one goal to a row. Other columns are left out.',
    },
  },
  chooseFile: 'Choose file',
  reading: 'Reading…',
  pasteRows: 'Paste rows',
  pasteLabel: 'Spreadsheet rows',
  pasteHint: 'Copy the rows with their column titles, then paste them here.',
  previewRows: 'Preview rows',
  pastedSourceName: 'Pasted rows',
  pasteFailed: 'Couldn’t read those rows. Try again.',
  openFailed: 'Couldn’t open that file. Try choosing it again.',

  refusalTitle: (fileName: string): string =>
    `Couldn’t read ${quote(fileName)}`,
  refusals: {
    tooLarge: (maxMegabytes: number): string =>
      `It’s larger than ${maxMegabytes} MB. Remove the columns you don’t need, or split it into smaller files.`,
    tooLargeUnpacked:
      'The workbook holds too much data. Copy your caseload into a new file, or save that sheet as CSV.',
    tooManyRows: (maxRowCount: number): string =>
      `It has more than ${formatCount(maxRowCount, 'row')}. Split it into smaller files.`,
    tooManyColumns: (maxColumnCount: number): string =>
      `It has more than ${formatCount(maxColumnCount, 'column')}. Remove the ones you don’t need.`,
    empty: 'There are no rows to import. Include at least one client.',
    legacyWorkbook: `It’s an older Excel (.xls) file, or it has a password. ${SAVE_AGAIN}`,
    notSpreadsheet: `It’s damaged, or it isn’t a spreadsheet that Tallylark can read. ${SAVE_AGAIN}`,
    brokenQuote: (rowNumber: number): string =>
      `Row ${rowNumber} has a quotation mark that isn’t closed. ${SAVE_AGAIN}`,
  },

  previewTitle: 'Check import',
  startOver: 'Start over',
  sheet: 'Sheet',
  columns: 'Columns',
  columnsSummary: (usedCount: number, columnCount: number): string =>
    `${usedCount} of ${columnCount} used. Tap to change.`,
  columnsSubtitle: 'Tap a column to choose what it holds',
  hasHeader: 'The first row holds column titles',
  unnamedColumn: (columnNumber: number): string => `Column ${columnNumber}`,
  ignoredColumn: 'Left out',
  fields: {
    fullName: 'Full name',
    firstName: 'First name',
    lastName: 'Last name',
    dob: 'Date of birth',
    diagnosis: 'Diagnosis',
    siteName: 'Site',
    planReviewDate: 'Plan review date',
    reevaluationDate: 'Re-evaluation date',
    goalText: 'Goal',
    domain: 'Domain',
    baseline: 'Baseline',
    target: 'Target',
  },
  noNameColumnTitle: 'Which column holds the names?',
  noNameColumnMessage:
    'The column titles don’t say. Match a column to Full name or First name.',
  matchColumns: 'Match columns',
  dateOrderQuestion: (example: string): string => `Which date is ${example}?`,
  dateOrderHint: 'Other dates that can be read both ways will follow it.',
  newClientSetting: 'Setting for new clients (optional)',
  overwrite: 'Replace saved details',
  overwriteHint: (count: number): string =>
    `${formatCount(count, 'detail differs', 'details differ')} from what you’ve saved.`,
  domainsMissingTitle: (count: number): string =>
    `${formatCount(count, 'goal needs', 'goals need')} a domain`,
  chooseDomains: 'Choose',
  chooseDomain: 'Choose a domain',
  domainInFile: (text: string): string => `Domain (${quote(text)} in the file)`,
  useDomainForAll: (count: number, domainText: string): string =>
    `Use it for all ${count} goals ${domainText ? `marked ${quote(domainText)}` : 'that have none'}`,

  newClients: (count: number): string =>
    count === 1 ? 'New client' : 'New clients',
  updatedClients: 'Updated',
  newGoals: (count: number): string => (count === 1 ? 'New goal' : 'New goals'),
  unchangedClients: (count: number): string =>
    `${formatCount(count, 'client is', 'clients are')} already on your caseload with nothing to add.`,
  problemsHeading: (count: number): string => `To check (${count})`,
  showAllProblems: (count: number): string => `Show all ${count}`,
  row: (rowNumber: number): string => `Row ${rowNumber}`,
  clientsHeading: 'As they’ll be saved',
  newClient: 'New client',
  savedClient: 'Already on your caseload',
  dischargedClient: 'Already saved, and discharged',
  excludedClient: 'Won’t be imported',
  addedValue: (value: string): string => `${value} (new)`,
  replacedValue: (value: string, savedValue: string): string =>
    `${value} (was ${savedValue})`,
  baseline: (value: string): string => `Baseline: ${value}`,
  target: (value: string): string => `Target: ${value}`,
  importClients: (count: number): string =>
    `Import ${formatCount(count, 'client')}`,
  nothingToImport: 'Nothing to import',
  imported: (clientCount: number, goalCount: number): string =>
    goalCount === 0
      ? `Imported ${formatCount(clientCount, 'client')}`
      : `Imported ${formatCount(clientCount, 'client')} and ${formatCount(goalCount, 'goal')}`,

  problems: {
    noName: 'There’s no first name, so the row is left out.',
    notName: (text: string): string =>
      `${quote(text)} doesn’t look like a name, so the row is left out.`,
    extraCells:
      'It has more cells than there are column titles, so the row is left out. Look for a stray comma.',
    continuedRow: (name: string): string =>
      `There’s no name, so the goal goes to ${name}, from the row above.`,
    invalidDate: (field: string, text: string): string =>
      `${field} ${quote(text)} isn’t a real date, so it’s left blank.`,
    rejectedDob: (text: string, reason: string): string =>
      `${quote(text)} is left blank. ${reason}`,
    tooLong: (field: string, maxLength: number): string =>
      `${field} is longer than ${formatCount(maxLength, 'character')}, so it’s left out.`,
    invalidBaseline: (text: string): string =>
      `Baseline ${quote(text)} isn’t from 0 to 100%, so it’s kept as a description.`,
    invalidTarget: (text: string, targetPct: number): string =>
      `Target ${quote(text)} isn’t from 1 to 100%, so it’s set to ${targetPct}%.`,
    noGoalText:
      'There’s a baseline or a target but no goal, so no goal is added.',
    ambiguousClient: (name: string): string =>
      `More than one client is named ${name}, and the date of birth doesn’t tell them apart, so the row is left out.`,
    sameName: (name: string): string =>
      `Another ${name} has a different date of birth, so this one is a separate client.`,
    differsFromSaved: (field: string, value: string, saved: string): string =>
      `${field} is ${quote(value)} here. The saved ${quote(saved)} is kept.`,
    differsFromEarlierRow: (field: string, value: string): string =>
      `${field} ${quote(value)} differs from this client’s earlier row, so it’s left out.`,
  },
};

export const exportStrings = {
  title: 'Export data',
  subtitle: 'A CSV file for Excel',
  kindLabel: 'What to export',
  kinds: {sessions: 'Sessions', trials: 'Trials', clients: 'Client list'},
  kindHints: {
    sessions: 'One row per session, with attendance and notes.',
    trials: 'One row per target, with its goal, counts and cue level.',
    clients: 'One row per client, active and discharged.',
  },
  scopeLabel: 'Whose',
  scopes: {caseload: 'Whole caseload', client: 'One client'},
  clientRequired: 'Choose a client.',
  periodLabel: 'Dates',
  periods: {
    thisMonth: 'This month',
    lastMonth: 'Last month',
    all: 'All dates',
    custom: 'Choose dates',
  },
  startDate: 'From',
  endDate: 'To',
  reversedRange: 'Enter a date on or after the From date.',
  privacyTitle: 'This file isn’t encrypted',
  privacyMessage:
    'It holds names and clinical details. Send it only where your workplace allows.',
  share: 'Share CSV',
  preparing: 'Preparing…',
  noRows: {
    sessions: 'There are no sessions on these dates. Try a longer period.',
    trials: 'There are no trials on these dates. Try a longer period.',
    clients: 'Add a client first.',
  },
  failed:
    'Couldn’t export. Check that the phone has free space, then try again.',

  headers: {
    date: 'Date',
    time: 'Time',
    attendance: 'Attendance',
    minutes: 'Minutes',
    isGroup: 'Group session',
    isMakeUp: 'Make-up',
    correct: 'Correct',
    incorrect: 'Incorrect',
    accuracy: 'Accuracy %',
    targetLabel: 'Target label',
    cueLevel: 'Cue level',
    soapNote: 'SOAP note',
  },
  yes: 'Yes',
  no: 'No',
};
