import {bytesToHex, hexToBytes} from '@noble/ciphers/utils.js';
import type {KeyStore, Services} from '@services/types';
import {applyMigrations} from './applyMigrations';
import {createColumnCipher} from './createColumnCipher';
import {createDatabase} from './createDatabase';
import {MIGRATIONS} from './migrations';
import type {Database} from './types';

const KEY_BYTE_COUNT = 32;
const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
];

export type OpenFailure = 'keyStoreFailed' | 'keyLost' | 'newerVersion';
export type OpenResult =
  {status: 'open'; database: Database} | {status: OpenFailure};

type DatabaseServices = Pick<
  Services,
  'databaseFile' | 'keyStore' | 'getRandomBytes'
>;

async function createKey(
  keyStore: KeyStore,
  bytes: Uint8Array,
): Promise<string> {
  const key = bytesToHex(bytes);
  await keyStore.writeKey(key);
  if ((await keyStore.readKey()) !== key) {
    throw new Error('keyStore.readKey() did not return the key just written');
  }
  return key;
}

async function isKeyValid(database: Database): Promise<boolean> {
  const [row] = await database.execute<{encryptedData: Uint8Array}>(
    'SELECT encryptedData FROM key_check',
  );
  try {
    return (
      row !== undefined &&
      database.cipher.decryptJson(row.encryptedData) === true
    );
  } catch {
    // An authentication failure is how the cipher reports a wrong key.
    return false;
  }
}

async function prepareDatabase(database: Database): Promise<OpenResult> {
  for (const pragma of CONNECTION_PRAGMAS) {
    await database.execute(pragma);
  }
  const [row] = await database.execute<{user_version: number}>(
    'PRAGMA user_version',
  );
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    return {status: 'newerVersion'};
  }
  if (schemaVersion > 0 && !(await isKeyValid(database))) {
    return {status: 'keyLost'};
  }
  await applyMigrations(database, MIGRATIONS, schemaVersion);
  return {status: 'open', database};
}

/** Opens and migrates the database. Never creates a key while a database exists. */
export async function openDatabase({
  databaseFile,
  keyStore,
  getRandomBytes,
}: DatabaseServices): Promise<OpenResult> {
  const hasDatabase = await databaseFile.exists();
  let key: string | null;
  try {
    key = await keyStore.readKey();
    if (key === null && !hasDatabase) {
      key = await createKey(keyStore, getRandomBytes(KEY_BYTE_COUNT));
    }
  } catch {
    return {status: 'keyStoreFailed'};
  }
  if (key === null) {
    return {status: 'keyLost'};
  }

  const cipher = createColumnCipher(hexToBytes(key), getRandomBytes);
  const database = createDatabase(
    await databaseFile.open(),
    cipher,
    getRandomBytes,
  );
  let result: OpenResult | undefined;
  try {
    result = await prepareDatabase(database);
    return result;
  } finally {
    if (result?.status !== 'open') {
      await database.close();
    }
  }
}
