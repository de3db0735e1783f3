const FILLER_PATTERN = /^(u+h+m*|u+m+|e+r+m*|a+h+|o+h+|e+h+|h+m+|m{2,})$/;

/** True for a lower-case filled pause, such as "um" or "hmm". */
export function isFiller(word: string): boolean {
  return word !== 'err' && FILLER_PATTERN.test(word);
}

/** Makes every kind of apostrophe a straight one. */
export function normalizeApostrophes(text: string): string {
  return text.replace(/[‘’ʼ`´]/g, "'");
}

/** Splits on white space and punctuation. Apostrophes, hyphens and numbers stay whole. */
export function splitIntoWords(text: string): string[] {
  return (
    normalizeApostrophes(text)
      .replace(/--+/g, ' ')
      .match(/[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}'_-]|[.,:](?=\d))*/gu) ?? []
  );
}
