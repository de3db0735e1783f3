import type {CalendarDate} from '@helpers/calendarDate';
import {MAX_LINE_LENGTH} from '@helpers/formSchemas';
import {importStrings} from '@locales/spreadsheets';
import {findDobError, formatClientName} from '@modules/clients';
import {
  DATE_FIELDS,
  type DateField,
  type DateOrder,
  type ImportedName,
  type ImportedRow,
  type ImportField,
  type ImportProblem,
  type Sheet,
  type SheetLayout,
  type SheetRow,
} from '../types';
import {collapseWhitespace, getCells, getText, listDataRows} from './cells';
import {matchHeader} from './matchHeader';
import {parseDate} from './parseDate';
import {isFraction, parseGoals, type GoalContext} from './parseGoals';
import {isPlausibleName, splitFullName} from './parseName';

const {problems: messages, fields: fieldLabels} = importStrings;

interface ParseOptions {
  layout: SheetLayout;
  getDateOrder(field: DateField): DateOrder;
  today: CalendarDate;
}

type RowContext = ParseOptions & GoalContext;

export interface ParsedRows {
  rows: ImportedRow[];
  problems: ImportProblem[];
}

function parseName(row: SheetRow, layout: SheetLayout): ImportedName {
  const fullName = splitFullName(getText(row, layout, 'fullName'));
  const firstName = getText(row, layout, 'firstName');
  const lastName = getText(row, layout, 'lastName');
  return {
    firstName: firstName || fullName.firstName,
    lastInitialOrName: lastName || fullName.lastInitialOrName,
  };
}

function parseDateCell(
  row: SheetRow,
  field: DateField,
  {layout, getDateOrder, today, reportProblem}: RowContext,
): CalendarDate | undefined {
  const text = getText(row, layout, field);
  if (text === '') {
    return undefined;
  }
  const isDob = field === 'dob';
  const date = parseDate(text, {
    order: getDateOrder(field),
    latestDate: isDob ? today : undefined,
  });
  if (date === null) {
    reportProblem(messages.invalidDate(fieldLabels[field], text));
    return undefined;
  }
  const dobError = isDob && findDobError(date, today);
  if (dobError) {
    reportProblem(messages.rejectedDob(text, dobError));
    return undefined;
  }
  return date;
}

function parseDetails(
  row: SheetRow,
  context: RowContext,
): Pick<ImportedRow, 'details' | 'diagnoses'> {
  function isAcceptable(text: string, field: ImportField): boolean {
    if (text.length > MAX_LINE_LENGTH) {
      context.reportProblem(
        messages.tooLong(fieldLabels[field], MAX_LINE_LENGTH),
      );
      return false;
    }
    return text !== '';
  }
  const siteName = getText(row, context.layout, 'siteName');
  const details: ImportedRow['details'] = isAcceptable(siteName, 'siteName')
    ? {siteName}
    : {};
  for (const field of DATE_FIELDS) {
    details[field] = parseDateCell(row, field, context);
  }
  const diagnoses = getCells(row, context.layout, 'diagnosis')
    .flatMap(cell => cell.split(/[;\n]/))
    .map(collapseWhitespace)
    .filter(diagnosis => isAcceptable(diagnosis, 'diagnosis'));
  return {details, diagnoses};
}

/** A report that merges cells names a client only on their first goal's row. */
function parseContinuedRow(
  row: SheetRow,
  previousRow: ImportedRow | undefined,
  context: RowContext,
): ImportedRow | undefined {
  const {layout, reportProblem} = context;
  const hasGoal = getCells(row, layout, 'goalText').some(Boolean);
  if (!previousRow || !hasGoal || getText(row, layout, 'dob')) {
    reportProblem(messages.noName);
    return undefined;
  }
  reportProblem(messages.continuedRow(formatClientName(previousRow)));
  return {
    ...previousRow,
    rowNumber: row.rowNumber,
    details: {dob: previousRow.details.dob},
    goals: parseGoals(row, context),
  };
}

function findNameProblem(name: ImportedName): string | null {
  const fullName = formatClientName(name);
  if (!isPlausibleName(fullName)) {
    return messages.notName(fullName);
  }
  if (name.firstName === '') {
    return messages.noName;
  }
  return fullName.length > MAX_LINE_LENGTH ? messages.notName(fullName) : null;
}

function parseRow(
  row: SheetRow,
  previousRow: ImportedRow | undefined,
  context: RowContext,
): ImportedRow | undefined {
  const name = parseName(row, context.layout);
  if (formatClientName(name) === '') {
    return parseContinuedRow(row, previousRow, context);
  }
  const problem = findNameProblem(name);
  if (problem) {
    context.reportProblem(problem);
    return undefined;
  }
  return {
    ...name,
    rowNumber: row.rowNumber,
    ...parseDetails(row, context),
    goals: parseGoals(row, context),
  };
}

/** Matches the title and header rows, which a paged report repeats. */
function createRepeatMatcher(
  sheet: Sheet,
  {headerIndex, fields}: SheetLayout,
): (row: SheetRow) => boolean {
  const getRowKey = ({cells}: SheetRow): string =>
    cells.filter(Boolean).join('\t').toLowerCase();
  const rowKeys = new Set(sheet.rows.slice(0, headerIndex + 1).map(getRowKey));
  const nameIndex = fields.indexOf('fullName');
  return row =>
    rowKeys.has(getRowKey(row)) ||
    (fields.length === 1 &&
      matchHeader(row.cells[nameIndex] ?? '') === 'fullName');
}

/** Reads each data row on its own. A bad value is reported and left out; its row is kept. */
export function parseRows(sheet: Sheet, options: ParseOptions): ParsedRows {
  const {layout} = options;
  const isRepeated = createRepeatMatcher(sheet, layout);
  const dataRows = listDataRows(sheet, layout).filter(
    row =>
      row.cells.some((cell, index) => cell && layout.fields[index]) &&
      !isRepeated(row),
  );
  const headerWidth = sheet.rows[layout.headerIndex]?.cells.length ?? Infinity;
  const hasFractionalBaselines = dataRows.some(row =>
    getCells(row, layout, 'baseline').some(isFraction),
  );
  const {rows, problems}: ParsedRows = {rows: [], problems: []};
  let previousRow: ImportedRow | undefined;
  for (const row of dataRows) {
    const reportProblem = (message: string): void => {
      problems.push({rowNumber: row.rowNumber, message});
    };
    if (row.cells.slice(headerWidth).some(Boolean)) {
      reportProblem(messages.extraCells);
      previousRow = undefined;
      continue;
    }
    previousRow = parseRow(row, previousRow, {
      ...options,
      hasFractionalBaselines,
      reportProblem,
    });
    if (previousRow) {
      rows.push(previousRow);
    }
  }
  return {rows, problems};
}
