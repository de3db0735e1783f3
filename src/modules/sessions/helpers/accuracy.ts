import {sumBy} from '@helpers/collections';
import {roundQuotient} from '@helpers/numbers';
import {clinicalTerms} from '@locales/clinicalTerms';
import type {TrialCounts} from '../types';

export function countTrials({correct, incorrect}: TrialCounts): number {
  return correct + incorrect;
}

/** A whole percentage, or null when there are no trials. */
export function calculateAccuracyPct(counts: TrialCounts): number | null {
  const trialCount = countTrials(counts);
  return trialCount === 0
    ? null
    : roundQuotient(counts.correct * 100, trialCount);
}

export function poolTrialCounts(results: readonly TrialCounts[]): TrialCounts {
  return {
    correct: sumBy(results, result => result.correct),
    incorrect: sumBy(results, result => result.incorrect),
  };
}

/** "17 of 20" */
export function formatTrialRatio(counts: TrialCounts): string {
  return clinicalTerms.trialRatio(counts.correct, countTrials(counts));
}
