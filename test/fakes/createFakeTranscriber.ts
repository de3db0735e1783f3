import type {Conditions} from '../../dev/previewConditions';

export const FAKE_TRANSCRIPTION = {
  transcript: 'We went to the park on Saturday',
  wordCount: 7,
};

export function createFakeTranscriber(conditions: Conditions) {
  return {
    start: jest.fn(async () => {
      if (conditions.has('transcriptionFails')) {
        throw new Error('On-device recognition is unavailable');
      }
      return FAKE_TRANSCRIPTION;
    }),
    stop: jest.fn(),
  };
}
