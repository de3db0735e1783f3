import {storedValueTable} from '@database/defineStoredValue';
import type {Identified} from '@database/defineTable';
import type {Executor, Transaction} from '@database/types';
import {
  DEFAULT_SETTINGS,
  storedSettings,
  type Settings,
} from '@modules/settings';
import {summarizeRowCounts} from './helpers/recordCounts';
import {BACKUP_TABLES, type BackupTable} from './tables';
import type {RecordCounts} from './types';

const ROWS_PER_PAGE = 500;

/** Every other record belongs to a client; sessions and DDK results may have none. */
export async function hasRecords(executor: Executor): Promise<boolean> {
  const rows = await executor.execute(
    `SELECT 1 FROM clients UNION ALL SELECT 1 FROM sessions
     UNION ALL SELECT 1 FROM ddk_results LIMIT 1`,
  );
  return rows.length > 0;
}

export async function countRows(
  executor: Executor,
  table: BackupTable,
): Promise<number> {
  const [row] = await executor.execute<{rowCount: number}>(
    `SELECT COUNT(*) AS rowCount FROM ${table.name}`,
  );
  return row?.rowCount ?? 0;
}

export async function countRowsByTable(
  executor: Executor,
): Promise<Map<string, number>> {
  const rowCounts = new Map<string, number>();
  for (const table of BACKUP_TABLES) {
    rowCounts.set(table.name, await countRows(executor, table));
  }
  return rowCounts;
}

export async function listAudioUris(executor: Executor): Promise<string[]> {
  const rows = await executor.execute<{audioUri: string}>(
    'SELECT audioUri FROM fluency_samples WHERE audioUri IS NOT NULL',
  );
  return rows.map(row => row.audioUri);
}

export async function countRecords(executor: Executor): Promise<RecordCounts> {
  const rowCounts = await countRowsByTable(executor);
  const audioUris = await listAudioUris(executor);
  return summarizeRowCounts(
    tableName => rowCounts.get(tableName) ?? 0,
    audioUris.length,
  );
}

/** Pages follow `rowid`, which breaks ties between sessions with the same date. */
export function selectPage(
  executor: Executor,
  table: BackupTable,
  previousId?: string,
): Promise<Identified[]> {
  const order = `ORDER BY rowid LIMIT ${ROWS_PER_PAGE}`;
  return previousId === undefined
    ? table.select(executor, order)
    : table.select(
        executor,
        `WHERE rowid > (SELECT rowid FROM ${table.name} WHERE id = ?) ${order}`,
        [previousId],
      );
}

/**
 * Deletes every record and stored value, then writes `settings` over the
 * defaults. The app lock belongs to the phone and keeps its state.
 */
export async function clearDatabase(
  transaction: Transaction,
  settings: Partial<Settings> = {},
): Promise<void> {
  const {lockEnabled} = await storedSettings.read(transaction);
  for (const table of [...BACKUP_TABLES, storedValueTable].reverse()) {
    await transaction.execute(`DELETE FROM ${table.name}`);
  }
  await storedSettings.write(transaction, {
    ...DEFAULT_SETTINGS,
    ...settings,
    lockEnabled,
  });
}
