import {createSound} from 'react-native-nitro-sound';
import {createTaskQueue} from '@helpers/createTaskQueue';
import type {AudioPlayer} from '@services/types';
import {assertInsideDirectory, AUDIO_DIRECTORY} from './paths';

const PROGRESS_INTERVAL_SECONDS = 0.1;

export function createPlayer(): AudioPlayer {
  const sound = createSound();
  const enqueueTask = createTaskQueue();
  // iOS rejects a pause without a player, and starts a second timer on a repeated resume.
  let status: 'stopped' | 'playing' | 'paused' = 'stopped';

  async function releasePlayer(): Promise<void> {
    status = 'stopped';
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }

  return {
    start: (path, {onProgress, onEnd}) =>
      enqueueTask(async () => {
        // startPlayer downloads any path that begins with "http".
        assertInsideDirectory(path, AUDIO_DIRECTORY);
        await releasePlayer();
        sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
        sound.addPlayBackListener(({currentPosition, duration}) =>
          onProgress({positionMs: currentPosition, durationMs: duration}),
        );
        sound.addPlaybackEndListener(() => {
          status = 'stopped';
          onEnd();
        });
        await sound.startPlayer(path);
        status = 'playing';
      }),
    pause: () =>
      enqueueTask(async () => {
        if (status === 'playing') {
          await sound.pausePlayer();
          status = 'paused';
        }
      }),
    resume: () =>
      enqueueTask(async () => {
        if (status === 'paused') {
          await sound.resumePlayer();
          status = 'playing';
        }
      }),
    seek: positionMs =>
      enqueueTask(async () => {
        await sound.seekToPlayer(positionMs);
      }),
    stop: () => enqueueTask(releasePlayer),
  };
}
