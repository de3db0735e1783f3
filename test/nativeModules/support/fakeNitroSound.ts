function createFakeSound() {
  return {
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
    startPlayer: jest.fn(),
    pausePlayer: jest.fn(),
    resumePlayer: jest.fn(),
    seekToPlayer: jest.fn(),
    stopPlayer: jest.fn(),
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    addPlayBackListener: jest.fn(),
    removePlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    removePlaybackEndListener: jest.fn(),
  };
}

export const createSound = jest.fn(createFakeSound);

export function getLastSound(): ReturnType<typeof createFakeSound> {
  return createSound.mock.results.at(-1)!.value;
}

export const OutputFormatAndroidType = {MPEG_4: 2};
export const AudioEncoderAndroidType = {AAC: 3};
