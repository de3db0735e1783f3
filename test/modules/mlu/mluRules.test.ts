import {calculateMlu} from '@modules/mlu';
import {findMluNorm, findNormPosition} from '@modules/mlu/helpers/mluNorms';
import {parseEntry} from '@modules/mlu/helpers/utterances';

const buildUtterances = (counts: number[]) =>
  counts.map(morphemes => ({text: 'word', morphemes}));

describe('calculateMlu', () => {
  it('leaves out an utterance with 0 morphemes', () => {
    expect(calculateMlu(buildUtterances([2, 0, 3, 3]))).toEqual({
      mlu: 2.67,
      utteranceCount: 3,
      morphemeCount: 8,
    });
  });

  it('returns a null mlu when no utterance counts', () => {
    expect(calculateMlu(buildUtterances([0])).mlu).toBeNull();
  });
});

describe('norms', () => {
  it.each([null, 0, 17, 73])('has no norm at %s months', ageMonths => {
    expect(findMluNorm(ageMonths)).toBeNull();
  });

  it.each([
    [18, 0.98, 1.63, 'Miller & Chapman (1981)'],
    [36, 2.47, 3.85, 'Miller & Chapman (1981)'],
    [47, 3.37, 5.21, 'Miller & Chapman (1981)'],
    [48, 3.81, 5.33, 'Rice et al. (2010)'],
    [72, 4.32, 5.82, 'Rice et al. (2010)'],
  ])(
    'at %i months spans %d to %d, from %s',
    (ageMonths, minimum, maximum, sourceCitation) => {
      expect(findMluNorm(ageMonths)).toMatchObject({
        minimum,
        maximum,
        sourceCitation,
      });
    },
  );

  it('has a mean that never falls from 18 to 72 months', () => {
    const means = Array.from(
      {length: 55},
      (_, index) => findMluNorm(18 + index)!.mean,
    );
    expect(means).toEqual([...means].sort((first, second) => first - second));
  });

  it.each([
    [2.46, 'below'],
    [2.47, 'within'],
    [3.85, 'within'],
    [3.86, 'above'],
  ])('positions an MLU of %d at 36 months as %s', (mlu, expectedPosition) => {
    expect(findNormPosition(mlu, 36)).toBe(expectedPosition);
  });
});

describe('parseEntry', () => {
  it('drops blank lines, list numbers and speaker codes', () => {
    expect(
      parseEntry('1. dog run\r\n\r\n*CHI:\the jumped\n...\n2 dogs', 0).lines,
    ).toEqual(['dog run', 'he jumped', '2 dogs']);
  });

  it('refuses a line above 500 characters', () => {
    expect(parseEntry('a'.repeat(501), 0).errorMessage).toMatch(
      /500 characters/,
    );
  });

  it('refuses the utterance after the 1,000th', () => {
    expect(parseEntry('dog', 999).lines).toEqual(['dog']);
    expect(parseEntry('dog', 1000).errorMessage).toMatch(/1,000 utterances/);
  });
});

it.each([
  ['colon codes', 'E: what happened?\nC: he fell\nMom: oh no\nc: I sad'],
  ['CHAT', '@Begin\n*CHI:\the fell\n%mor:\tpro|he\n*MOT:\toh\n*CHI:\tI sad'],
  ['SALT', '$ Child, Examiner\nE what happened?\nC he fell\nC I sad'],
  ['no codes', 'he fell\nI sad'],
])('keeps only the child’s lines of a transcript with %s', (_format, text) => {
  expect(parseEntry(text, 0).lines).toEqual(['he fell', 'I sad']);
});
