import {groupBy} from '@helpers/collections';
import {normalizeSearchText} from '@helpers/text';
import {importStrings} from '@locales/spreadsheets';
import {formatClientName, type Client} from '@modules/clients';
import type {ImportedName, ImportedRow, ImportProblem} from '../types';

const {problems: messages} = importStrings;

/** One person, and the rows that describe them. */
export interface ClientMatch {
  name: ImportedName;
  dob: Client['dob'];
  savedClient?: Client;
  rows: ImportedRow[];
}

function getNameKey(name: ImportedName): string {
  return normalizeSearchText(formatClientName(name).replace(/[.,-]/g, ' '));
}

/**
 * The people whom `row` may describe: those with its name and date of birth,
 * or else with its first name, last initial and date of birth, or else with its
 * name where either side has no date of birth.
 */
function findMatches(
  row: ImportedRow,
  matchesByName: Map<string, ClientMatch[]>,
): ClientMatch[] {
  const dob = row.details.dob ?? null;
  const namesakes = matchesByName.get(getNameKey(row)) ?? [];
  const initialKey = getNameKey({
    firstName: row.firstName,
    lastInitialOrName: row.lastInitialOrName.slice(0, 1),
  });
  const matchLists = [
    namesakes.filter(match => match.dob === dob),
    (matchesByName.get(initialKey) ?? []).filter(
      match => match.savedClient && dob !== null && match.dob === dob,
    ),
    namesakes.filter(match => match.dob === null || dob === null),
  ];
  return matchLists.find(matches => matches.length > 0) ?? [];
}

/** Groups `rows` by person, in file order, and pairs each with their saved client. */
export function matchClients(
  rows: ImportedRow[],
  savedClients: Client[],
): {matches: ClientMatch[]; problems: ImportProblem[]} {
  const problems: ImportProblem[] = [];
  const matchByRow = new Map<ImportedRow, ClientMatch>();
  const matchesByName = groupBy(
    savedClients.map((client): ClientMatch => ({
      name: client,
      dob: client.dob,
      savedClient: client,
      rows: [],
    })),
    match => getNameKey(match.name),
  );

  function addMatch(row: ImportedRow): ClientMatch {
    const match: ClientMatch = {name: row, dob: null, rows: []};
    const nameKey = getNameKey(row);
    const namesakes = matchesByName.get(nameKey) ?? [];
    if (namesakes.length > 0) {
      const message = messages.sameName(formatClientName(row));
      problems.push({rowNumber: row.rowNumber, message});
    }
    matchesByName.set(nameKey, [...namesakes, match]);
    return match;
  }

  // Rows with a date of birth go first, so that row order cannot change who matches.
  for (const row of [
    ...rows.filter(({details}) => details.dob),
    ...rows.filter(({details}) => !details.dob),
  ]) {
    const matches = findMatches(row, matchesByName);
    if (matches.length > 1) {
      const message = messages.ambiguousClient(formatClientName(row));
      problems.push({rowNumber: row.rowNumber, message});
    } else {
      const match = matches[0] ?? addMatch(row);
      match.dob ??= row.details.dob ?? null;
      matchByRow.set(row, match);
    }
  }

  const orderedMatches = new Set<ClientMatch>();
  for (const row of rows) {
    const match = matchByRow.get(row);
    if (match) {
      match.rows.push(row);
      orderedMatches.add(match);
    }
  }
  return {matches: [...orderedMatches], problems};
}
