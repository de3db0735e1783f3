import {
  AudioEncoderAndroidType,
  createSound,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import {createTaskQueue} from '@helpers/createTaskQueue';
import type {AudioRecorder} from '@services/types';
import {assertInsideDirectory, AUDIO_DIRECTORY} from './paths';

// All three numbers are needed: the default bit rate is too high for 16 kHz mono.
const AUDIO_SETTINGS: AudioSet = {
  AudioSamplingRate: 16_000,
  AudioChannels: 1,
  AudioEncodingBitRate: 32_000,
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
};
const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DBFS = -60;

function toLevel(dbfs: number = SILENCE_DBFS): number {
  return Math.min(1, Math.max(0, 1 - dbfs / SILENCE_DBFS));
}

export function createRecorder(): AudioRecorder {
  const sound = createSound();
  // Starting takes up to a second, and a stop during that time must wait for it.
  const enqueueTask = createTaskQueue();
  let isRecording = false;

  return {
    start: (path, onProgress) =>
      enqueueTask(async () => {
        assertInsideDirectory(path, AUDIO_DIRECTORY);
        if (isRecording) {
          throw new Error('start() was called while a recording is running');
        }
        isRecording = true;
        try {
          sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
          sound.addRecordBackListener(({currentPosition, currentMetering}) =>
            onProgress({
              positionMs: currentPosition,
              level: toLevel(currentMetering),
            }),
          );
          await sound.startRecorder(path, AUDIO_SETTINGS, true);
        } catch (error) {
          isRecording = false;
          sound.removeRecordBackListener();
          throw error;
        }
      }),
    stop: () =>
      enqueueTask(async () => {
        // stopRecorder rejects when no recording is running.
        if (isRecording) {
          sound.removeRecordBackListener();
          try {
            await sound.stopRecorder();
          } finally {
            isRecording = false;
          }
        }
      }),
    isRecording: () => isRecording,
  };
}
