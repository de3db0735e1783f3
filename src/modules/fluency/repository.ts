import {defineTable} from '@database/defineTable';
import type {Executor} from '@database/types';
import {fluencySampleSchema, type FluencySample} from './types';

export const fluencySampleTable = defineTable({
  name: 'fluency_samples',
  schema: fluencySampleSchema,
  plainColumns: ['id', 'clientId', 'date', 'wordCount', 'audioUri'],
});

/** Oldest first. */
export function listFluencySamples(
  executor: Executor,
  clientId: string,
): Promise<FluencySample[]> {
  return fluencySampleTable.select(
    executor,
    'WHERE clientId = ? ORDER BY date',
    [clientId],
  );
}

export async function listSampleAudioNames(
  executor: Executor,
): Promise<string[]> {
  const rows = await executor.execute<{audioUri: string}>(
    'SELECT audioUri FROM fluency_samples WHERE audioUri IS NOT NULL',
  );
  return rows.map(row => row.audioUri);
}
