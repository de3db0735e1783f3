import {z} from 'zod';
import {defineTable} from './defineTable';
import type {Executor, Transaction} from './types';

export const storedValueTable = defineTable({
  name: 'stored_values',
  schema: z.object({id: z.string(), value: z.unknown()}),
  plainColumns: ['id'],
});

export interface StoredValue<Value> {
  /** Resolves the default value when nothing is stored. */
  read(executor: Executor): Promise<Value>;
  write(transaction: Transaction, value: Value): Promise<void>;
  remove(transaction: Transaction): Promise<void>;
}

/** A single encrypted JSON value, such as the settings or a timer. */
export function defineStoredValue<Value>(
  id: string,
  defaultValue: Value,
): StoredValue<Value> {
  return {
    async read(executor) {
      const row = await storedValueTable.find(executor, id);
      return row ? (row.value as Value) : defaultValue;
    },
    write: (transaction, value) =>
      storedValueTable.save(transaction, [{id, value}]),
    remove: transaction => storedValueTable.remove(transaction, [id]),
  };
}
