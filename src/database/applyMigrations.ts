import type {Database, TransactionCallback} from './types';

export type Migration = TransactionCallback<void>;

/** `migrations[n]` upgrades schema version n to n + 1, in one transaction. */
export async function applyMigrations(
  database: Database,
  migrations: Migration[],
  schemaVersion: number,
): Promise<void> {
  for (const [index, migrate] of migrations.entries()) {
    if (index >= schemaVersion) {
      await database.runSilentTransaction(async transaction => {
        await migrate(transaction);
        await transaction.execute(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
}
