import {selectSamplePair} from '@modules/fluency';
import {buildClient} from '../../support/factories';
import {buildFluencySample} from '../../support/measureFactories';

const client = buildClient();
const samples = ['a', 'b', 'c', 'd'].map(id =>
  buildFluencySample(client, {id}),
);

it.each([
  [[undefined], ['c', 'd']],
  [['c'], ['b', 'c']],
  [['a'], ['a', 'b']],
  [
    ['d', 'a'],
    ['a', 'd'],
  ],
  [
    ['deleted', 'b'],
    ['a', 'b'],
  ],
])('selects for the chosen ids %j the pair %j', (chosenIds, expectedIds) => {
  expect(selectSamplePair(samples, chosenIds)?.map(({id}) => id)).toEqual(
    expectedIds,
  );
});

it.each([0, 1])('returns null for %i samples', sampleCount => {
  expect(selectSamplePair(samples.slice(0, sampleCount), ['a'])).toBeNull();
});
