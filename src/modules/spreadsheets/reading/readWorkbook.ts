import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {unzipSync, zipSync, type Unzipped} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {importStrings} from '@locales/spreadsheets';
import type {ReadResult} from '../types';
import {createSheetRow} from './createSheetRow';
import {
  MAX_UNZIPPED_BYTE_COUNT,
  TOO_MANY_COLUMNS,
  TOO_MANY_ROWS,
} from './limits';

// read-excel-file allocates the whole rectangle up to the last cell that has content.
const CELL_AFTER_COLUMN_ZZ = /<(\w+:)?c r="[A-Z]{3}\d+"[^<>/]*>/;
const CELL_AFTER_ROW_9999 = /<(\w+:)?c r="[A-Z]+\d{5,}"[^<>/]*>/;

/** Returns null past the size limit. fflate writes no more than an entry's declared size. */
function unzipXmlEntries(bytes: Uint8Array): Unzipped | null {
  let byteCount = 0;
  const entries = unzipSync(bytes, {
    filter({name, size, originalSize}) {
      if (!/\.(xml|rels)$/.test(name)) {
        return false;
      }
      byteCount += Math.max(size, originalSize);
      return byteCount <= MAX_UNZIPPED_BYTE_COUNT;
    },
  });
  return byteCount <= MAX_UNZIPPED_BYTE_COUNT ? entries : null;
}

/** read-excel-file gives a date cell as midnight UTC. */
function formatCell(value: unknown): string {
  return value instanceof Date && !Number.isNaN(value.getTime())
    ? value.toISOString().slice(0, 10)
    : String(value ?? '');
}

async function readEntries(entries: Unzipped): Promise<ReadResult> {
  const worksheets = Object.entries(entries)
    .filter(([path]) => path.includes('worksheets/'))
    .map(([, content]) => utf8toStringLoose(content));
  if (worksheets.some(xml => CELL_AFTER_ROW_9999.test(xml))) {
    return TOO_MANY_ROWS;
  }
  if (worksheets.some(xml => CELL_AFTER_COLUMN_ZZ.test(xml))) {
    return TOO_MANY_COLUMNS;
  }
  // The library inflates large entries in a Worker, which Hermes lacks, so it
  // receives an archive without compression.
  const workbook = await readXlsxFile(zipSync(entries, {level: 0}).buffer);
  return {
    sheets: workbook.map(({sheet, data}) => ({
      name: sheet,
      rows: data.flatMap(
        (values, index) =>
          createSheetRow(values.map(formatCell), index + 1) ?? [],
      ),
    })),
  };
}

export async function readWorkbook(bytes: Uint8Array): Promise<ReadResult> {
  try {
    const entries = unzipXmlEntries(bytes);
    return entries
      ? await readEntries(entries)
      : {refusal: importStrings.refusals.tooLargeUnpacked};
  } catch {
    return {refusal: importStrings.refusals.notSpreadsheet};
  }
}
