import type {ImportedName} from '../types';

const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

/** Reads "Last, First" and "First Last". Without a comma, the first word is the first name. */
export function splitFullName(fullName: string): ImportedName {
  const parts = fullName
    .split(',')
    .map(part => part.trim())
    .filter(Boolean);
  const suffixes = parts.filter(
    (part, index) => index > 0 && SUFFIX.test(part),
  );
  const [firstPart = '', ...otherParts] = parts.filter(
    part => !suffixes.includes(part),
  );
  if (otherParts.length > 0) {
    return {
      firstName: otherParts.join(' '),
      lastInitialOrName: [firstPart, ...suffixes].join(' '),
    };
  }
  const [firstName = '', ...lastWords] = firstPart.split(' ');
  return {firstName, lastInitialOrName: [...lastWords, ...suffixes].join(' ')};
}

const REPORT_LINE =
  /:|^#|^((grand |sub)?totals?|count|generated|printed|exported|report|end of|page \d+|\d+ (rows?|records?|students?|clients?))\b/i;
const LETTER = /[a-z\u00c0-\u1fff\u2e80-\ud7ff]/i;

/** False for a number or a date, and for a report's total or footer line. */
export function isPlausibleName(name: string): boolean {
  return LETTER.test(name) && !REPORT_LINE.test(name);
}
