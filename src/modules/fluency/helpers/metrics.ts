import {weakMapMemoize} from '@reduxjs/toolkit';
import {sumBy} from '@helpers/collections';
import {createRequiredNumberSchema} from '@helpers/formSchemas';
import {roundQuotient} from '@helpers/numbers';
import {commonStrings} from '@locales/common';
import {fluencyStrings} from '@locales/fluency';
import {
  DISFLUENCY_TYPES,
  STUTTERING_LIKE_TYPES,
  type DisfluencyCounts,
  type DisfluencyType,
  type FluencyMetrics,
  type Severity,
} from '../types';

const MAX_WORD_COUNT = 99_999;

/** The lowest %SLD of each band above the typical range. */
export const SEVERITY_THRESHOLDS = {mild: 3, moderate: 5, severe: 10};

export const wordCountSchema = createRequiredNumberSchema({
  minimum: 1,
  maximum: MAX_WORD_COUNT,
  message: fluencyStrings.invalidWordCount(MAX_WORD_COUNT),
});

export const countTaps = weakMapMemoize(
  (taps: readonly DisfluencyType[]): DisfluencyCounts => {
    const counts = Object.fromEntries(
      DISFLUENCY_TYPES.map(type => [type, 0]),
    ) as DisfluencyCounts;
    for (const type of taps) {
      counts[type] += 1;
    }
    return counts;
  },
);

export function sumCounts(
  counts: DisfluencyCounts,
  types: readonly DisfluencyType[] = DISFLUENCY_TYPES,
): number {
  return sumBy(types, type => counts[type]);
}

/** Occurrences per 100 words, to one decimal. */
export function calculateRate(count: number, wordCount: number): number {
  if (wordCount <= 0) {
    throw new RangeError(
      `wordCount must be greater than 0, received ${wordCount}`,
    );
  }
  return roundQuotient(count * 100, wordCount, 1);
}

function classifySeverity(pctSLD: number): Severity {
  const bands = ['severe', 'moderate', 'mild'] as const;
  return bands.find(band => pctSLD >= SEVERITY_THRESHOLDS[band]) ?? 'typical';
}

/** Severity follows the rounded %SLD, which is the value shown. */
export function calculateFluencyMetrics(
  counts: DisfluencyCounts,
  wordCount: number,
): FluencyMetrics {
  const pctSLD = calculateRate(
    sumCounts(counts, STUTTERING_LIKE_TYPES),
    wordCount,
  );
  return {
    pctSLD,
    per100: calculateRate(sumCounts(counts), wordCount),
    severity: classifySeverity(pctSLD),
  };
}

export function formatRate(rate: number | undefined): string {
  return rate?.toFixed(1) ?? commonStrings.noValue;
}
