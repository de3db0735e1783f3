import {sumBy} from '@helpers/collections';
import {splitIntoWords} from '@helpers/spokenWords';
import {mluStrings} from '@locales/mlu';
import type {AnalyzeUtterance, Utterance, UtteranceAnalysis} from '../types';

export const MAX_UTTERANCE_LENGTH = 500;
const MAX_UTTERANCE_COUNT = 1000;
/** Longer than any text that `parseEntry` accepts, so a paste cut to it is refused. */
export const MAX_ENTRY_LENGTH =
  (MAX_UTTERANCE_COUNT + 1) * (MAX_UTTERANCE_LENGTH + 2);
const LIST_NUMBER_PATTERN = /^\d+[.)]\s+/;
const CHILD_CODE_PATTERN = /^\*?(chi|c|child|client):\s*/i;
/** Another speaker's code, or a CHAT header or dependent tier. */
const OTHER_CODE_PATTERN = /^([*%]?\p{L}+:(\s|$)|@)/u;
/** SALT starts every line with a speaker's initial or a symbol, and a space. */
const SALT_LINE_PATTERN = /^[A-Z$+=;:-] /;

type ParsedEntry =
  | {lines: string[]; errorMessage?: undefined}
  | {lines?: undefined; errorMessage: string};

/** Of a transcript with speaker codes, keeps the child's lines without their code. */
function selectChildLines(lines: string[]): string[] {
  const isSaltTranscript =
    lines.length > 1 &&
    lines.some(line => line.startsWith('C ')) &&
    lines.every(line => SALT_LINE_PATTERN.test(line));
  if (isSaltTranscript) {
    return lines.filter(line => line[0] === 'C').map(line => line.slice(2));
  }
  const hasChildCode = lines.some(line => CHILD_CODE_PATTERN.test(line));
  return lines
    .filter(
      line =>
        !hasChildCode ||
        CHILD_CODE_PATTERN.test(line) ||
        !OTHER_CODE_PATTERN.test(line),
    )
    .map(line => line.replace(CHILD_CODE_PATTERN, ''));
}

/** Splits typed or pasted text into utterances, one for each line that has a word. */
export function parseEntry(text: string, existingCount: number): ParsedEntry {
  const lines = selectChildLines(
    text
      .split(/[\r\n]+/)
      .map(line => line.trim().replace(LIST_NUMBER_PATTERN, ''))
      .filter(Boolean),
  );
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
