import type {ImportField, Sheet, SheetLayout, SheetRow} from '../types';
import {matchHeader} from './matchHeader';

export const HEADER_SEARCH_ROW_COUNT = 30;

/** The fields that several columns may hold, such as "Goal 1" and "Goal 2". */
const REPEATABLE_FIELDS: ImportField[] = [
  'diagnosis',
  'goalText',
  'domain',
  'baseline',
  'target',
];

interface Header {
  index: number;
  fieldCount: number;
}

export function hasNameColumn(fields: SheetLayout['fields']): boolean {
  return fields.includes('firstName') || fields.includes('fullName');
}

/** The first row with the most recognised titles. A single title must be a name's. */
export function findHeader(rows: SheetRow[]): Header | undefined {
  const fieldCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(row => {
    const fields = [...new Set(row.cells.map(matchHeader))].filter(Boolean);
    return fields.length > 1 || hasNameColumn(fields) ? fields.length : 0;
  });
  const fieldCount = Math.max(0, ...fieldCounts);
  return fieldCount === 0
    ? undefined
    : {index: fieldCounts.indexOf(fieldCount), fieldCount};
}

/** The index of the first sheet with the most recognised titles. */
export function findBestSheetIndex(sheets: Sheet[]): number {
  const fieldCounts = sheets.map(
    sheet => findHeader(sheet.rows)?.fieldCount ?? 0,
  );
  return fieldCounts.indexOf(Math.max(...fieldCounts));
}

/** Gives `field` to one column. Unless it is repeatable, the column that had it is dropped. */
export function assignField(
  layout: SheetLayout,
  columnIndex: number,
  field: ImportField | null,
): SheetLayout {
  const isExclusive = field !== null && !REPEATABLE_FIELDS.includes(field);
  const fields = layout.fields.map(other =>
    isExclusive && other === field ? null : other,
  );
  fields[columnIndex] = field;
  return {...layout, fields};
}

/** Without a recognised header, a first row of several cells and no digit is taken as one. */
function guessHeaderIndex([firstRow]: SheetRow[]): number {
  const cells = firstRow?.cells ?? [];
  return cells.length > 1 && !/\d/.test(cells.join('')) ? 0 : -1;
}

export function detectLayout({rows}: Sheet): SheetLayout {
  const headerIndex = findHeader(rows)?.index ?? guessHeaderIndex(rows);
  const columnCount = Math.max(...rows.map(row => row.cells.length));
  const matches = Array.from({length: columnCount}, (_, columnIndex) =>
    matchHeader(rows[headerIndex]?.cells[columnIndex] ?? ''),
  );
  const fields = matches.map((field, columnIndex) => {
    if (field === 'fullName' && matches.includes('lastName')) {
      // Beside a last-name column, "Name" is the first name or is redundant.
      return matches.includes('firstName') ? null : field;
    }
    const isRepeated = matches.indexOf(field) < columnIndex;
    return field && isRepeated && !REPEATABLE_FIELDS.includes(field)
      ? null
      : field;
  });
  return {headerIndex, fields};
}
