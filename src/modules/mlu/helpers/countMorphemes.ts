// Importing this file builds the word sets of the lexicon. Load it only with import().
import {sumBy} from '@helpers/collections';
import {
  isFiller,
  normalizeApostrophes,
  splitIntoWords,
} from '@helpers/spokenWords';
import type {AnalyzedWord, UtteranceAnalysis} from '../types';
import {splitWord} from './splitWord';
import {EMPHASIS_WORDS, UNINTELLIGIBLE_PATTERN} from './wordLists';

/** SALT puts false starts in parentheses and the transcriber's comments in braces or brackets. */
const ASIDE_PATTERN = /(\([^()]*\)|\[[^[\]]*\]|\{[^{}]*\})/;
/** Single quotation marks, whose closing mark would read as a plural possessive. */
const QUOTATION_PATTERN = /(^|\s)'(?!em\b|cause\b)(.+?)'(?!\w)/g;

function findSkipReason(
  word: string,
  previousWord: string | undefined,
  isAside: boolean,
): AnalyzedWord['skipReason'] {
  if (UNINTELLIGIBLE_PATTERN.test(word)) {
    return 'unintelligible';
  }
  if (isFiller(word)) {
    return 'filler';
  }
  if (isAside || word.endsWith('-')) {
    return 'falseStart';
  }
  return word === previousWord && !EMPHASIS_WORDS.has(word)
    ? 'repetition'
    : null;
}

/** Suggests the morphemes of each word, by the SALT conventions. */
export function analyzeUtterance(utterance: string): UtteranceAnalysis {
  const words: AnalyzedWord[] = [];
  let previousWord: string | undefined;
  normalizeApostrophes(utterance)
    .replace(QUOTATION_PATTERN, '$1$2')
    .split(ASIDE_PATTERN)
    .forEach((segment, segmentIndex) => {
      // split() puts the captured asides at the odd indexes.
      const isAside = segmentIndex % 2 === 1;
      for (const text of splitIntoWords(segment)) {
        const word = text.toLowerCase();
        const skipReason = findSkipReason(word, previousWord, isAside);
        const morphemes = skipReason ? [] : splitWord(word, previousWord);
        words.push({text, morphemes, skipReason});
        previousWord = skipReason ? previousWord : word;
      }
    });
  const isUnintelligible = words.some(
    word => word.skipReason === 'unintelligible',
  );
  return {
    words,
    isUnintelligible,
    morphemeCount: isUnintelligible
      ? 0
      : sumBy(words, word => word.morphemes.length),
  };
}

/** Returns 0 for an utterance that is left out: only fillers, or partly unintelligible. */
export function countMorphemes(utterance: string): number {
  return analyzeUtterance(utterance).morphemeCount;
}
