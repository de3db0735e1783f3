import {sumBy} from '@helpers/collections';
import {roundQuotient} from '@helpers/numbers';
import {commonStrings} from '@locales/common';
import type {Utterance} from '../types';

export const RECOMMENDED_UTTERANCE_COUNT = 50;

interface MluResult {
  /** Null when no utterance counts. */
  mlu: number | null;
  utteranceCount: number;
  morphemeCount: number;
}

/** Leaves out the utterances with 0 morphemes. */
export function calculateMlu(utterances: readonly Utterance[]): MluResult {
  const utteranceCount = utterances.filter(
    ({morphemes}) => morphemes > 0,
  ).length;
  const morphemeCount = sumBy(utterances, ({morphemes}) => morphemes);
  return {
    mlu:
      utteranceCount > 0
        ? roundQuotient(morphemeCount, utteranceCount, 2)
        : null,
    utteranceCount,
    morphemeCount,
  };
}

export function formatMlu(mlu: number | null | undefined): string {
  return mlu?.toFixed(2) ?? commonStrings.noValue;
}
