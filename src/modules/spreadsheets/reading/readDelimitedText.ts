import Papa from 'papaparse';
import {importStrings} from '@locales/spreadsheets';
import {findHeader, HEADER_SEARCH_ROW_COUNT} from '../importing/detectLayout';
import type {ReadResult, SheetRow} from '../types';
import {createSheetRow} from './createSheetRow';
import {MAX_ROW_COUNT} from './limits';

/** In order of preference. A comma also occurs inside names, so it comes late. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 20_000;

interface ParsedText {
  rows: SheetRow[];
  brokenRowNumber?: number;
}

/** Stops after `maxRowCount` non-empty rows. */
function parseText(
  text: string,
  delimiter: string,
  maxRowCount: number,
): ParsedText {
  const parsedText: ParsedText = {rows: []};
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({data, errors}, parser) {
      rowNumber += 1;
      const row = createSheetRow(data, rowNumber);
      if (errors.length > 0) {
        parsedText.brokenRowNumber ??= rowNumber;
      }
      if (row && parsedText.rows.push(row) >= maxRowCount) {
        parser.abort();
      }
    },
  });
  return parsedText;
}

/** A title above the header misleads Papa's own guess, so recognised headers decide. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const {rows} = parseText(sample, delimiter, HEADER_SEARCH_ROW_COUNT);
  const header = findHeader(rows);
  if (header) {
    return 1 + header.fieldCount;
  }
  const splitRowCount = rows.filter(row => row.cells.length > 1).length;
  return splitRowCount * 2 > rows.length ? 1 : 0;
}

export function readDelimitedText(rawText: string): ReadResult {
  const text = rawText.replace(/\r\n?/g, '\n');
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter));
  const {rows, brokenRowNumber} = parseText(
    text,
    DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',',
    HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1,
  );
  // An unclosed quotation mark makes the following rows part of one cell.
  return brokenRowNumber === undefined
    ? {sheets: [{name: '', rows}]}
    : {refusal: importStrings.refusals.brokenQuote(brokenRowNumber)};
}
