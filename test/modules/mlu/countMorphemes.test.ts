import fc from 'fast-check';
import {
  analyzeUtterance,
  countMorphemes,
} from '@modules/mlu/helpers/countMorphemes';

const splitWords = (words: string) => words.split(' ');

it.each(
  splitWords(
    "bus bed thing is was has does his ours yes always glass circus morning nothing need red hundred went geese pants doggie birthday choo-choo gonna don't won't ain't let's unhappy o'clock constructor",
  ),
)('counts "%s" as one morpheme', word => {
  expect(countMorphemes(word)).toBe(1);
});

it.each(
  splitWords(
    'goed falled runned eated putted broked wented foots mouses mans sheeps',
  ),
)('counts the over-regularized "%s" as one morpheme', word => {
  expect(countMorphemes(word)).toBe(1);
});

it.each([
  ['jumped', 'jump ed'],
  ['hopping', 'hop ing'],
  ['hoping', 'hope ing'],
  ['lying', 'lie ing'],
  ['going', 'go ing'],
  ["goin'", 'go ing'],
  ['carried', 'carry ed'],
  ['texted', 'text ed'],
  ['babies', 'baby s'],
  ['buses', 'bus s'],
  ['knives', 'knife s'],
  ['runs', 'run s'],
  ["mommy's", "mommy 's"],
  ["babies'", "baby s 's"],
  ["he's", "he 's"],
  ["can't", "can n't"],
  ['cannot', "can n't"],
  ['didnt', "did n't"],
  ['thats', "that 's"],
  ["shouldn't've", "should n't 've"],
])('splits "%s" into %s', (word, expectedMorphemes) => {
  expect(analyzeUtterance(word).words[0]?.morphemes).toEqual(
    splitWords(expectedMorphemes),
  );
});

it.each([
  ['ignores capitals', "HE'S JUMPING", 4],
  ['reads curly apostrophes', 'Mommy’s car isn’t here', 6],
  [
    'keeps an unanalyzed contraction whole with a curly apostrophe',
    'I Don’t know',
    3,
  ],
  ['ignores punctuation', '“Look, two dogs!”', 4],
  [
    'does not read a closing quotation mark as a possessive',
    "say 'big dogs'",
    4,
  ],
  ['adds nothing for a noun in -ing', 'a building', 2],
  ['adds one for the same word as a verb', 'he is building', 4],
  ['skips fillers', 'um I uh want it', 3],
  ['counts a stuttered repetition once', 'I I um I want it', 3],
  ['counts a repeated phrase once', 'can I can I can I have it', 4],
  ['counts a title and its name as one word', "in Mrs. Jones's room", 4],
  ['does not inflect a joined name', 'I like Ninja_Turtles', 3],
  ['reads a progressive without its g', 'Im goin home', 5],
  ['reads an initial "lets" as "let\'s"', 'lets go', 2],
  ['inflects "lets" after a subject', 'she lets me', 4],
  ['reads an ampersand as a word', 'mom & dad', 3],
  ['returns 0 with the SALT mark X', 'I want X', 0],
  ['returns 0 with question marks for a word', 'I want the ???', 0],
  ['ignores question marks that end a word', 'what is that???', 3],
  ['counts each repetition for emphasis', 'no no no', 3],
  ['skips a false start in parentheses', '(he went) she jumped', 3],
  ['skips a word fragment', 'the ba- ball', 2],
  ['returns 0 for only fillers', 'Um, oh.', 0],
  ['returns 0 with an unintelligible word', 'I want XXX', 0],
  [
    'returns 0 with a bracketed unintelligible mark',
    'I want [unintelligible]',
    0,
  ],
  ['returns 0 for no words', ' ?! ', 0],
])('%s', (_name, utterance, expectedCount) => {
  expect(countMorphemes(utterance)).toBe(expectedCount);
});

it('returns a non-negative integer for any text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), text => {
      const count = countMorphemes(text);
      return Number.isInteger(count) && count >= 0;
    }),
    {seed: 1},
  );
});
