import {listDrafts, removeOrphanedDrafts} from '@modules/samples';
import type {AppThunk} from '@store/types';
import {
  createFluencySample,
  FLUENCY_DRAFT_KIND,
  type FluencyDraftStore,
} from './helpers/fluencyDraft';
import {getAudioPath} from './helpers/getAudioPath';
import {calculateFluencyMetrics} from './helpers/metrics';
import {fluencySampleTable, listSampleAudioNames} from './repository';
import type {FluencyMetrics, FluencySample} from './types';

/** Deletes the drafts of deleted clients, then every audio file that no sample or draft refers to. */
export function deleteOrphanedAudio(): AppThunk {
  return async (_dispatch, _getState, {database, services: {files}}) => {
    // A draft names its file before the recorder creates it, so listing first spares a new recording.
    const fileNames = await files.listDirectory(files.audioDirectory);
    const referencedNames = await database.runSilentTransaction(
      async transaction => {
        await removeOrphanedDrafts(transaction);
        const drafts = await listDrafts(transaction, FLUENCY_DRAFT_KIND);
        return new Set([
          ...(await listSampleAudioNames(transaction)),
          ...drafts.map(draft => draft.recording?.fileName),
        ]);
      },
    );
    for (const fileName of fileNames) {
      if (!referencedNames.has(fileName)) {
        await files.remove(getAudioPath(files, fileName));
      }
    }
  };
}

/** Follows a committed change, so a failure is not reported: the next launch deletes the file. */
function deleteReleasedAudio(): AppThunk {
  return async dispatch => {
    await Promise.allSettled([dispatch(deleteOrphanedAudio())]);
  };
}

export function saveFluencyDraft(
  store: FluencyDraftStore,
  clientId: string,
): Promise<void> {
  const sample = createFluencySample(store.getState(), clientId);
  return store.close(transaction =>
    fluencySampleTable.save(transaction, [sample]),
  );
}

export function discardFluencyDraft(store: FluencyDraftStore): AppThunk {
  return async dispatch => {
    await store.close();
    await dispatch(deleteReleasedAudio());
  };
}

/** Recalculates the metrics from the sample's counts and word count. */
export function updateFluencySample(
  sample: Omit<FluencySample, keyof FluencyMetrics>,
): AppThunk {
  return async (_dispatch, _getState, {database}) => {
    await database.runTransaction(transaction =>
      fluencySampleTable.update(transaction, sample.id, {
        ...sample,
        ...calculateFluencyMetrics(sample.counts, sample.wordCount),
      }),
    );
  };
}

/** `onDeleted` runs at the commit, before the slower deletion of the file. */
export function deleteFluencySample(
  sampleId: string,
  onDeleted: () => void,
): AppThunk {
  return async (dispatch, _getState, {database}) => {
    await database.runTransaction(transaction =>
      fluencySampleTable.remove(transaction, [sampleId]),
    );
    onDeleted();
    await dispatch(deleteReleasedAudio());
  };
}

export function deleteSampleRecording(sampleId: string): AppThunk {
  return async (dispatch, _getState, {database}) => {
    await database.runTransaction(transaction =>
      fluencySampleTable.update(transaction, sampleId, {
        audioUri: null,
        audioDurationMs: undefined,
      }),
    );
    await dispatch(deleteReleasedAudio());
  };
}
