// Importing this file builds the word sets of the lexicon. Load it only with import().
import {sumBy} from '@helpers/collections';
import {findRepeatedTailLength} from '@helpers/findRepeatedTailLength';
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
/** A title and its name, which SALT counts as one word. */
const TITLE_PATTERN = /\b(mrs?|ms|dr)\.?\s+(?=\p{L})/giu;

/** Rewrites the typed conventions that `splitIntoWords` would drop or split. */
function normalizeUtterance(utterance: string): string {
  return normalizeApostrophes(utterance)
    .replace(QUOTATION_PATTERN, '$1$2')
    .replace(TITLE_PATTERN, '$1_')
    .replace(/(^|[\s([])\?{3,}/g, '$1xxx')
    .replace(/ & /g, ' and ');
}

function findSkipReason(
  word: string,
  isAside: boolean,
): AnalyzedWord['skipReason'] {
  if (UNINTELLIGIBLE_PATTERN.test(word)) {
    return 'unintelligible';
  }
  if (isFiller(word)) {
    return 'filler';
  }
  return isAside || word.endsWith('-') ? 'falseStart' : null;
}

/** Marks a repeated word or phrase at the end of `countedWords`, and removes it from that array. */
function skipRepeatedTail(countedWords: AnalyzedWord[]): void {
  const texts = countedWords.map(({text}) => text.toLowerCase());
  const tailIndex = texts.length - findRepeatedTailLength(texts);
  if (!texts.slice(tailIndex).every(text => EMPHASIS_WORDS.has(text))) {
    for (const word of countedWords.splice(tailIndex)) {
      word.morphemes = [];
      word.skipReason = 'repetition';
    }
  }
}

/** Suggests the morphemes of each word, by the SALT conventions. */
export function analyzeUtterance(utterance: string): UtteranceAnalysis {
  const words: AnalyzedWord[] = [];
  const countedWords: AnalyzedWord[] = [];
  normalizeUtterance(utterance)
    .split(ASIDE_PATTERN)
    .forEach((segment, segmentIndex) => {
      // split() puts the captured asides at the odd indexes.
      const isAside = segmentIndex % 2 === 1;
      for (const text of splitIntoWords(segment)) {
        const spelling = text.toLowerCase();
        const skipReason = findSkipReason(spelling, isAside);
        const morphemes = skipReason
          ? []
          : splitWord(spelling, countedWords.at(-1)?.text.toLowerCase());
        const word = {text, morphemes, skipReason};
        words.push(word);
        if (!skipReason) {
          countedWords.push(word);
          skipRepeatedTail(countedWords);
        }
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
