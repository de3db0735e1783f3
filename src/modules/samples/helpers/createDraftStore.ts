import type {Database, TransactionCallback} from '@database/types';
import {removeDraft, writeDraft} from '../repository';
import type {DraftKind, SampleDraft} from '../types';
import {createStateStore, type ReadableStore} from './createStateStore';

export interface DraftStore<Draft> extends ReadableStore<Draft> {
  /** Changes the state at once, then stores it. Never rejects. */
  update(changes: Partial<Draft>): Promise<void>;
  /** Takes over `storedDraft` when another screen has changed it since. */
  synchronize(storedDraft: Draft): void;
  /** Makes the other screens' queries reload the draft. Never rejects. */
  publish(): Promise<void>;
  /** Removes the draft and runs `callback` in one transaction. Later updates are ignored. */
  close(callback?: TransactionCallback<void>): Promise<void>;
}

interface DraftStoreOptions<Draft extends SampleDraft> {
  database: Database;
  kind: DraftKind<Draft>;
  draft: Draft;
  /** Called once for a run of failed writes. */
  onWriteFailure(): void;
}

export function createDraftStore<Draft extends SampleDraft>({
  database,
  kind,
  draft,
  onWriteFailure,
}: DraftStoreOptions<Draft>): DraftStore<Draft> {
  const {getState, setState, subscribe} = createStateStore(draft);
  let publishedChangeCount = draft.changeCount;
  let hasWriteFailed = false;
  let isClosed = false;

  async function storeDraft(
    runTransaction: Database['runTransaction'],
  ): Promise<void> {
    try {
      await runTransaction(transaction =>
        writeDraft(transaction, kind, getState()),
      );
      hasWriteFailed = false;
    } catch {
      if (!hasWriteFailed) {
        onWriteFailure();
      }
      hasWriteFailed = true;
    }
  }

  return {
    getState,
    subscribe,
    async update(changes) {
      if (!isClosed) {
        setState({...changes, changeCount: getState().changeCount + 1});
        await storeDraft(database.runSilentTransaction);
      }
    },
    synchronize(storedDraft) {
      if (storedDraft.changeCount > getState().changeCount) {
        publishedChangeCount = storedDraft.changeCount;
        setState(storedDraft);
      }
    },
    async publish() {
      if (!isClosed && publishedChangeCount !== getState().changeCount) {
        publishedChangeCount = getState().changeCount;
        await storeDraft(database.runTransaction);
      }
    },
    async close(callback) {
      isClosed = true;
      try {
        await database.runTransaction(async transaction => {
          await removeDraft(transaction, kind, draft.id);
          await callback?.(transaction);
        });
      } catch (error) {
        isClosed = false;
        throw error;
      }
    },
  };
}
