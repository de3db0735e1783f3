import type {z} from 'zod';
import type {SqlRow, SqlValue} from '@services/types';
import {splitIntoChunks} from '@helpers/collections';
import type {Executor, Transaction} from './types';

const ROWS_PER_STATEMENT = 200;

export interface Identified {
  id: string;
}

type FieldName<Entity> = keyof Entity & string;

interface TableDefinition<Entity extends Identified> {
  name: string;
  schema: z.ZodType<Entity> & {shape: Record<string, unknown>};
  /** Fields stored as queryable columns. Every other field is encrypted. */
  plainColumns: FieldName<Entity>[];
}

export interface Table<Entity extends Identified> {
  readonly name: string;
  readonly schema: z.ZodType<Entity>;
  /** `clause` follows `FROM <table>`; values go in `parameters`. */
  select(
    executor: Executor,
    clause?: string,
    parameters?: SqlValue[],
  ): Promise<Entity[]>;
  find(executor: Executor, id: string): Promise<Entity | null>;
  /** Inserts each entity, or updates the row that has its `id`. */
  save(transaction: Transaction, entities: Entity[]): Promise<void>;
  /** Merges `changes` into the stored row. Rejects when `id` does not exist. */
  update(
    transaction: Transaction,
    id: string,
    changes: Partial<Entity>,
  ): Promise<Entity>;
  remove(transaction: Transaction, ids: string[]): Promise<void>;
}

/** Returns `?, ?, ?` for a list of three values. */
export function createPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ');
}

/** Maps entities to rows. A field is encrypted unless `plainColumns` lists it. */
export function defineTable<Entity extends Identified>({
  name,
  schema,
  plainColumns,
}: TableDefinition<Entity>): Table<Entity> {
  const encryptedFields = (
    Object.keys(schema.shape) as FieldName<Entity>[]
  ).filter(field => !plainColumns.includes(field));
  const columns: string[] =
    encryptedFields.length > 0
      ? [...plainColumns, 'encryptedData']
      : plainColumns;
  const rowPlaceholders = `(${createPlaceholders(columns)})`;
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);

  function encodeRow(executor: Executor, entity: Entity): SqlValue[] {
    const values = plainColumns.map(column => entity[column] as SqlValue);
    if (encryptedFields.length === 0) {
      return values;
    }
    const entries = encryptedFields.map(field => [field, entity[field]]);
    return [
      ...values,
      executor.cipher.encryptJson(Object.fromEntries(entries)),
    ];
  }

  function decodeRow(
    executor: Executor,
    {encryptedData, ...plainValues}: SqlRow,
  ): Entity {
    const decryptedValues = encryptedData
      ? executor.cipher.decryptJson(encryptedData as Uint8Array)
      : {};
    return Object.assign(plainValues, decryptedValues) as unknown as Entity;
  }

  const table: Table<Entity> = {
    name,
    schema,
    async select(executor, clause = '', parameters = []) {
      const rows = await executor.execute(
        `SELECT ${name}.* FROM ${name} ${clause}`,
        parameters,
      );
      return rows.map(row => decodeRow(executor, row));
    },
    async find(executor, id) {
      const [entity] = await table.select(executor, 'WHERE id = ?', [id]);
      return entity ?? null;
    },
    async save(transaction, entities) {
      for (const chunk of splitIntoChunks(entities, ROWS_PER_STATEMENT)) {
        await transaction.execute(
          `INSERT INTO ${name} (${columns.join(', ')})
           VALUES ${chunk.map(() => rowPlaceholders).join(', ')}
           ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
          chunk.flatMap(entity => encodeRow(transaction, entity)),
        );
      }
    },
    async update(transaction, id, changes) {
      const entity = await table.find(transaction, id);
      if (entity === null) {
        throw new RangeError(`${name} has no row with id ${id}`);
      }
      const updatedEntity = {...entity, ...changes};
      await table.save(transaction, [updatedEntity]);
      return updatedEntity;
    },
    async remove(transaction, ids) {
      for (const chunk of splitIntoChunks(ids, ROWS_PER_STATEMENT)) {
        await transaction.execute(
          `DELETE FROM ${name} WHERE id IN (${createPlaceholders(chunk)})`,
          chunk,
        );
      }
    },
  };
  return table;
}
