import {normalizeSearchText} from '@helpers/text';
import type {TextSegment} from '../types';

/** Digits, apostrophes, and Latin, IPA and Greek letters. */
const WORD = /([0-9A-Za-z'’\u00C0-\u02AF\u0370-\u03FF]+)/;
const LEADING_WORD_COUNT = 4;
const MAX_WORD_COUNT = 28;
const ELLIPSIS = '…';

/** Separators are at the even indexes and words at the odd ones. */
function splitWords(text: string): string[] {
  return text.split(WORD);
}

/** Most words need no Unicode normalization, which is slow without a JIT. */
function toTerm(word: string): string {
  return /^\w+$/.test(word) ? word.toLowerCase() : normalizeSearchText(word);
}

export function listTerms(text: string): string[] {
  return splitWords(text)
    .filter((_part, index) => index % 2 === 1)
    .map(toTerm)
    .filter(Boolean);
}

function markMatches(text: string, terms: string[]): TextSegment[] {
  return splitWords(text).map((part, index) => ({
    text: part,
    isMatch: index % 2 === 1 && terms.includes(toTerm(part)),
  }));
}

function mergeSegments(segments: TextSegment[]): TextSegment[] {
  const merged: TextSegment[] = [];
  for (const {text, isMatch} of segments) {
    const previous = merged.at(-1);
    if (previous?.isMatch === isMatch) {
      previous.text += text;
    } else if (text !== '') {
      merged.push({text, isMatch});
    }
  }
  return merged;
}

export function highlightTerms(text: string, terms: string[]): TextSegment[] {
  return mergeSegments(markMatches(text, terms));
}

/** Like `highlightTerms`, but starts a few words before the first match. */
export function createExcerpt(text: string, terms: string[]): TextSegment[] {
  const segments = markMatches(text, terms);
  const matchIndex = segments.findIndex(segment => segment.isMatch);
  const leadingIndex = matchIndex - 2 * LEADING_WORD_COUNT;
  const startIndex = leadingIndex > LEADING_WORD_COUNT ? leadingIndex : 0;
  const endIndex = startIndex + 2 * MAX_WORD_COUNT;
  return mergeSegments([
    {text: startIndex > 0 ? ELLIPSIS : '', isMatch: false},
    ...segments.slice(startIndex, endIndex),
    {text: endIndex < segments.length - 1 ? ELLIPSIS : '', isMatch: false},
  ]);
}
