import type {KeyStore, Services} from '@services/types';
import {createArchiver} from './createArchiver';
import {createDatabaseFile, type StorageOptions} from './createDatabaseFile';
import {createFileSystem} from './createFileSystem';
import {readDiskFile} from './createMemoryDisk';

export const KEY_PATH = '/keystore/database-key';

export type StorageServices = Pick<
  Services,
  'databaseFile' | 'keyStore' | 'getRandomBytes' | 'files' | 'archiver'
>;

function createKeyStore({disk, conditions}: StorageOptions): KeyStore {
  return {
    async readKey() {
      if (conditions.has('keyStoreFails')) {
        throw new Error('The keystore is unavailable');
      }
      return disk.entries.has(KEY_PATH) && !conditions.has('keyLost')
        ? new TextDecoder().decode(readDiskFile(disk, KEY_PATH))
        : null;
    },
    async writeKey(key) {
      conditions.delete('keyLost');
      await disk.write(KEY_PATH, new TextEncoder().encode(key));
    },
  };
}

/** The services that keep their state on `options.disk`. They run in a browser and in Node. */
export function createStorageServices(
  options: StorageOptions,
): StorageServices {
  const files = createFileSystem(options.disk, options.conditions);
  return {
    databaseFile: createDatabaseFile(options),
    keyStore: createKeyStore(options),
    getRandomBytes: byteCount =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
    files,
    archiver: createArchiver(options.disk, files),
  };
}
