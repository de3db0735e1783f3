import {clinicalTerms} from '@locales/clinicalTerms';
import {soapText} from '@locales/soap';
import type {CueLevel, Goal} from '@modules/goals';

/** Adds a full stop unless `text` is empty or already ends a sentence. */
export function endSentence(text: string): string {
  return text === '' || /[.!?…:]["”’')]*$/.test(text) ? text : `${text}.`;
}

/** A goal without a short label gives its whole text as `label`, which is quoted to set it apart from the result. */
export function formatLabel(label: string, goal: Goal | undefined): string {
  const trimmedLabel = label.replace(/\s+/g, ' ').replace(/[.: ]+$/, '');
  return label === goal?.text
    ? soapText.quotedGoal(trimmedLabel)
    : trimmedLabel;
}

export function appendCuePhrase(
  text: string,
  cueLevel: CueLevel | null,
): string {
  return cueLevel === null
    ? text
    : `${text} ${clinicalTerms.cuePhrases[cueLevel]}`;
}
