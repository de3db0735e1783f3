import {files} from '@nativeModules/files';
import {createRecorder} from '@nativeModules/recorder';
import {getLastSound} from './support/fakeNitroSound';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeReactNativeFs'),
);
jest.mock('react-native-nitro-sound', () =>
  require('./support/fakeNitroSound'),
);

const path = `${files.audioDirectory}/sample.m4a`;

it('records 16 kHz mono at 32 kbit/s with metering', async () => {
  await createRecorder().start(path, jest.fn());

  expect(getLastSound().startRecorder).toHaveBeenCalledWith(
    path,
    expect.objectContaining({
      AudioSamplingRate: 16_000,
      AudioChannels: 1,
      AudioEncodingBitRate: 32_000,
    }),
    true,
  );
});

it.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
  [undefined, 0],
])('reports %s dBFS as level %s', async (currentMetering, level) => {
  const onProgress = jest.fn();
  await createRecorder().start(path, onProgress);
  const [listener] = getLastSound().addRecordBackListener.mock.lastCall;

  listener({currentPosition: 1200, currentMetering});

  expect(onProgress).toHaveBeenCalledWith({positionMs: 1200, level});
});

it('ignores a redundant stop', async () => {
  const recorder = createRecorder();
  await recorder.start(path, jest.fn());

  await Promise.all([recorder.stop(), recorder.stop()]);

  expect(getLastSound().stopRecorder).toHaveBeenCalledTimes(1);
});

it('stops a recording that was still starting', async () => {
  const recorder = createRecorder();

  await Promise.all([recorder.start(path, jest.fn()), recorder.stop()]);

  expect(getLastSound().stopRecorder).toHaveBeenCalledTimes(1);
  expect(recorder.isRecording()).toBe(false);
});

it('refuses a second start and keeps the first recording', async () => {
  const recorder = createRecorder();
  await recorder.start(path, jest.fn());

  await expect(recorder.start(path, jest.fn())).rejects.toThrow('running');
  expect(recorder.isRecording()).toBe(true);
});

it('is not recording after a failed start', async () => {
  const recorder = createRecorder();
  getLastSound().startRecorder.mockRejectedValue(new Error('busy'));

  await expect(recorder.start(path, jest.fn())).rejects.toThrow('busy');
  expect(recorder.isRecording()).toBe(false);
});

it('is not recording after a failed stop', async () => {
  const recorder = createRecorder();
  getLastSound().stopRecorder.mockRejectedValue(new Error('stop failed'));
  await recorder.start(path, jest.fn());

  await expect(recorder.stop()).rejects.toThrow('stop failed');
  expect(recorder.isRecording()).toBe(false);
});
