import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {utf8toString} from '@exodus/bytes/utf8.js';
import {importStrings} from '@locales/spreadsheets';
import {findHeader} from '../importing/detectLayout';
import type {ReadResult, Sheet} from '../types';
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTE_COUNT,
  MAX_ROW_COUNT,
  TOO_LARGE,
  TOO_MANY_COLUMNS,
  TOO_MANY_ROWS,
} from './limits';
import {readDelimitedText} from './readDelimitedText';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files, and of .xlsx files that have a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** Binary data, PDF, RTF, or the HTML and XML that some systems name .xls. */
const OTHER_FORMAT = /\0|^\s*(%PDF|\{\\rtf|<(\?xml|!doctype|html|table))/i;

const {refusals} = importStrings;

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** A byte-order mark decides. Without one, text that is not UTF-8 is Windows-1252. */
function decodeText(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes);
  } catch {
    return legacyHookDecode(bytes, 'windows-1252');
  }
}

function countDataRows({rows}: Sheet): number {
  return rows.length - (findHeader(rows)?.index ?? -1) - 1;
}

function applyLimits(result: ReadResult): ReadResult {
  if ('refusal' in result) {
    return result;
  }
  const sheets = result.sheets.filter(sheet => sheet.rows.length > 0);
  if (
    sheets.some(({rows}) =>
      rows.some(row => row.cells.length > MAX_COLUMN_COUNT),
    )
  ) {
    return TOO_MANY_COLUMNS;
  }
  const rowCounts = sheets.map(countDataRows);
  if (rowCounts.some(rowCount => rowCount > MAX_ROW_COUNT)) {
    return TOO_MANY_ROWS;
  }
  return rowCounts.some(Boolean) ? {sheets} : {refusal: refusals.empty};
}

export function readSpreadsheetText(text: string): ReadResult {
  if (text.length > MAX_FILE_BYTE_COUNT) {
    return TOO_LARGE;
  }
  return OTHER_FORMAT.test(text)
    ? {refusal: refusals.notSpreadsheet}
    : applyLimits(readDelimitedText(text));
}

/** The content decides the format, whatever the file's extension. */
export async function readSpreadsheetBytes(
  bytes: Uint8Array,
): Promise<ReadResult> {
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    return {refusal: refusals.legacyWorkbook};
  }
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    const {readWorkbook} = await import('./readWorkbook');
    return applyLimits(await readWorkbook(bytes));
  }
  return readSpreadsheetText(decodeText(bytes));
}
