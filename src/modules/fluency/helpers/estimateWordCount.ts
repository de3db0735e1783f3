import {findRepeatedTailLength} from '@helpers/findRepeatedTailLength';
import {isFiller, splitIntoWords} from '@helpers/spokenWords';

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
