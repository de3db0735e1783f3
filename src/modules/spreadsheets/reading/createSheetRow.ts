import type {SheetRow} from '../types';

/** Also undoes the two ways in which exports keep a cell from being a formula or a number. */
function cleanCell(cell: string): string {
  return cell
    .replace(/[\u200b\ufeff]/g, '')
    .trim()
    .replace(/^'(?=[=+\-@])/, '')
    .replace(/^="(.*)"$/, '$1');
}

/** Returns null for an empty row. */
export function createSheetRow(
  rawCells: string[],
  rowNumber: number,
): SheetRow | null {
  const cells = rawCells.map(cell => cell && cleanCell(cell));
  return cells.some(Boolean) ? {rowNumber, cells} : null;
}
