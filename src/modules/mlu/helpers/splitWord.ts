import lexicon from '@assets/lexicon.json';
import {createWordSet} from '@helpers/createWordSet';
import {
  BARE_CONTRACTION_PATTERN,
  BARE_PROGRESSIVE_PATTERN,
  DETERMINERS,
  IRREGULAR_NOUNS,
  IRREGULAR_VERBS,
  NOUNS_IN_ING,
  UNANALYZED_CONTRACTIONS,
  UNINFLECTED_WORDS,
} from './wordLists';

type Suffix = 's' | 'ed' | 'ing';

const VERBS = createWordSet(lexicon.verbs);
/** Only the nouns whose plural is ambiguous; see scripts/generateLexicon.mjs. */
const NOUNS = createWordSet(lexicon.nouns);
const IRREGULAR_VERB_FORMS = createWordSet(lexicon.irregularVerbForms);
const CLITIC_PATTERN = /^(.+?)(n't|'s|'re|'m|'ll|'ve|'d)$/;
const SUFFIX_PATTERN = /^.{2,}?(s|ed|ing)$/;

/** The stems from which the regular spelling rules can produce `word`. */
function listStemCandidates(word: string, suffix: Suffix): string[] {
  const stem = word.slice(0, -suffix.length);
  switch (suffix) {
    case 's':
      return [
        stem,
        stem.replace(/(s|x|z|ch|sh|o)e$/, '$1'),
        stem.replace(/ie$/, 'y'),
        stem.replace(/ve$/, 'f'),
        stem.replace(/ve$/, 'fe'),
      ];
    case 'ed':
    case 'ing':
      return [
        ...(/^.ying$/.test(word) ? [`${stem[0]}ie`] : []),
        // A single consonant after a short vowel would have doubled: "hoping" is not "hop".
        ...(/^[^aeiou]*[aeiou][^aeiouwxy]$/.test(stem)
          ? [`${stem}e`, stem]
          : [stem, `${stem}e`]),
        stem.replace(/(.)\1$/, '$1'),
        stem.replace(/i$/, 'y'),
      ];
  }
}

function isVerb(word: string): boolean {
  return VERBS.has(word) || IRREGULAR_VERBS.has(word);
}

function findPluralOrThirdPersonStem(word: string): string | undefined {
  if (word.endsWith('ss')) {
    return undefined;
  }
  const candidates = listStemCandidates(word, 's');
  // Any other word in -s is a plural, unless it ends like "tennis" or "cactus".
  const stem =
    candidates.find(candidate => isVerb(candidate) || NOUNS.has(candidate)) ??
    (/[aiu]s$/.test(word) ? undefined : candidates[0]);
  return stem && !IRREGULAR_NOUNS.has(stem) ? stem : undefined;
}

function findStem(word: string, suffix: Suffix): string | undefined {
  if (suffix === 's') {
    return findPluralOrThirdPersonStem(word);
  }
  const candidates = listStemCandidates(word, suffix);
  const irregularVerb = candidates.find(stem => IRREGULAR_VERBS.has(stem));
  const knownVerb = candidates.find(isVerb);
  // Children use verbs that WordNet lacks ("texted", "lawnmowering").
  const verb = knownVerb ?? candidates.find(stem => /[aeiouy].{2}/.test(stem));
  if (suffix === 'ing') {
    return irregularVerb ?? verb;
  }
  const isOverRegularized =
    irregularVerb !== undefined ||
    // "broked" and "wented" add -ed to a form that is already past.
    (!knownVerb && candidates.some(stem => IRREGULAR_VERB_FORMS.has(stem)));
  return isOverRegularized ? undefined : verb;
}

function splitInflection(word: string): string[] {
  // Underscores join a name of several words.
  if (word.includes('_')) {
    return [word];
  }
  const headIndex = word.lastIndexOf('-') + 1;
  const head = word.slice(headIndex);
  const suffix = SUFFIX_PATTERN.exec(head)?.[1] as Suffix | undefined;
  const stem = suffix && !UNINFLECTED_WORDS.has(head) && findStem(head, suffix);
  return stem ? [word.slice(0, headIndex) + stem, suffix] : [word];
}

function restoreSpelling(word: string, previousWord: string): string {
  // The verb "lets" has a subject before it.
  if (word === 'lets' && !previousWord) {
    return "let's";
  }
  if (BARE_PROGRESSIVE_PATTERN.test(word)) {
    return `${word}g`;
  }
  const [, ...groups] = BARE_CONTRACTION_PATTERN.exec(word) ?? [];
  const [host, clitic] = groups.filter(Boolean);
  if (host) {
    return clitic === 'nt' ? `${host}n't` : `${host}'${clitic}`;
  }
  return word === 'cannot' ? "can't" : word.replace(/(..in)'$/, '$1g');
}

/** Splits a lower-case word into its morphemes: "jumped" gives jump and ed. */
export function splitWord(typedWord: string, previousWord = ''): string[] {
  const word = restoreSpelling(typedWord, previousWord);
  if (
    UNANALYZED_CONTRACTIONS.has(word) ||
    (NOUNS_IN_ING.has(word) && DETERMINERS.has(previousWord))
  ) {
    return [word];
  }
  const [, host, clitic] = CLITIC_PATTERN.exec(word) ?? [];
  if (host && clitic) {
    return [...splitWord(host === 'ca' ? 'can' : host, previousWord), clitic];
  }
  return word.endsWith("s'")
    ? [...splitInflection(word.slice(0, -1)), "'s"]
    : splitInflection(word.replace(/'$/, ''));
}
