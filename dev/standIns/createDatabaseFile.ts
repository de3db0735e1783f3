import type {Database as SqlJsDatabase, SqlJsStatic} from 'sql.js';
import type {
  DatabaseFile,
  SqliteConnection,
  SqlRow,
  SqlValue,
} from '@services/types';
import type {Conditions} from '../previewConditions';
import {readDiskFile, type Disk} from './createMemoryDisk';

export const DATABASE_PATH = '/data/tallylark.sqlite';

export interface StorageOptions {
  sqlJs: SqlJsStatic;
  disk: Disk;
  conditions: Conditions;
  /** When false, commits stay in memory. */
  isPersistent?: boolean;
}

function isSqlValue(value: unknown): boolean {
  return (
    value === null ||
    typeof value === 'string' ||
    Number.isFinite(value) ||
    ArrayBuffer.isView(value)
  );
}

function runStatement(
  database: SqlJsDatabase,
  sql: string,
  parameters: SqlValue[],
): SqlRow[] {
  if (!parameters.every(isSqlValue)) {
    throw new TypeError(
      `parameters must be null, text, finite numbers or bytes: ${sql}`,
    );
  }
  const statement = database.prepare(sql);
  try {
    // nitro-sqlite would silently skip every statement after the first.
    if (statement.getSQL().trim() !== sql.trim()) {
      throw new Error(`sql must hold exactly one statement: ${sql}`);
    }
    statement.bind(parameters);
    const columnNames = statement.getColumnNames();
    const rows: SqlRow[] = [];
    while (statement.step()) {
      const row: SqlRow = {};
      statement.get().forEach((value, index) => {
        row[columnNames[index]!] = value;
      });
      rows.push(row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

function openConnection({
  sqlJs,
  disk,
  conditions,
  isPersistent = true,
}: StorageOptions): SqliteConnection {
  // sql.js writes into the buffer that it is given.
  const bytes = disk.entries.has(DATABASE_PATH)
    ? readDiskFile(disk, DATABASE_PATH).slice()
    : undefined;
  const database = new sqlJs.Database(bytes);
  const pragmas: string[] = [];

  async function saveToDisk(): Promise<void> {
    const exportedBytes = database.export();
    // export() reopens the connection, which resets its pragmas.
    pragmas.forEach(pragma => database.run(pragma));
    await disk.write(DATABASE_PATH, exportedBytes);
  }

  return {
    async execute(sql, parameters = []) {
      if (
        conditions.has('writesFail') &&
        /^\s*(INSERT|UPDATE|DELETE|CREATE)/.test(sql)
      ) {
        throw new Error('database or disk is full');
      }
      if (conditions.has('readsFail') && /^\s*(SELECT|WITH)/.test(sql)) {
        throw new Error('disk I/O error');
      }
      const rows = runStatement(database, sql, parameters);
      if (/^PRAGMA (?!user_version)\w+ =/.test(sql)) {
        pragmas.push(sql);
      }
      if (isPersistent && (sql === 'COMMIT' || sql === 'VACUUM')) {
        await saveToDisk();
      }
      return rows;
    },
    close: async () => database.close(),
  };
}

/** Real SQLite, held to the rules of nitro-sqlite. */
export function createDatabaseFile(options: StorageOptions): DatabaseFile {
  return {
    exists: async () => options.disk.entries.has(DATABASE_PATH),
    open: async () => openConnection(options),
    remove: () => options.disk.remove(DATABASE_PATH),
  };
}
