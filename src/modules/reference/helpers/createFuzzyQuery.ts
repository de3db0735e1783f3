import type {Query} from 'minisearch';

const MIN_FUZZY_LENGTH = 4;
/** In a shorter term, two edits turn "aphasia" into "aphonia". */
const MIN_TWO_EDIT_LENGTH = 8;

/** Each spelling of `term` with two adjacent letters swapped. */
function listTranspositions(term: string): string[] {
  return Array.from(
    {length: term.length - 1},
    (_, index) =>
      term.slice(0, index) +
      term.charAt(index + 1) +
      term.charAt(index) +
      term.slice(index + 2),
  );
}

/** Short terms and numbers match exactly, because one edit changes their meaning. */
function createTermQuery(term: string): Query {
  if (term.length < MIN_FUZZY_LENGTH || /\d/.test(term)) {
    return term;
  }
  if (term.length >= MIN_TWO_EDIT_LENGTH) {
    return {queries: [term], fuzzy: 2};
  }
  return {
    combineWith: 'OR',
    queries: [
      {queries: [term], fuzzy: 1},
      // MiniSearch counts a transposition as two edits.
      {queries: listTranspositions(term), prefix: false},
    ],
  };
}

/** Requires every one of `terms`, and tolerates a typo in each. */
export function createFuzzyQuery(terms: string[]): Query {
  return {combineWith: 'AND', queries: terms.map(createTermQuery)};
}
