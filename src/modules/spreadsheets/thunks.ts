import {toCalendarDate} from '@helpers/calendarDate';
import {clientsSaved, clientTable, type Client} from '@modules/clients';
import {
  createGoal,
  goalsSaved,
  goalTable,
  selectClientGoals,
  type Goal,
} from '@modules/goals';
import type {AppThunk} from '@store/types';
import type {ExportRequest} from './exporting/exportForm';
import {MAX_FILE_BYTE_COUNT, TOO_LARGE} from './reading/limits';
import type {PlannedClient, ReadResult} from './types';

/** Resolves null when the clinician cancels. The picked copy is always deleted. */
export function pickSpreadsheet(): AppThunk<
  Promise<{name: string; result: ReadResult} | null>
> {
  return async (_dispatch, _getState, {services}) => {
    const document = await services.documentPicker.pick('spreadsheet');
    if (document === null) {
      return null;
    }
    const {name, path, byteCount} = document;
    try {
      if (byteCount > MAX_FILE_BYTE_COUNT) {
        return {name, result: TOO_LARGE};
      }
      const {readSpreadsheetBytes} = await import('./reading/readSpreadsheet');
      const bytes = await services.files.readBytes(path);
      return {name, result: await readSpreadsheetBytes(bytes)};
    } finally {
      await document.dispose();
    }
  };
}

/** Writes every client and goal in one transaction. Each goal must have a domain. */
export function importClients(plannedClients: PlannedClient[]): AppThunk {
  return async (dispatch, getState, {database}) => {
    const now = Date.now();
    const clients: Client[] = [];
    const goals: Goal[] = [];
    for (const planned of plannedClients) {
      const client = planned.savedClient
        ? {...planned.client, updatedAt: now}
        : {
            ...planned.client,
            id: database.createId(),
            createdAt: now,
            updatedAt: now,
          };
      clients.push(client);
      const lastSortIndex =
        selectClientGoals(getState(), client.id).at(-1)?.sortIndex ?? -1;
      planned.goals.forEach(({domain, ...fields}, index) => {
        if (domain === null) {
          throw new RangeError(
            `domain is null for goal index ${index} of ${planned.client.id}`,
          );
        }
        goals.push(
          createGoal(
            {
              id: database.createId(),
              clientId: client.id,
              sortIndex: lastSortIndex + 1 + index,
              domain,
              text: fields.text,
              shortLabel: fields.shortLabel,
              baselinePct: fields.baselinePct,
              baselineDescription: fields.baselineDescription,
              targetPct: fields.targetPct,
            },
            now,
          ),
        );
      });
    }
    await database.runTransaction(async transaction => {
      await clientTable.save(transaction, clients);
      await goalTable.save(transaction, goals);
    });
    dispatch(clientsSaved(clients));
    dispatch(goalsSaved(goals));
  };
}

/**
 * Resolves false when there is no row to export. The file stays until the next
 * launch, because Android resolves before the receiving app has read it.
 */
export function shareExport(
  request: ExportRequest,
): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, {database, services: {files, share}}) => {
    const {buildCsv} = await import('./exporting/buildCsv');
    const csv = await buildCsv(database, getState(), request);
    if (csv === null) {
      return false;
    }
    // One directory per export, so that a later export cannot replace a file in use.
    const directory = `${files.temporaryDirectory}/${database.createId()}`;
    const path = `${directory}/tallylark-${request.kind}-${toCalendarDate(Date.now())}.csv`;
    await files.makeDirectory(directory);
    await files.writeText(path, csv);
    await share.shareFile(path, 'text/csv');
    return true;
  };
}
