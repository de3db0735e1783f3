import {createTaskQueue} from '@helpers/createTaskQueue';
import {createStateStore, type ReadableStore} from '@modules/samples';
import type {RecordingProgress, Services} from '@services/types';
import type {FluencyDraftStore} from './fluencyDraft';
import {getAudioPath} from './getAudioPath';

export const MAX_RECORDING_MS = 10 * 60 * 1000;
export const LEVEL_HISTORY_LENGTH = 32;
/** The recorder has no interruption event; its progress callbacks just stop. */
const PROGRESS_TIMEOUT_MS = 2000;

type RecordingNotice =
  'limitReached' | 'interrupted' | 'leftScreen' | 'lost' | 'failed';

interface RecordingState {
  isRecording: boolean;
  isMicrophoneDenied: boolean;
  positionMs: number;
  /** The latest input levels, oldest first. */
  levels: number[];
  notice: RecordingNotice | null;
}

/** No method rejects: a failure becomes `notice`. */
export interface RecordingController extends ReadableStore<RecordingState> {
  start(): Promise<void>;
  /** Finalises the file and keeps it in the draft. */
  stop(notice?: RecordingNotice): Promise<void>;
  /** A recording stops when the screen is left or the app is backgrounded. */
  setIsScreenActive(isActive: boolean): void;
  /** Deletes a recording that a kill left without its index, and so unplayable. */
  deleteUnfinalizedRecording(): Promise<void>;
  deleteRecording(): Promise<void>;
  dismissNotice(): void;
  dismissDenial(): void;
}

interface RecordingOptions {
  services: Pick<Services, 'files' | 'permissions' | 'recorder'>;
  draftStore: FluencyDraftStore;
  createId(): string;
  onRecorded(): void;
}

export function createRecordingController({
  services: {files, permissions, recorder},
  draftStore,
  createId,
  onRecorded,
}: RecordingOptions): RecordingController {
  const {getState, setState, subscribe} = createStateStore<RecordingState>({
    isRecording: false,
    isMicrophoneDenied: false,
    positionMs: 0,
    levels: [],
    notice: null,
  });
  const enqueueTask = createTaskQueue();
  let progressTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let isScreenActive = true;

  function restartProgressTimeout(): void {
    clearTimeout(progressTimeoutId);
    progressTimeoutId = setTimeout(
      () => stop('interrupted'),
      PROGRESS_TIMEOUT_MS,
    );
  }

  function handleProgress({positionMs, level}: RecordingProgress): void {
    if (!getState().isRecording) {
      return;
    }
    restartProgressTimeout();
    const levels = [...getState().levels, level].slice(-LEVEL_HISTORY_LENGTH);
    setState({positionMs, levels});
    if (positionMs >= MAX_RECORDING_MS) {
      stop('limitReached');
    }
  }

  async function removeRecording(
    notice: RecordingNotice | null,
  ): Promise<void> {
    const {recording} = draftStore.getState();
    setState({isRecording: false, notice});
    if (recording) {
      await draftStore.update({recording: null, transcript: null});
      // A file that cannot be removed now is an orphan, which the next launch deletes.
      await Promise.allSettled([
        files.remove(getAudioPath(files, recording.fileName)),
      ]);
    }
  }

  async function startRecorder(): Promise<void> {
    if (draftStore.getState().recording) {
      return;
    }
    try {
      const isMicrophoneDenied = !(await permissions.requestMicrophone());
      setState({isMicrophoneDenied, notice: null});
      if (isMicrophoneDenied) {
        return;
      }
      // Stored first, so that the file is never an orphan and a kill is detected.
      const fileName = `${createId()}.m4a`;
      await draftStore.update({recording: {fileName, durationMs: null}});
      await recorder.start(getAudioPath(files, fileName), handleProgress);
      setState({isRecording: true, positionMs: 0, levels: []});
      restartProgressTimeout();
    } catch {
      await removeRecording('failed');
    }
  }

  async function stopRecorder(notice: RecordingNotice | null): Promise<void> {
    const {recording} = draftStore.getState();
    if (!getState().isRecording || !recording) {
      return;
    }
    const {fileName} = recording;
    const durationMs = Math.round(getState().positionMs);
    const byteCount = await recorder
      .stop()
      .then(() => files.getByteCount(getAudioPath(files, fileName)))
      .catch(() => 0);
    clearTimeout(progressTimeoutId);
    if (byteCount === 0) {
      await removeRecording('failed');
      return;
    }
    const draftWrite = draftStore.update({recording: {fileName, durationMs}});
    setState({isRecording: false, notice});
    onRecorded();
    await draftWrite;
  }

  function stop(notice?: RecordingNotice): Promise<void> {
    return enqueueTask(() => stopRecorder(notice ?? null));
  }

  return {
    getState,
    subscribe,
    start: () => enqueueTask(startRecorder),
    stop,
    setIsScreenActive(isActive) {
      isScreenActive = isActive;
      // Checked when the task runs: Android backgrounds the app during the permission prompt.
      enqueueTask(async () => {
        if (!isScreenActive) {
          await stopRecorder('leftScreen');
        }
      });
    },
    deleteUnfinalizedRecording: () =>
      enqueueTask(async () => {
        const {recording} = draftStore.getState();
        if (recording?.durationMs === null && !recorder.isRecording()) {
          await removeRecording('lost');
        }
      }),
    deleteRecording: () => enqueueTask(() => removeRecording(null)),
    dismissNotice: () => setState({notice: null}),
    dismissDenial: () => setState({isMicrophoneDenied: false}),
  };
}
