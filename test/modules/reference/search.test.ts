import fc from 'fast-check';
import type {SearchTopics, TextSegment} from '@modules/reference';
import {TOPICS} from '../../../src/modules/reference/content';
import {createTopicSearch} from '../../../src/modules/reference/helpers/createTopicSearch';
import {createExcerpt} from '../../../src/modules/reference/helpers/highlightTerms';

let searchTopics: SearchTopics;

beforeAll(async () => {
  searchTopics = await createTopicSearch(TOPICS);
});

function formatSegments(segments: TextSegment[] = []) {
  return segments
    .map(({text, isMatch}) => (isMatch ? `[${text}]` : text))
    .join('');
}

function findTopicIds(query: string) {
  return searchTopics(query).matches.map(match => match.topic.id);
}

describe('searchTopics', () => {
  it.each([
    ['PAS', 'pas'],
    ['fees', 'vfss-fees'],
    ['ALS', 'als-communication'],
    ['s/z', 'mpt-sz-norms'],
    ['lidc', 'preschool-stuttering-programs'],
    ['lidcome', 'preschool-stuttering-programs'],
    ['mendelson', 'dysphagia-management'],
    ['vocal hygeine', 'vocal-hygiene'],
    ['minced', 'iddsi'],
    ["reinke's", 'voice-disorders'],
    ['ɚ', 'ipa-chart'],
  ])('ranks first for %j the topic %s', (query, expectedId) => {
    expect(findTopicIds(query)[0]).toBe(expectedId);
  });

  it('ranks each topic first for its own title', () => {
    expect(TOPICS.map(topic => findTopicIds(topic.title)[0])).toEqual(
      TOPICS.map(topic => topic.id),
    );
  });

  it('counts the matches beyond limit', () => {
    const {matches, totalCount} = searchTopics('voice', 2);

    expect(matches).toHaveLength(2);
    expect(totalCount).toBe(findTopicIds('voice').length);
  });

  it('requires every term', () => {
    expect(findTopicIds('lidcombe barium')).toEqual([]);
  });

  it('applies no typo tolerance to a number', () => {
    expect(findTopicIds('92604')).toEqual([]);
  });

  it('does not correct "aphasia" to "aphonia"', () => {
    const excerpts = searchTopics('aphasia').matches.map(match =>
      formatSegments(match.excerpt),
    );

    expect(excerpts.join()).not.toContain('[aphonia]');
  });

  it('takes the excerpt from a term that the title lacks', () => {
    expect(
      formatSegments(searchTopics('iddsi 4').matches[0]?.excerpt),
    ).toContain('[4]');
  });

  it('highlights the corrected term in an excerpt without Markdown', () => {
    expect(formatSegments(searchTopics('frontng').matches[0]?.excerpt)).toBe(
      '[Fronting]: cap → tap · 3;6 · 5',
    );
  });

  it('highlights a prefix match in the title', () => {
    expect(formatSegments(searchTopics('hygi').matches[0]?.title)).toBe(
      'Vocal [hygiene]',
    );
  });

  it('accepts any text', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary', maxLength: 200}), query => {
        expect(searchTopics(query).matches).toBeInstanceOf(Array);
      }),
      {seed: 1},
    );
  });
});

describe('createExcerpt', () => {
  it('starts four words before a late match', () => {
    expect(formatSegments(createExcerpt('a b c d e f g h i j', ['i']))).toBe(
      '…e f g h [i] j',
    );
  });
});
