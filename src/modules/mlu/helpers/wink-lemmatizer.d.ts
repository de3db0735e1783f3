declare module 'wink-lemmatizer' {
  /** Each function returns its argument when WordNet has no shorter base form. */
  const lemmatizer: {
    noun(word: string): string;
    verb(word: string): string;
  };
  export default lemmatizer;
}
