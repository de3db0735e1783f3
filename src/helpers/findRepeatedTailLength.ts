const MAX_REPEATED_PHRASE_LENGTH = 4;

/** The length of the word or phrase that `words` ends with twice in a row, or 0. */
export function findRepeatedTailLength(words: readonly string[]): number {
  for (let length = 1; length <= MAX_REPEATED_PHRASE_LENGTH; length += 1) {
    const tail = words.slice(-length).join(' ');
    if (tail === words.slice(-2 * length, -length).join(' ')) {
      return length;
    }
  }
  return 0;
}
