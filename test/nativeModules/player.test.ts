import {files} from '@nativeModules/files';
import {createPlayer} from '@nativeModules/player';
import {getLastSound} from './support/fakeNitroSound';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeReactNativeFs'),
);
jest.mock('react-native-nitro-sound', () =>
  require('./support/fakeNitroSound'),
);

const path = `${files.audioDirectory}/sample.m4a`;
const createListeners = () => ({onProgress: jest.fn(), onEnd: jest.fn()});

it('reports progress and the end of playback', async () => {
  const listeners = createListeners();
  await createPlayer().start(path, listeners);
  const sound = getLastSound();

  sound.addPlayBackListener.mock.lastCall[0]({currentPosition: 5, duration: 9});
  sound.addPlaybackEndListener.mock.lastCall[0]();

  expect(listeners.onProgress).toHaveBeenCalledWith({
    positionMs: 5,
    durationMs: 9,
  });
  expect(listeners.onEnd).toHaveBeenCalledTimes(1);
});

it.each(['http-sample.m4a', `${files.audioDirectory}/../tallylark.sqlite`])(
  'refuses a path outside the audio directory (case %#)',
  async outsidePath => {
    await expect(
      createPlayer().start(outsidePath, createListeners()),
    ).rejects.toThrow(RangeError);
    expect(getLastSound().startPlayer).not.toHaveBeenCalled();
  },
);

it('ignores a pause before playback, which iOS would reject', async () => {
  await createPlayer().pause();

  expect(getLastSound().pausePlayer).not.toHaveBeenCalled();
});

it('resumes once after a pause', async () => {
  const player = createPlayer();
  await player.start(path, createListeners());
  await player.pause();

  await Promise.all([player.resume(), player.resume()]);

  expect(getLastSound().resumePlayer).toHaveBeenCalledTimes(1);
});

it('seeks in milliseconds', async () => {
  const player = createPlayer();
  await player.start(path, createListeners());

  await player.seek(4500);

  expect(getLastSound().seekToPlayer).toHaveBeenCalledWith(4500);
});
