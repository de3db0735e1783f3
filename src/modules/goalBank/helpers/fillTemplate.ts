import {goalBankStrings as strings} from '@locales/goalBank';
import type {Goal} from '@modules/goals';
import type {GoalTemplate} from '../types';
import type {TemplateFormOutput, TemplateFormValues} from './templateForm';

const BLANK_VALUE = '____';

type TemplateValues = TemplateFormValues | TemplateFormOutput;

export interface TextSegment {
  text: string;
  isValue: boolean;
}

/** Splits `pattern` at its {tokens} and substitutes them; values are never rescanned. */
export function fillSegments(
  pattern: string,
  values: TemplateValues,
  firstName: string = strings.unnamedClient,
): TextSegment[] {
  const tokenValues: Record<string, string> = {
    ...values.placeholders,
    client: firstName,
    accuracy: `${values.targetPct || BLANK_VALUE}%`,
    cue: strings.cuePhrases[values.targetCueLevel],
    sessions: strings.sessionPhrase(
      String(values.requiredSessionCount || BLANK_VALUE),
    ),
  };
  // With a capture group, split() puts the token names at the odd indexes.
  return pattern
    .split(/\{(\w+)\}/)
    .map((part, index) =>
      index % 2 === 0
        ? {text: part, isValue: false}
        : {text: tokenValues[part]?.trim() || BLANK_VALUE, isValue: true},
    );
}

export function fillText(
  pattern: string,
  values: TemplateValues,
  firstName?: string,
): string {
  return fillSegments(pattern, values, firstName)
    .map(segment => segment.text)
    .join('');
}

/** Starts with a capital letter, unless it starts with a symbol such as /r/. */
export function fillShortLabel(
  template: GoalTemplate,
  values: TemplateValues,
): string {
  return fillText(template.shortLabel, values).replace(/^[a-z]/, letter =>
    letter.toUpperCase(),
  );
}

/** The initial values of the goal form. */
export function toGoalFields(
  template: GoalTemplate,
  output: TemplateFormOutput,
  firstName: string,
): Partial<Goal> {
  return {
    templateId: template.id,
    domain: template.domain,
    text: fillText(template.text, output, firstName),
    shortLabel: fillShortLabel(template, output),
    targetPct: output.targetPct,
    targetCueLevel: output.targetCueLevel,
    requiredSessionCount: output.requiredSessionCount,
  };
}
