import {isFiller, splitIntoWords} from '@helpers/spokenWords';

const MAX_REPEATED_PHRASE_LENGTH = 4;

function findRepeatedTailLength(words: readonly string[]): number {
  for (let length = 1; length <= MAX_REPEATED_PHRASE_LENGTH; length += 1) {
    const tail = words.slice(-length).join(' ');
    if (tail === words.slice(-2 * length, -length).join(' ')) {
      return length;
    }
  }
  return 0;
}

/** Leaves out fillers, and counts an immediately repeated word or phrase once. */
export function estimateWordCount(transcript: string): number {
  const keptWords: string[] = [];
  for (const word of splitIntoWords(transcript.toLowerCase())) {
    if (!isFiller(word)) {
      keptWords.push(word);
      keptWords.length -= findRepeatedTailLength(keptWords);
    }
  }
  return keptWords.length;
}
