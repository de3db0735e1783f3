import {open, type SQLiteValue} from 'react-native-nitro-sqlite';
import type {DatabaseFile, SqlRow, SqlValue} from '@services/types';
import {files} from './files';
import {DATA_DIRECTORY, DATA_DIRECTORY_NAME} from './paths';

const DATABASE_NAME = 'tallylark.sqlite';
const DATABASE_PATH = `${DATA_DIRECTORY}/${DATABASE_NAME}`;

// nitro-sqlite binds a whole number as INTEGER, as STRICT tables and LIMIT need.
function toNativeValue(value: SqlValue): SQLiteValue {
  // A view can cover only part of its buffer, so its bytes are copied.
  return value instanceof Uint8Array ? new Uint8Array(value).buffer : value;
}

function toSqlRow(nativeRow: Record<string, SQLiteValue>): SqlRow {
  const row: SqlRow = {};
  for (const [columnName, value] of Object.entries(nativeRow)) {
    // SQLite has no boolean type, so a result never holds one.
    row[columnName] =
      value instanceof ArrayBuffer
        ? new Uint8Array(value)
        : (value as SqlValue);
  }
  return row;
}

export const databaseFile: DatabaseFile = {
  exists: () => files.exists(DATABASE_PATH),
  async open() {
    // Renews the directory's exclusion from iCloud backup at every launch.
    await files.makeDirectory(DATA_DIRECTORY);
    const connection = open({
      name: DATABASE_NAME,
      location: DATA_DIRECTORY_NAME,
    });
    // Android 12 and older give SQLite no temporary directory, so a large sort
    // or cascading delete would fail with SQLITE_IOERR_GETTEMPPATH.
    await connection.executeAsync('PRAGMA temp_store = MEMORY');
    return {
      async execute(sql, parameters = []) {
        const {rows} = await connection.executeAsync<
          Record<string, SQLiteValue>
        >(sql, parameters.map(toNativeValue));
        return rows._array.map(toSqlRow);
      },
      close: async () => connection.close(),
    };
  },
  // nitro-sqlite's own delete() leaves the journal behind.
  async remove() {
    await files.remove(DATABASE_PATH);
    await files.remove(`${DATABASE_PATH}-journal`);
  },
};
