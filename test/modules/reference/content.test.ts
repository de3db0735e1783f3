import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import sources from '@assets/reference/sources.json';
import {getBillingCode} from '@modules/billing';
import {referenceTopicSchema} from '@modules/reference';
import {getTopic, TOPICS} from '../../../src/modules/reference/content';
import {layOutColumns} from '../../../src/modules/reference/helpers/layOutColumns';
import {splitSections} from '../../../src/modules/reference/helpers/splitSections';

describe.each(TOPICS)('topic $id', topic => {
  const sections = splitSections(topic);
  const headings = sections.map(section => section.heading);

  it('matches referenceTopicSchema', () => {
    expect(referenceTopicSchema.parse(topic)).toEqual(topic);
  });

  it('has at least three distinct sections with text', () => {
    expect(new Set(headings).size).toBe(sections.length);
    expect(
      sections.filter(section => section.markdown !== '').length,
    ).toBeGreaterThanOrEqual(3);
  });

  it('references existing sections, codes and an existing icon', () => {
    expect(headings).toEqual(
      expect.arrayContaining(Object.keys(topic.figures ?? {})),
    );
    expect(() => topic.billingCodes?.map(getBillingCode)).not.toThrow();
    expect(glyphMap).toHaveProperty(topic.icon);
  });

  it('has no link, image, HTML or subheading', () => {
    expect(topic.bodyMarkdown).not.toMatch(/\]\(|https?:|<\w|^###/m);
  });

  it('has the same cell count in each row of a table', () => {
    for (const table of topic.bodyMarkdown.match(/(^\|.*\n?)+/gm) ?? []) {
      const rows = table.trim().split('\n');
      expect(new Set(rows.map(row => row.split('|').length)).size).toBe(1);
    }
  });
});

describe('TOPICS', () => {
  it('has no duplicate id', () => {
    expect(new Set(TOPICS.map(topic => topic.id)).size).toBe(TOPICS.length);
  });

  it('cites exactly the listed sources', () => {
    expect(new Set(TOPICS.flatMap(topic => topic.sourceIds))).toEqual(
      new Set(Object.keys(sources)),
    );
  });

  it('charts each consonant in the year that the table gives', () => {
    const {figures, bodyMarkdown} = getTopic('consonant-acquisition');
    const figure = figures?.['Age of acquisition'];
    const consonants = figure?.type === 'acquisition' ? figure.consonants : [];

    for (const years of [2, 3, 4, 5, 6]) {
      const symbols = consonants
        .filter(({meanAgeMonths}) => Math.floor(meanAgeMonths / 12) === years)
        .map(({symbol}) => symbol);
      expect(bodyMarkdown).toContain(`${years};11 | ${symbols.join(', ')} |`);
    }
  });
});

describe('layOutColumns', () => {
  const rows = [
    ['Process', 'Bowen', 'Lowe'],
    ['Final consonant deletion', '3;3', '4'],
  ];

  it('lays out short cells as a grid on a 320-wide phone', () => {
    expect(layOutColumns(rows, 256, 1)).toHaveLength(3);
  });

  it('returns null when fontScale makes the words too wide', () => {
    expect(layOutColumns(rows, 256, 2)).toBeNull();
  });

  it('returns null for three columns of sentences', () => {
    const sentence = 'Hold the larynx at the top of the swallow';

    expect(layOutColumns([...rows, ['a', 'b', sentence]], 600, 1)).toBeNull();
  });
});
