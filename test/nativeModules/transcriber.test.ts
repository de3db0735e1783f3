import {files} from '@nativeModules/files';
import {createTranscriber} from '@nativeModules/transcriber';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeReactNativeFs'),
);
jest.mock('@nativeModules/specs/NativeAudioTranscriber', () => ({
  __esModule: true,
  get default() {
    return mockNativeModule;
  },
}));

let mockNativeModule: object | null;

function linkNativeModule() {
  const listeners = new Set<(fraction: number) => void>();
  let job: {resolve(transcript: string): void; reject(error: Error): void};
  const transcribeFile = jest.fn(
    () => new Promise((resolve, reject) => (job = {resolve, reject})),
  );
  mockNativeModule = {
    transcribeFile,
    cancelTranscription: () => job.reject(new Error('cancelled')),
    onProgress(listener: (fraction: number) => void) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };
  return {
    transcribeFile,
    listeners,
    emitProgress: (fraction: number) =>
      listeners.forEach(listener => listener(fraction)),
    finishJob: (transcript: string) => job.resolve(transcript),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('transcribes the named recording and counts every word', async () => {
  const {transcribeFile, finishJob} = linkNativeModule();

  const result = createTranscriber().start('sample.m4a');
  finishJob("um it's  the the park");

  expect(await result).toEqual({
    transcript: "um it's  the the park",
    wordCount: 5,
  });
  expect(transcribeFile).toHaveBeenCalledWith(
    `${files.audioDirectory}/sample.m4a`,
    'en-US',
  );
});

it('reports progress until the job ends', async () => {
  const {emitProgress, finishJob, listeners} = linkNativeModule();
  const onProgress = jest.fn();

  const result = createTranscriber().start('sample.m4a', onProgress);
  emitProgress(0.5);
  finishJob('word');
  await result;

  expect(onProgress.mock.calls).toEqual([[0.5]]);
  expect(listeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

it('rejects when the native module is missing', async () => {
  mockNativeModule = null;

  await expect(createTranscriber().start('sample.m4a')).rejects.toThrow(
    'not linked',
  );
});

it('rejects an empty transcript instead of counting zero words', async () => {
  const {finishJob} = linkNativeModule();

  const result = createTranscriber().start('sample.m4a');
  finishJob(' ');

  await expect(result).rejects.toThrow('empty transcript');
});

it('rejects when stopped', async () => {
  linkNativeModule();
  const transcriber = createTranscriber();

  const result = transcriber.start('sample.m4a');
  transcriber.stop();

  await expect(result).rejects.toThrow('cancelled');
});

it('cancels after a minute without progress', async () => {
  linkNativeModule();

  const result = createTranscriber().start('sample.m4a');
  jest.advanceTimersByTime(60_000);

  await expect(result).rejects.toThrow('cancelled');
});

it('restarts the timeout on progress', async () => {
  const {emitProgress, finishJob} = linkNativeModule();

  const result = createTranscriber().start('sample.m4a');
  jest.advanceTimersByTime(59_000);
  emitProgress(0.5);
  jest.advanceTimersByTime(59_000);
  finishJob('word');

  expect((await result).wordCount).toBe(1);
});
