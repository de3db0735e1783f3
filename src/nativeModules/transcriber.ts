import type {Transcriber} from '@services/types';
import {assertInsideDirectory, AUDIO_DIRECTORY} from './paths';
import NativeAudioTranscriber from './specs/NativeAudioTranscriber';

const LANGUAGE_TAG = 'en-US';
const INACTIVITY_TIMEOUT_MS = 60_000;

function countWords(transcript: string): number {
  return transcript.match(/\S+/g)?.length ?? 0;
}

export function createTranscriber(): Transcriber {
  function stop(): void {
    NativeAudioTranscriber?.cancelTranscription();
  }

  return {
    async start(audioFileName, onProgress) {
      if (!NativeAudioTranscriber) {
        throw new Error('The AudioTranscriber native module is not linked');
      }
      const path = `${AUDIO_DIRECTORY}/${audioFileName}`;
      assertInsideDirectory(path, AUDIO_DIRECTORY);

      // A recogniser can stop responding without reporting an error.
      let timeoutId = setTimeout(stop, INACTIVITY_TIMEOUT_MS);
      const subscription = NativeAudioTranscriber.onProgress(fraction => {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(stop, INACTIVITY_TIMEOUT_MS);
        onProgress?.(fraction);
      });
      try {
        const transcript = await NativeAudioTranscriber.transcribeFile(
          path,
          LANGUAGE_TAG,
        );
        const wordCount = countWords(transcript);
        if (wordCount === 0) {
          throw new Error('The recogniser returned an empty transcript');
        }
        return {transcript, wordCount};
      } finally {
        clearTimeout(timeoutId);
        subscription.remove();
      }
    },
    stop,
  };
}
