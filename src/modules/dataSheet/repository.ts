import {defineTable, type Identified, type Table} from '@database/defineTable';
import type {Executor, Transaction} from '@database/types';
import {
  memberSchema,
  responseSchema,
  sheetSchema,
  targetSchema,
  type SessionDraft,
} from './types';

export const draftSheetTable = defineTable({
  name: 'draft_sheets',
  schema: sheetSchema,
  plainColumns: ['id'],
});

export const draftMemberTable = defineTable({
  name: 'draft_members',
  schema: memberSchema,
  plainColumns: ['id', 'sheetId', 'clientId', 'sortIndex'],
});

export const draftTargetTable = defineTable({
  name: 'draft_targets',
  schema: targetSchema,
  plainColumns: ['id', 'memberId', 'goalId', 'sortIndex'],
});

export const draftResponseTable = defineTable({
  name: 'draft_responses',
  schema: responseSchema,
  plainColumns: [
    'id',
    'targetId',
    'result',
    'cueLevel',
    'inputMethod',
    'sortIndex',
  ],
});

export async function readDraft(executor: Executor): Promise<SessionDraft> {
  const [sheet = null] = await draftSheetTable.select(executor);
  return {
    sheet,
    members: await draftMemberTable.select(executor, 'ORDER BY sortIndex'),
    targets: await draftTargetTable.select(executor, 'ORDER BY sortIndex'),
    responses: await draftResponseTable.select(executor, 'ORDER BY sortIndex'),
  };
}

/** Entities are immutable, so an unchanged one keeps its identity. */
async function writeTableChanges<Entity extends Identified>(
  transaction: Transaction,
  table: Table<Entity>,
  savedEntities: Entity[],
  entities: Entity[],
): Promise<void> {
  if (entities === savedEntities) {
    return;
  }
  const unchangedEntities = new Set(savedEntities);
  const remainingIds = new Set(entities.map(entity => entity.id));
  await table.remove(
    transaction,
    savedEntities.map(entity => entity.id).filter(id => !remainingIds.has(id)),
  );
  await table.save(
    transaction,
    entities.filter(entity => !unchangedEntities.has(entity)),
  );
}

/** Writes the rows in which `draft` differs from `savedDraft`; for a tally, one insert. */
export async function writeDraftChanges(
  transaction: Transaction,
  savedDraft: SessionDraft,
  draft: SessionDraft,
): Promise<void> {
  const listSheets = ({sheet}: SessionDraft) => (sheet ? [sheet] : []);
  await writeTableChanges(
    transaction,
    draftSheetTable,
    listSheets(savedDraft),
    listSheets(draft),
  );
  await writeTableChanges(
    transaction,
    draftMemberTable,
    savedDraft.members,
    draft.members,
  );
  await writeTableChanges(
    transaction,
    draftTargetTable,
    savedDraft.targets,
    draft.targets,
  );
  await writeTableChanges(
    transaction,
    draftResponseTable,
    savedDraft.responses,
    draft.responses,
  );
}

export async function deleteDraft(transaction: Transaction): Promise<void> {
  await transaction.execute('DELETE FROM draft_sheets');
}
