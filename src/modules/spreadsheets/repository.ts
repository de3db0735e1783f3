import type {Executor} from '@database/types';
import {groupBy} from '@helpers/collections';
import {
  sessionTable,
  trialTargetTable,
  type SessionRecord,
} from '@modules/sessions';
import type {InstantRange} from './exporting/exportForm';

/**
 * One client's sessions in `range`, oldest first, each with the targets that
 * have trials. A null `clientId` lists the unassigned sessions.
 */
export async function listRecordsInRange(
  executor: Executor,
  clientId: string | null,
  range: InstantRange,
): Promise<SessionRecord[]> {
  const condition = 'clientId IS ? AND date BETWEEN ? AND ?';
  const parameters = [clientId, ...range];
  const sessions = await sessionTable.select(
    executor,
    `WHERE ${condition} ORDER BY date, rowid`,
    parameters,
  );
  const targets = await trialTargetTable.select(
    executor,
    `JOIN sessions ON sessions.id = sessionId
     WHERE ${condition} AND correct + incorrect > 0 ORDER BY sortIndex`,
    parameters,
  );
  const targetsBySessionId = groupBy(targets, target => target.sessionId);
  return sessions.map(session => ({
    session,
    targets: targetsBySessionId.get(session.id) ?? [],
  }));
}
