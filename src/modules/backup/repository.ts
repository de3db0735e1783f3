import type {Executor} from '@database/types';

/** Every other record belongs to a client; sessions and DDK results may have none. */
export async function hasRecords(executor: Executor): Promise<boolean> {
  const rows = await executor.execute(
    `SELECT 1 FROM clients UNION ALL SELECT 1 FROM sessions
     UNION ALL SELECT 1 FROM ddk_results LIMIT 1`,
  );
  return rows.length > 0;
}
