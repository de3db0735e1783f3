jest.mock('../../../src/assets/lexicon.json', () => {
  throw new Error('lexicon.json was evaluated');
});

it('does not evaluate the lexicon when the app is imported', () => {
  expect(() => require('../../../src/App')).not.toThrow();
});
