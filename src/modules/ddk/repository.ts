import {defineTable} from '@database/defineTable';
import type {Executor} from '@database/types';
import {ddkResultSchema, type DdkResult} from './types';

export const ddkResultTable = defineTable({
  name: 'ddk_results',
  schema: ddkResultSchema,
  plainColumns: ['id', 'clientId', 'date', 'task', 'count', 'seconds'],
});

/** Newest first. */
export function listDdkResults(
  executor: Executor,
  clientId: string,
): Promise<DdkResult[]> {
  return ddkResultTable.select(
    executor,
    'WHERE clientId = ? ORDER BY date DESC',
    [clientId],
  );
}
