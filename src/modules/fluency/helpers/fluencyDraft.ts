import {weakMapMemoize} from '@reduxjs/toolkit';
import type {DraftKind, DraftStore} from '@modules/samples';
import type {FluencyDraft, FluencyMetrics, FluencySample} from '../types';
import {calculateFluencyMetrics, countTaps, wordCountSchema} from './metrics';

export type FluencyDraftStore = DraftStore<FluencyDraft>;

export const FLUENCY_DRAFT_KIND: DraftKind<FluencyDraft> = {
  name: 'fluency',
  createDraft: fields => ({
    ...fields,
    taps: [],
    wordCountText: '',
    isWordCountEstimated: false,
    recording: null,
    transcript: null,
    notes: '',
  }),
  isEmpty: ({taps, wordCountText, recording, notes}) =>
    taps.length === 0 && !wordCountText && !recording && !notes,
};

/** Undefined until the word count is valid. */
export const selectDraftMetrics = weakMapMemoize(
  ({taps, wordCountText}: FluencyDraft): FluencyMetrics | undefined => {
    // A failed parse builds an error object, which is too slow for every tap.
    const wordCount = wordCountText
      ? wordCountSchema.safeParse(wordCountText).data
      : undefined;
    return wordCount
      ? calculateFluencyMetrics(countTaps(taps), wordCount)
      : undefined;
  },
);

/** Throws when the draft's word count is not valid. */
export function createFluencySample(
  {id, date, taps, wordCountText, recording, transcript, notes}: FluencyDraft,
  clientId: string,
): FluencySample {
  const counts = countTaps(taps);
  const wordCount = wordCountSchema.parse(wordCountText);
  return {
    id,
    clientId,
    date,
    counts,
    wordCount,
    audioUri: recording?.fileName ?? null,
    audioDurationMs: recording?.durationMs ?? undefined,
    transcript,
    notes: notes.trim(),
    ...calculateFluencyMetrics(counts, wordCount),
  };
}
