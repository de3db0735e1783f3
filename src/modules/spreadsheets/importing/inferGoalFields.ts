import {MAX_LINE_LENGTH} from '@helpers/formSchemas';
import {roundQuotient} from '@helpers/numbers';

/** A goal of at most this many characters fits a data sheet without a short label. */
const MAX_UNLABELED_LENGTH = 60;
const BEHAVIOR_START = / will (?:be able to )?(?!be )/;
/** The criterion ("with 80%", "in 4 of 5"), the method of measurement or the sentence's end. */
const BEHAVIOR_END =
  / (?:with|in|on|for|at|to|across|during|over) (?:at least )?\d+ ?(?:%|percent|\/ ?\d|of \d|out of \d|consecutive)| as measured|;|\.(?: [A-Z]|$)/;
const TRIAL_RATIO =
  /\b(\d{1,3}) ?(?:\/|of|out of) ?([1-9]\d{0,2}) (?:trials|opportunities|attempts)\b/gi;

/**
 * The behavior that a long goal names: "By May, given a model, Ada will name
 * pictures in 4 of 5 trials" gives "Name pictures". Empty when there is none.
 */
export function inferShortLabel(goalText: string): string {
  const startMatch = BEHAVIOR_START.exec(goalText);
  if (!startMatch || goalText.length <= MAX_UNLABELED_LENGTH) {
    return '';
  }
  const [behavior = ''] = goalText
    .slice(startMatch.index + startMatch[0].length)
    .split(BEHAVIOR_END, 1);
  return behavior.length > MAX_LINE_LENGTH
    ? ''
    : behavior
        .replace(/,$/, '')
        .replace(/^[a-z]/, letter => letter.toUpperCase());
}

/** The goal's only percentage ("90% accuracy") or, without any, its only "3 of 4 trials". */
export function inferTargetPct(goalText: string): number | null {
  const pctCount = goalText.split(/%|percent/i).length - 1;
  if (pctCount > 0) {
    const match = /(?:^|[^\d.])(\d{1,3}) ?(?:%|percent) (?:accura|of )/i.exec(
      goalText,
    );
    return match && pctCount === 1 ? Number(match[1]) : null;
  }
  const [ratio, ...otherRatios] = Array.from(goalText.matchAll(TRIAL_RATIO));
  return ratio && otherRatios.length === 0
    ? roundQuotient(Number(ratio[1]) * 100, Number(ratio[2]))
    : null;
}
