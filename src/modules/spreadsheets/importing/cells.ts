import type {ImportField, Sheet, SheetLayout, SheetRow} from '../types';

const PLACEHOLDER = /^(#?n\/a|na|none|null|nan|tbd|unknown|[-–—.?]+)$/i;
const NAME_FIELDS: ImportField[] = ['fullName', 'firstName', 'lastName'];

export function listDataRows(sheet: Sheet, layout: SheetLayout): SheetRow[] {
  return sheet.rows.slice(layout.headerIndex + 1);
}

/** The row's cells for `field`, left to right. Except in a name, "N/A" and the like are empty. */
export function getCells(
  {cells}: SheetRow,
  {fields}: SheetLayout,
  field: ImportField,
): string[] {
  const fieldCells: string[] = [];
  for (
    let index = fields.indexOf(field);
    index !== -1;
    index = fields.indexOf(field, index + 1)
  ) {
    const cell = cells[index] ?? '';
    const isPlaceholder =
      !NAME_FIELDS.includes(field) && PLACEHOLDER.test(cell);
    fieldCells.push(isPlaceholder ? '' : cell);
  }
  return fieldCells;
}

/** The text of the `occurrenceIndex`-th column for `field`, on one line. */
export function getText(
  row: SheetRow,
  layout: SheetLayout,
  field: ImportField,
  occurrenceIndex = 0,
): string {
  return collapseWhitespace(
    getCells(row, layout, field)[occurrenceIndex] ?? '',
  );
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim().normalize('NFC');
}
