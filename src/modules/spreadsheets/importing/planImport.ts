import {groupBy, sumBy} from '@helpers/collections';
import {normalizeSearchText} from '@helpers/text';
import {importStrings} from '@locales/spreadsheets';
import {
  addDiagnosis,
  createClient,
  formatClientName,
  type Client,
} from '@modules/clients';
import type {Goal} from '@modules/goals';
import {
  DETAIL_FIELDS,
  type ImportedGoal,
  type ImportedRow,
  type ImportPlan,
  type ImportProblem,
  type PlannedClient,
} from '../types';
import {formatDetail} from './formatDetail';
import {matchClients, type ClientMatch} from './matchClients';
import type {ParsedRows} from './parseRows';

const {problems: messages, fields: fieldLabels} = importStrings;

interface PlanOptions {
  savedClients: Client[];
  goalsByClientId: Map<string, Goal[]>;
  /** Lets the file replace saved values that differ. Blank values are always filled. */
  shouldOverwrite: boolean;
}

interface MergedDetails {
  changes: Partial<Client>;
  conflictCount: number;
  problems: ImportProblem[];
}

function isSameText(first: string, second: string): boolean {
  return (
    first === second ||
    normalizeSearchText(first) === normalizeSearchText(second)
  );
}

/** The first row that gives a field decides the file's value for it. */
function mergeDetails(
  {savedClient, rows}: ClientMatch,
  shouldOverwrite: boolean,
): MergedDetails {
  const merged: MergedDetails = {changes: {}, conflictCount: 0, problems: []};
  for (const field of DETAIL_FIELDS) {
    const [first, ...others] = rows.flatMap(({details, rowNumber}) => {
      const value = details[field];
      return value ? {value, rowNumber} : [];
    });
    if (!first) {
      continue;
    }
    const label = fieldLabels[field];
    const savedValue = savedClient?.[field];
    const isConflict = savedValue && !isSameText(savedValue, first.value);
    merged.conflictCount += isConflict ? 1 : 0;
    if (!savedValue || (isConflict && shouldOverwrite)) {
      merged.changes[field] = first.value;
    } else if (isConflict) {
      merged.problems.push({
        rowNumber: first.rowNumber,
        message: messages.differsFromSaved(
          label,
          formatDetail(field, first.value),
          formatDetail(field, savedValue),
        ),
      });
    }
    for (const {value, rowNumber} of others) {
      if (!isSameText(value, first.value)) {
        const text = formatDetail(field, value);
        const message = messages.differsFromEarlierRow(label, text);
        merged.problems.push({rowNumber, message});
      }
    }
  }
  return merged;
}

/** Returns `savedDiagnoses` itself when the rows add nothing. */
function mergeDiagnoses(
  savedDiagnoses: string[],
  rows: ImportedRow[],
): string[] {
  // A cell is split at semicolons, so a saved diagnosis is compared in parts.
  const savedParts = savedDiagnoses.flatMap(text => text.split(';'));
  return [...new Set(rows.flatMap(row => row.diagnoses))]
    .filter(text => !savedParts.some(part => isSameText(part, text)))
    .reduce(addDiagnosis, savedDiagnoses);
}

function getGoalKey({text}: Pick<Goal, 'text'>): string {
  return normalizeSearchText(text).replace(/\.$/, '');
}

function listNewGoals(savedGoals: Goal[], rows: ImportedRow[]): ImportedGoal[] {
  const goalsByKey = groupBy(
    rows.flatMap(row => row.goals),
    getGoalKey,
  );
  savedGoals.forEach(goal => goalsByKey.delete(getGoalKey(goal)));
  return [...goalsByKey.values()].flatMap(goals => goals.slice(0, 1));
}

/** Clears an inferred label that another goal of the client also has. */
function clearRepeatedLabels(
  savedGoals: Goal[],
  newGoals: ImportedGoal[],
): ImportedGoal[] {
  const goalsByLabel = groupBy(
    [...savedGoals, ...newGoals],
    goal => goal.shortLabel,
  );
  return newGoals.map(goal =>
    goalsByLabel.get(goal.shortLabel)?.length === 1
      ? goal
      : {...goal, shortLabel: ''},
  );
}

function planClient(
  match: ClientMatch,
  {goalsByClientId, shouldOverwrite}: PlanOptions,
): PlannedClient & MergedDetails & {isChanged: boolean} {
  const {name, savedClient, rows} = match;
  const client =
    savedClient ??
    createClient(
      {
        id: `row-${rows[0]?.rowNumber}`,
        firstName: name.firstName,
        lastInitialOrName: name.lastInitialOrName,
      },
      0,
    );
  const details = mergeDetails(match, shouldOverwrite);
  const diagnoses = mergeDiagnoses(client.diagnoses, rows);
  const savedGoals = goalsByClientId.get(client.id) ?? [];
  const goals = clearRepeatedLabels(savedGoals, listNewGoals(savedGoals, rows));
  return {
    ...details,
    client: {...client, ...details.changes, diagnoses},
    savedClient,
    goals,
    isChanged:
      !savedClient ||
      goals.length > 0 ||
      diagnoses !== client.diagnoses ||
      Object.keys(details.changes).length > 0,
  };
}

/** Merges each client's rows with each other and with the saved caseload. Writes nothing. */
export function planImport(
  parsedRows: ParsedRows,
  options: PlanOptions,
): ImportPlan {
  const {matches, problems} = matchClients(
    parsedRows.rows,
    options.savedClients,
  );
  const results = matches.map(match => planClient(match, options));
  const namesByRowNumber = new Map(
    parsedRows.rows.map(row => [row.rowNumber, formatClientName(row)]),
  );
  const clients = results.filter(result => result.isChanged);
  return {
    clients,
    unchangedClientCount: results.length - clients.length,
    conflictCount: sumBy(results, result => result.conflictCount),
    problems: [
      ...parsedRows.problems,
      ...problems,
      ...results.flatMap(result => result.problems),
    ]
      .map(problem => ({
        ...problem,
        clientName: namesByRowNumber.get(problem.rowNumber),
      }))
      .sort((first, second) => first.rowNumber - second.rowNumber),
  };
}
