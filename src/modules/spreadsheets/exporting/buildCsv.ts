import Papa from 'papaparse';
import type {Executor} from '@database/types';
import {selectClients, type Client} from '@modules/clients';
import {selectGoalById} from '@modules/goals';
import {poolTrialCounts, type SessionRecord} from '@modules/sessions';
import type {RootState} from '@store/types';
import {listRecordsInRange} from '../repository';
import {
  CLIENT_COLUMNS,
  SESSION_COLUMNS,
  TRIAL_COLUMNS,
  type CellValue,
  type Column,
} from './exportColumns';
import type {ExportRequest} from './exportForm';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa's default pattern misses a formula that has a line break. */
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;

function formatLines(rows: CellValue[][]): string {
  return rows.length === 0
    ? ''
    : `${Papa.unparse(rows, {escapeFormulae: FORMULA_START})}\r\n`;
}

/** Returns null when there is no row. Only one batch of rows is in memory at a time. */
async function formatTable<Batch, Row>(
  columns: Column<Row>[],
  batches: Batch[],
  listRows: (batch: Batch) => Row[] | Promise<Row[]>,
): Promise<string | null> {
  const chunks: string[] = [];
  for (const batch of batches) {
    const rows = await listRows(batch);
    chunks.push(
      formatLines(rows.map(row => columns.map(({getValue}) => getValue(row)))),
    );
  }
  const headerLine = formatLines([columns.map(({header}) => header)]);
  return chunks.some(Boolean)
    ? [BYTE_ORDER_MARK, headerLine, ...chunks].join('')
    : null;
}

/** Rows are sorted by client name, then by date. Resolves null when there is none. */
export function buildCsv(
  executor: Executor,
  state: RootState,
  {kind, clientId, range}: ExportRequest,
): Promise<string | null> {
  const allClients = selectClients(state);
  if (kind === 'clients') {
    return formatTable(CLIENT_COLUMNS, allClients, client => [{client}]);
  }
  const clients =
    clientId === null
      ? [...allClients, undefined]
      : allClients.filter(client => client.id === clientId);
  const listRecords = (client: Client | undefined): Promise<SessionRecord[]> =>
    listRecordsInRange(executor, client?.id ?? null, range);
  if (kind === 'sessions') {
    return formatTable(SESSION_COLUMNS, clients, async client =>
      (await listRecords(client)).map(({session, targets}) => ({
        client,
        session,
        counts: targets.length > 0 ? poolTrialCounts(targets) : undefined,
      })),
    );
  }
  return formatTable(TRIAL_COLUMNS, clients, async client =>
    (await listRecords(client)).flatMap(({session, targets}) =>
      targets.map(target => ({
        client,
        session,
        target,
        counts: target,
        goal: selectGoalById(state, target.goalId),
      })),
    ),
  );
}
