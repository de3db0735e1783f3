import {useCallback, useRef} from 'react';
import type {Database} from '@database/types';
import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import {isClientDeleted, listDrafts} from '../repository';
import type {DraftKind, SampleDraft} from '../types';

export interface OpenDraft<Draft> {
  draft: Draft;
  /** A client's unfinished sample, offered when no client was asked for. */
  otherDraft?: Draft;
}

/**
 * Resumes the draft of `sampleId`, of `clientId` or of no client, or creates it.
 * The data is null when the client or the sample has been deleted.
 */
export function useOpenDraft<Draft extends SampleDraft>(
  kind: DraftKind<Draft>,
  {
    clientId = null,
    sampleId,
  }: {clientId?: string | null; sampleId?: string} = {},
): Query<OpenDraft<Draft> | null> {
  // A reload must find the open draft again after its client was changed.
  const openDraftId = useRef<string>(undefined);

  async function loadDraft(
    database: Database,
  ): Promise<OpenDraft<Draft> | null> {
    const drafts = await listDrafts(database, kind);
    if (sampleId) {
      const draft =
        drafts.find(({id}) => id === sampleId) ??
        (await kind.createEditDraft?.(database, sampleId));
      return draft ? {draft} : null;
    }
    if (await isClientDeleted(database, clientId)) {
      return null;
    }
    const newDrafts = drafts.filter(({isEdit}) => !isEdit);
    const draft =
      newDrafts.find(({id}) => id === openDraftId.current) ??
      newDrafts.find(candidate => candidate.clientId === clientId) ??
      kind.createDraft({
        id: database.createId(),
        clientId,
        date: Date.now(),
        isEdit: false,
        changeCount: 0,
      });
    openDraftId.current = draft.id;
    const otherDraft = newDrafts.find(
      candidate => candidate !== draft && candidate.clientId !== null,
    );
    return clientId === null ? {draft, otherDraft} : {draft};
  }

  return useDatabaseQuery(useCallback(loadDraft, [clientId, kind, sampleId]));
}
