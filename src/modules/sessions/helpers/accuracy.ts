import {sumBy} from '@helpers/collections';
import {roundQuotient} from '@helpers/numbers';
import {formatPct} from '@helpers/text';
import {clinicalTerms} from '@locales/clinicalTerms';
import type {CueLevel} from '@modules/goals';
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

/** "85%", or a dash when there are no trials. */
export function formatAccuracy(counts: TrialCounts): string {
  return formatPct(calculateAccuracyPct(counts));
}

/** "85% (17 of 20) with minimal cues". Mentions a cue level only when one was recorded. */
export function describeResult(
  result: TrialCounts & {cueLevel?: CueLevel | null},
): string {
  const scoreText = `${formatAccuracy(result)} (${formatTrialRatio(result)})`;
  return result.cueLevel
    ? `${scoreText} ${clinicalTerms.cuePhrases[result.cueLevel]}`
    : scoreText;
}
