import type {SqlRow, SqlValue, Unsubscribe} from '@services/types';
import type {ColumnCipher} from './createColumnCipher';

/** What a repository function receives: the database, or an open transaction. */
export interface Executor {
  readonly cipher: ColumnCipher;
  execute<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** Functions that write take this type, so they cannot run outside a transaction. */
export interface Transaction extends Executor {
  readonly isTransaction: true;
}

/** Must use `transaction`: awaiting the database itself here deadlocks. */
export type TransactionCallback<Result> = (
  transaction: Transaction,
) => Promise<Result>;

export interface Database extends Executor {
  createId(): string;
  /** Commits or rolls back, and notifies subscribers after a commit. */
  runTransaction<Result>(
    callback: TransactionCallback<Result>,
  ): Promise<Result>;
  /** Notifies no subscriber. For drafts, timers and consistent multi-table reads. */
  runSilentTransaction<Result>(
    callback: TransactionCallback<Result>,
  ): Promise<Result>;
  /** The number of notifying transactions committed since the database opened. */
  getRevision(): number;
  subscribe(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}
