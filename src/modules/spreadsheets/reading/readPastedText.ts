import type {ReadResult} from '../types';

/** Loads the parser on first use. */
export async function readPastedText(text: string): Promise<ReadResult> {
  const {readSpreadsheetText} = await import('./readSpreadsheet');
  return readSpreadsheetText(text);
}
