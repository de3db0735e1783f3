import type {
  AudioPlayer,
  AudioRecorder,
  FileSystem,
  PlaybackListeners,
  Transcriber,
} from '@services/types';
import type {Conditions} from '../previewConditions';

const PROGRESS_INTERVAL_MS = 100;
const TRANSCRIPTION_STEP_COUNT = 15;
const TRANSCRIPT =
  'Um we went to the the park on Saturday and I took my new bike. My sister fell off the swing but she was okay. Then we got ice cream and mine was chocolate.';

// A simulated recording holds no sound: the file's text is its duration in
// milliseconds. Like a real one, it is unplayable until the recorder has stopped.

export function createAudioRecorder(
  files: FileSystem,
  conditions: Conditions,
): AudioRecorder {
  let recording: {
    path: string;
    positionMs: number;
    intervalId: ReturnType<typeof setInterval>;
  } | null = null;
  return {
    async start(path, onProgress) {
      await files.writeText(path, '');
      const startedAt = Date.now();
      const intervalId = setInterval(() => {
        if (recording && !conditions.has('recordingInterrupted')) {
          recording.positionMs = Date.now() - startedAt;
          onProgress({
            positionMs: recording.positionMs,
            level: 0.1 + 0.9 * Math.random() ** 2,
          });
        }
      }, PROGRESS_INTERVAL_MS);
      recording = {path, positionMs: 0, intervalId};
    },
    async stop() {
      if (recording) {
        const {path, positionMs, intervalId} = recording;
        recording = null;
        clearInterval(intervalId);
        await files.writeText(path, String(positionMs));
      }
    },
    isRecording: () => recording !== null,
  };
}

export function createAudioPlayer(files: FileSystem): AudioPlayer {
  let playback: {
    positionMs: number;
    durationMs: number;
    listeners: PlaybackListeners;
  } | null = null;
  let intervalId: ReturnType<typeof setInterval> | undefined;

  function advancePlayback(): void {
    if (playback) {
      const {durationMs, listeners} = playback;
      playback.positionMs = Math.min(
        durationMs,
        playback.positionMs + PROGRESS_INTERVAL_MS,
      );
      listeners.onProgress({positionMs: playback.positionMs, durationMs});
      if (playback.positionMs === durationMs) {
        player.stop();
        listeners.onEnd();
      }
    }
  }

  const player: AudioPlayer = {
    async start(path, listeners) {
      const durationMs = Number.parseInt(await files.readText(path), 10);
      if (Number.isNaN(durationMs)) {
        throw new Error(`${path} is not a finalised recording`);
      }
      playback = {positionMs: 0, durationMs, listeners};
      await player.resume();
    },
    pause: async () => clearInterval(intervalId),
    async resume() {
      clearInterval(intervalId);
      intervalId = setInterval(advancePlayback, PROGRESS_INTERVAL_MS);
    },
    async seek(positionMs) {
      if (!playback) {
        throw new Error('seek() needs a started player');
      }
      playback.positionMs = positionMs;
    },
    async stop() {
      clearInterval(intervalId);
      playback = null;
    },
  };
  return player;
}

export function createTranscriber(conditions: Conditions): Transcriber {
  let requestCount = 0;
  return {
    async start(_audioFileName, onProgress) {
      requestCount += 1;
      const requestId = requestCount;
      for (let step = 1; step <= TRANSCRIPTION_STEP_COUNT; step += 1) {
        await new Promise(resolve => setTimeout(resolve, PROGRESS_INTERVAL_MS));
        if (
          requestId !== requestCount ||
          conditions.has('transcriptionFails')
        ) {
          throw new Error('Transcription did not finish');
        }
        onProgress?.(step / TRANSCRIPTION_STEP_COUNT);
      }
      return {transcript: TRANSCRIPT, wordCount: 32};
    },
    stop() {
      requestCount += 1;
    },
  };
}
