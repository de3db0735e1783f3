jest.mock('wink-lemmatizer', () => {
  throw new Error('wink-lemmatizer was evaluated');
});

it('does not evaluate the lexicon when the app is imported', () => {
  expect(() => require('../../../src/App')).not.toThrow();
});
