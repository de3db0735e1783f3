import {sumBy} from '@helpers/collections';
import {splitIntoWords} from '@helpers/spokenWords';
import {mluStrings} from '@locales/mlu';
import type {AnalyzeUtterance, Utterance, UtteranceAnalysis} from '../types';

export const MAX_UTTERANCE_LENGTH = 500;
const MAX_UTTERANCE_COUNT = 1000;
/** Longer than any text that `parseEntry` accepts, so a paste cut to it is refused. */
export const MAX_ENTRY_LENGTH =
  (MAX_UTTERANCE_COUNT + 1) * (MAX_UTTERANCE_LENGTH + 2);
/** A list number, or the child's speaker code in a SALT or CHAT transcript. */
const LINE_PREFIX_PATTERN = /^(\d+[.)]\s+|\*?(CHI|C|Child):\s*)+/;

type ParsedEntry =
  | {lines: string[]; errorMessage?: undefined}
  | {lines?: undefined; errorMessage: string};

/** Splits typed or pasted text into utterances, one for each line that has a word. */
export function parseEntry(text: string, existingCount: number): ParsedEntry {
  const lines = text
    .split(/[\r\n]+/)
    .map(line => line.trim().replace(LINE_PREFIX_PATTERN, ''))
    .filter(Boolean);
  if (existingCount + lines.length > MAX_UTTERANCE_COUNT) {
    return {errorMessage: mluStrings.entry.tooMany(MAX_UTTERANCE_COUNT)};
  }
  if (lines.some(line => line.length > MAX_UTTERANCE_LENGTH)) {
    return {errorMessage: mluStrings.entry.tooLong(MAX_UTTERANCE_LENGTH)};
  }
  return {lines: lines.filter(line => splitIntoWords(line).length > 0)};
}

export function createUtterance(
  text: string,
  analyzeUtterance: AnalyzeUtterance,
): Utterance {
  return {text, morphemes: analyzeUtterance(text).morphemeCount};
}

/** The clinician's count for each word, or else the suggested one. */
export function listWordCounts(
  {wordMorphemes}: Utterance,
  {words}: UtteranceAnalysis,
): number[] {
  return words.map(
    (word, index) => wordMorphemes?.[index] ?? word.morphemes.length,
  );
}

/** The utterance's count becomes the sum of its words. */
export function overrideWordCount(
  utterance: Utterance,
  analysis: UtteranceAnalysis,
  wordIndex: number,
  count: number,
): Utterance {
  const wordMorphemes = listWordCounts(utterance, analysis);
  wordMorphemes[wordIndex] = count;
  const morphemes = sumBy(wordMorphemes, wordCount => wordCount);
  return {...utterance, wordMorphemes, morphemes};
}

export function isOverridden(
  utterance: Utterance,
  analysis: UtteranceAnalysis,
): boolean {
  return (
    utterance.morphemes !== analysis.morphemeCount ||
    listWordCounts(utterance, analysis).some(
      (count, index) => count !== analysis.words[index]?.morphemes.length,
    )
  );
}
