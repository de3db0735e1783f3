import {storedValueTable} from '@database/defineStoredValue';
import type {Executor, Transaction} from '@database/types';
import type {DraftKind, SampleDraft} from './types';

// Each draft is one stored value, with the id `sampleDraft:<kind>:<draft id>`.
const ID_PREFIX = 'sampleDraft';

type KindName = Pick<DraftKind<SampleDraft>, 'name'>;

function getStoredValueId({name}: KindName, draftId: string): string {
  return `${ID_PREFIX}:${name}:${draftId}`;
}

/** Newest first. */
export async function listDrafts<Draft extends SampleDraft>(
  executor: Executor,
  kind: DraftKind<Draft>,
): Promise<Draft[]> {
  const rows = await storedValueTable.select(executor, 'WHERE id LIKE ?', [
    getStoredValueId(kind, '%'),
  ]);
  return rows
    .map(row => row.value as Draft)
    .sort((first, second) => second.date - first.date);
}

export function removeDraft(
  transaction: Transaction,
  kind: KindName,
  draftId: string,
): Promise<void> {
  return storedValueTable.remove(transaction, [
    getStoredValueId(kind, draftId),
  ]);
}

export function writeDraft<Draft extends SampleDraft>(
  transaction: Transaction,
  kind: DraftKind<Draft>,
  draft: Draft,
): Promise<void> {
  return kind.isEmpty(draft)
    ? removeDraft(transaction, kind, draft.id)
    : storedValueTable.save(transaction, [
        {id: getStoredValueId(kind, draft.id), value: draft},
      ]);
}

/** True when `clientId` is set and names no client. */
export async function isClientDeleted(
  executor: Executor,
  clientId: string | null,
): Promise<boolean> {
  if (clientId === null) {
    return false;
  }
  const rows = await executor.execute('SELECT id FROM clients WHERE id = ?', [
    clientId,
  ]);
  return rows.length === 0;
}

/** Removes the drafts of deleted clients, which no foreign key covers. */
export async function removeOrphanedDrafts(
  transaction: Transaction,
): Promise<void> {
  const rows = await storedValueTable.select(transaction, 'WHERE id LIKE ?', [
    `${ID_PREFIX}:%`,
  ]);
  for (const {id, value} of rows) {
    if (await isClientDeleted(transaction, (value as SampleDraft).clientId)) {
      await storedValueTable.remove(transaction, [id]);
    }
  }
}
