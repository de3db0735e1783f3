import {clinicalTerms} from '@locales/clinicalTerms';
import type {CueLevel} from '@modules/goals';

/** Adds a full stop unless `text` is empty or already ends a sentence. */
export function endSentence(text: string): string {
  return text === '' || /[.!?…:]["”’')]*$/.test(text) ? text : `${text}.`;
}

/** A goal without a short label gives a whole sentence as its label. */
export function trimLabel(label: string): string {
  return label.replace(/\s+/g, ' ').replace(/[.: ]+$/, '');
}

export function appendCuePhrase(
  text: string,
  cueLevel: CueLevel | null,
): string {
  return cueLevel === null
    ? text
    : `${text} ${clinicalTerms.cuePhrases[cueLevel]}`;
}
