import {createStateStore, type ReadableStore} from '@modules/samples';
import type {Transcriber} from '@services/types';
import {estimateWordCount} from './estimateWordCount';
import type {FluencyDraftStore} from './fluencyDraft';

interface TranscriptionState {
  /** `deferred` starts when the screen is active again. */
  status: 'idle' | 'deferred' | 'running' | 'unavailable';
  completedFraction: number;
}

export interface TranscriptionController extends ReadableStore<TranscriptionState> {
  /** Transcribes the draft's recording. Never rejects. */
  start(): Promise<void>;
  /** Cancels a transcription, and clears `unavailable`. */
  reset(): void;
  setIsScreenActive(isActive: boolean): void;
}

export function createTranscriptionController(
  transcriber: Transcriber,
  draftStore: FluencyDraftStore,
): TranscriptionController {
  const {getState, setState, subscribe} = createStateStore<TranscriptionState>({
    status: 'idle',
    completedFraction: 0,
  });
  let isScreenActive = true;
  /** Identifies the current request, so that a cancelled one changes nothing. */
  let requestCount = 0;

  /** A word count that the clinician typed is never replaced. */
  function storeTranscript(transcript: string, wordCount: number): void {
    const {wordCountText, isWordCountEstimated} = draftStore.getState();
    const isReplaceable = isWordCountEstimated || !Number(wordCountText);
    draftStore.update({
      transcript,
      ...(isReplaceable && {
        wordCountText: String(wordCount),
        isWordCountEstimated: true,
      }),
    });
  }

  async function start(): Promise<void> {
    const {recording} = draftStore.getState();
    if (!recording || getState().status === 'running') {
      return;
    }
    if (!isScreenActive) {
      setState({status: 'deferred'});
      return;
    }
    requestCount += 1;
    const requestId = requestCount;
    setState({status: 'running', completedFraction: 0});
    // Every failure has the same remedy as silence: the count is typed.
    const transcript = await transcriber
      .start(recording.fileName, completedFraction =>
        setState({completedFraction}),
      )
      .then(
        result => result.transcript,
        () => '',
      );
    if (requestId === requestCount) {
      const wordCount = estimateWordCount(transcript);
      if (wordCount > 0) {
        storeTranscript(transcript, wordCount);
      }
      setState({status: wordCount > 0 ? 'idle' : 'unavailable'});
    }
  }

  function reset(): void {
    requestCount += 1;
    if (getState().status === 'running') {
      transcriber.stop();
    }
    setState({status: 'idle'});
  }

  return {
    getState,
    subscribe,
    start,
    reset,
    setIsScreenActive(isActive) {
      isScreenActive = isActive;
      if (isActive && getState().status === 'deferred') {
        start();
      } else if (!isActive && getState().status === 'running') {
        reset();
        setState({status: 'deferred'});
      }
    },
  };
}
