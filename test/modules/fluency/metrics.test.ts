import fc from 'fast-check';
import {calculateFluencyMetrics, DISFLUENCY_TYPES} from '@modules/fluency';
import {estimateWordCount} from '@modules/fluency/helpers/estimateWordCount';
import {countTaps} from '@modules/fluency/helpers/metrics';
import {buildCounts} from '../../support/measureFactories';

describe('calculateFluencyMetrics', () => {
  it.each([
    [29, 1000, 2.9, 'typical'],
    [30, 1000, 3, 'mild'],
    [49, 1000, 4.9, 'mild'],
    [50, 1000, 5, 'moderate'],
    [99, 1000, 9.9, 'moderate'],
    [100, 1000, 10, 'severe'],
  ])(
    '%i blocks in %i words is %d %%SLD, %s',
    (block, wordCount, pctSLD, severity) => {
      expect(
        calculateFluencyMetrics(buildCounts({block}), wordCount),
      ).toMatchObject({
        pctSLD,
        severity,
      });
    },
  );

  it('classifies the rounded %SLD that is shown', () => {
    // 3 / 101 is 2.97.
    expect(calculateFluencyMetrics(buildCounts({block: 3}), 101)).toMatchObject(
      {
        pctSLD: 3,
        severity: 'mild',
      },
    );
  });

  it('counts six of the nine types as stuttering-like', () => {
    expect(
      calculateFluencyMetrics(countTaps(DISFLUENCY_TYPES), 100),
    ).toMatchObject({
      pctSLD: 6,
      per100: 9,
    });
  });

  it('leaves phrase repetitions, revisions and interjections out of %SLD', () => {
    const counts = buildCounts({
      phraseRepetition: 1,
      revision: 1,
      interjection: 1,
    });
    expect(calculateFluencyMetrics(counts, 100).pctSLD).toBe(0);
  });

  it('throws when wordCount is 0', () => {
    expect(() => calculateFluencyMetrics(buildCounts(), 0)).toThrow(RangeError);
  });

  it('never gives a pctSLD above per100', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...DISFLUENCY_TYPES)),
        fc.integer({min: 1, max: 2000}),
        (taps, wordCount) => {
          const {pctSLD, per100} = calculateFluencyMetrics(
            countTaps(taps),
            wordCount,
          );
          return pctSLD <= per100;
        },
      ),
      {seed: 1},
    );
  });
});

describe('estimateWordCount', () => {
  it.each([
    ['', 0],
    ['Um, uh… hmm.', 0],
    ['I I I want that', 3],
    ['I-I-I want that', 3],
    ['We, um, we went home', 3],
    ['I want, I want the red one', 5],
    ['the dog saw the dog', 5],
    ["It’s it's 3:30", 2],
    ['Zoë went to the café', 5],
  ])('counts "%s" as %i', (transcript, expectedCount) => {
    expect(estimateWordCount(transcript)).toBe(expectedCount);
  });
});
