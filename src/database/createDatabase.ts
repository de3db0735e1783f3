import {bytesToHex} from '@noble/ciphers/utils.js';
import {createTaskQueue} from '@helpers/createTaskQueue';
import type {Services, SqliteConnection, SqlValue} from '@services/types';
import type {ColumnCipher} from './createColumnCipher';
import type {Database, Transaction, TransactionCallback} from './types';

const ID_BYTE_COUNT = 12;

/**
 * Serialises every statement and transaction on `connection`. Transactions are
 * managed here because nitro-sqlite does not roll back after a failed COMMIT.
 */
export function createDatabase(
  connection: SqliteConnection,
  cipher: ColumnCipher,
  getRandomBytes: Services['getRandomBytes'],
): Database {
  const enqueueTask = createTaskQueue();
  const listeners = new Set<() => void>();
  let revision = 0;

  const transaction: Transaction = {
    cipher,
    isTransaction: true,
    execute: <Row>(sql: string, parameters?: SqlValue[]) =>
      connection.execute(sql, parameters) as Promise<Row[]>,
  };

  function runSilentTransaction<Result>(
    callback: TransactionCallback<Result>,
  ): Promise<Result> {
    return enqueueTask(async () => {
      try {
        await connection.execute('BEGIN');
        const result = await callback(transaction);
        await connection.execute('COMMIT');
        return result;
      } catch (error) {
        // ROLLBACK rejects when SQLite has already rolled back, as it does on a
        // full disk. The original error is the one to report.
        await Promise.allSettled([connection.execute('ROLLBACK')]);
        throw error;
      }
    });
  }

  return {
    cipher,
    createId: () => bytesToHex(getRandomBytes(ID_BYTE_COUNT)),
    execute: <Row>(sql: string, parameters?: SqlValue[]) =>
      enqueueTask(() => transaction.execute<Row>(sql, parameters)),
    runSilentTransaction,
    async runTransaction(callback) {
      const result = await runSilentTransaction(callback);
      revision += 1;
      listeners.forEach(listener => listener());
      return result;
    },
    getRevision: () => revision,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueTask(() => connection.close()),
  };
}
