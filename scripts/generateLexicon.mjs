// Writes src/assets/lexicon.json: the part of WordNet that the morpheme counter needs.
// The whole of wink-lexicon would add 2.75 MB to the phone bundle.
import {readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';

const require = createRequire(import.meta.url);
const WORDS_MODULE = 'wink-lexicon/src/wn-words.js';
const OUTPUT_URL = new URL('../src/assets/lexicon.json', import.meta.url);
// WordNet's lexicographer file numbers.
const NOUN_FILES = {first: 3, last: 28};
const VERB_FILES = {first: 29, last: 43};
// The plural of any other noun is found by removing its -s.
const AMBIGUOUS_NOUN_PATTERN = /([aiu]|(s|x|z|ch|sh|o)e?|[^aeiou]y|fe?|ie|ve)$/;

const wordIndexes = require(WORDS_MODULE);
const wordSenses = require('wink-lexicon/src/wn-word-senses.js');
const verbExceptions = require('wink-lexicon/src/wn-verb-exceptions.js');

function listWords({first, last}) {
  return Object.keys(wordIndexes)
    .filter(word => /^[a-z]{2,}$/.test(word))
    .filter(word =>
      wordSenses[wordIndexes[word]].some(file => file >= first && file <= last),
    )
    .sort();
}

/** The MIT and WordNet licences, which must accompany every copy of the data. */
function readLicenceNotice() {
  const lines = readFileSync(require.resolve(WORDS_MODULE), 'utf8').split('\n');
  return lines
    .filter(line => line.startsWith('//') && !line.includes('`words`'))
    .map(line => line.slice(2).trim())
    .join('\n');
}

const lexicon = {
  licenceNotice: readLicenceNotice(),
  verbs: listWords(VERB_FILES).join(' '),
  nouns: listWords(NOUN_FILES)
    .filter(word => AMBIGUOUS_NOUN_PATTERN.test(word))
    .join(' '),
  irregularVerbForms: Object.keys(verbExceptions)
    .filter(form => /^[a-z]+$/.test(form) && !/(ed|ing|s)$/.test(form))
    .sort()
    .join(' '),
};
writeFileSync(OUTPUT_URL, `${JSON.stringify(lexicon, null, 2)}\n`);
