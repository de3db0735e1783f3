import {open} from 'react-native-nitro-sqlite';
import initSqlJs from 'sql.js';
import {databaseFile} from '@nativeModules/databaseFile';
import {files} from '@nativeModules/files';
import {DocumentDirectoryPath, mkdir} from './support/fakeReactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeReactNativeFs'),
);
jest.mock('react-native-nitro-sqlite', () => ({open: jest.fn()}));

const dataDirectory = `${DocumentDirectoryPath}/private`;

// Real SQLite behind nitro-sqlite's interface, where a BLOB is an ArrayBuffer.
beforeEach(async () => {
  const database = new (await initSqlJs()).Database();
  async function executeAsync(sql: string, parameters: unknown[] = []) {
    if (parameters.some(ArrayBuffer.isView)) {
      throw new TypeError('nitro-sqlite cannot bind a typed array');
    }
    const [result] = database.exec(
      sql,
      parameters.map(value =>
        value instanceof ArrayBuffer
          ? new Uint8Array(value)
          : (value as string),
      ),
    );
    const rows = result?.values.map(values =>
      Object.fromEntries(
        values.map((value, index) => [
          result.columns[index],
          value instanceof Uint8Array ? value.slice().buffer : value,
        ]),
      ),
    );
    return {rows: {_array: rows ?? []}};
  }
  (open as jest.Mock).mockReturnValue({
    executeAsync,
    close: () => database.close(),
  });
});

it('round-trips every value type', async () => {
  const connection = await databaseFile.open();

  const rows = await connection.execute(
    'SELECT ? AS a, ? AS b, ? AS c, ? AS d',
    [null, 'text', 1.5, new Uint8Array([1, 2])],
  );

  expect(rows).toEqual([
    {a: null, b: 'text', c: 1.5, d: new Uint8Array([1, 2])},
  ]);
});

it('binds only the bytes that a view covers', async () => {
  const connection = await databaseFile.open();
  const view = new Uint8Array([1, 2, 3, 4]).subarray(1, 3);

  expect(await connection.execute('SELECT hex(?) AS hex', [view])).toEqual([
    {hex: '0203'},
  ]);
});

it('opens the database beside the audio, in a directory excluded from iCloud backup', async () => {
  await databaseFile.open();

  expect(open).toHaveBeenLastCalledWith({
    name: 'tallylark.sqlite',
    location: 'private',
  });
  expect(files.audioDirectory).toBe(`${dataDirectory}/audio`);
  expect(mkdir).toHaveBeenLastCalledWith(dataDirectory, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('keeps temporary tables and statement journals in memory', async () => {
  const memoryTempStore = 2;
  const connection = await databaseFile.open();

  expect(await connection.execute('PRAGMA temp_store')).toEqual([
    {temp_store: memoryTempStore},
  ]);
});

it('reports whether the file exists', async () => {
  await files.makeDirectory(dataDirectory);
  expect(await databaseFile.exists()).toBe(false);

  await files.writeText(`${dataDirectory}/tallylark.sqlite`, '');
  expect(await databaseFile.exists()).toBe(true);
});

it('removes the journal with the database', async () => {
  await files.makeDirectory(dataDirectory);
  await files.writeText(`${dataDirectory}/tallylark.sqlite`, '');
  await files.writeText(`${dataDirectory}/tallylark.sqlite-journal`, '');

  await databaseFile.remove();

  expect(await files.listDirectory(dataDirectory)).toEqual([]);
});
