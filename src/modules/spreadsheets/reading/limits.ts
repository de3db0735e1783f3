import {importStrings} from '@locales/spreadsheets';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 5;

export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_UNZIPPED_BYTE_COUNT = 30 * BYTES_PER_MEGABYTE;
/** Counts the non-empty rows below the header. */
export const MAX_ROW_COUNT = 5000;
/** Columns A to ZZ. */
export const MAX_COLUMN_COUNT = 702;

const {refusals} = importStrings;

export const TOO_LARGE = {refusal: refusals.tooLarge(MAX_FILE_MEGABYTES)};
export const TOO_MANY_ROWS = {refusal: refusals.tooManyRows(MAX_ROW_COUNT)};
export const TOO_MANY_COLUMNS = {
  refusal: refusals.tooManyColumns(MAX_COLUMN_COUNT),
};
