import {useEffect, useState} from 'react';
import {useDatabase} from '@database/DatabaseContext';
import {useScreenAwake} from '@hooks/useScreenAwake';
import {useDraftStore} from '@modules/samples';
import {useServices} from '@services/ServicesContext';
import {
  createRecordingController,
  type RecordingController,
} from '../helpers/createRecordingController';
import {
  createTranscriptionController,
  type TranscriptionController,
} from '../helpers/createTranscriptionController';
import {
  FLUENCY_DRAFT_KIND,
  type FluencyDraftStore,
} from '../helpers/fluencyDraft';
import type {FluencyDraft} from '../types';
import {useIsScreenActive} from './useIsScreenActive';

export interface FluencyCounter {
  draftStore: FluencyDraftStore;
  recording: RecordingController;
  transcription: TranscriptionController;
  /** Finalises the recording and cancels its transcription, before a save or a discard. */
  stopAudio(): Promise<void>;
}

/** Returns the same stores on every render. The caller must be keyed by `draft.id`. */
export function useFluencyCounter(draft: FluencyDraft): FluencyCounter {
  const services = useServices();
  const {createId} = useDatabase();
  const draftStore = useDraftStore(FLUENCY_DRAFT_KIND, draft);
  const [counter] = useState((): FluencyCounter => {
    const transcription = createTranscriptionController(
      services.transcriber,
      draftStore,
    );
    const recording = createRecordingController({
      services,
      draftStore,
      createId,
      onRecorded: transcription.start,
    });
    async function stopAudio(): Promise<void> {
      await recording.stop();
      transcription.reset();
    }
    return {draftStore, recording, transcription, stopAudio};
  });
  const isScreenActive = useIsScreenActive();

  // A fluent passage has no taps, and the screen locking would end the recording.
  useScreenAwake(isScreenActive);

  useEffect(() => {
    counter.recording.deleteUnfinalizedRecording();
    // Leaving the screen cancels the transcription, so a resumed draft can lack its word count.
    const {recording, wordCountText, transcript} =
      counter.draftStore.getState();
    if (recording?.durationMs && !wordCountText && transcript === null) {
      counter.transcription.start();
    }
  }, [counter]);

  useEffect(() => {
    function setIsActive(isActive: boolean): void {
      counter.transcription.setIsScreenActive(isActive);
      counter.recording.setIsScreenActive(isActive);
    }
    setIsActive(isScreenActive);
    return () => setIsActive(false);
  }, [counter, isScreenActive]);

  return counter;
}
