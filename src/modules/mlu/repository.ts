import {defineTable} from '@database/defineTable';
import type {Executor} from '@database/types';
import {mluSampleSchema, type MluSample} from './types';

export const mluSampleTable = defineTable({
  name: 'mlu_samples',
  schema: mluSampleSchema,
  plainColumns: ['id', 'clientId', 'date'],
});

/** Oldest first. */
export function listMluSamples(
  executor: Executor,
  clientId: string,
): Promise<MluSample[]> {
  return mluSampleTable.select(executor, 'WHERE clientId = ? ORDER BY date', [
    clientId,
  ]);
}
