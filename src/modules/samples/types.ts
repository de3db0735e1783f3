import type {Executor} from '@database/types';

/** A sample that has not been saved, or the unsaved edits of one that has. */
export interface SampleDraft {
  /** Also the id of the sample that the draft is saved as. */
  id: string;
  clientId: string | null;
  date: number;
  /** True when a sample with this id is already saved. */
  isEdit: boolean;
  /** Orders two copies of the same draft. */
  changeCount: number;
}

export interface DraftKind<Draft extends SampleDraft> {
  name: string;
  createDraft(fields: SampleDraft): Draft;
  /** An empty draft is not stored. */
  isEmpty(draft: Draft): boolean;
  /** Resolves null when the sample does not exist. */
  createEditDraft?(executor: Executor, sampleId: string): Promise<Draft | null>;
}
