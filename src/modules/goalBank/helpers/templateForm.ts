import {z} from 'zod';
import {lineSchema} from '@helpers/formSchemas';
import {goalBankStrings} from '@locales/goalBank';
import {
  CUE_LEVELS,
  DEFAULT_REQUIRED_SESSION_COUNT,
  goalFormSchema,
} from '@modules/goals';
import type {GoalTemplate} from '../types';

export const templateFormSchema = goalFormSchema
  .pick({targetPct: true, requiredSessionCount: true})
  .extend({
    targetCueLevel: z.enum(CUE_LEVELS),
    placeholders: z.record(
      z.string(),
      lineSchema.min(1, goalBankStrings.placeholderMissing),
    ),
  });

export type TemplateFormValues = z.input<typeof templateFormSchema>;
export type TemplateFormOutput = z.output<typeof templateFormSchema>;

export function toTemplateFormValues(
  template: GoalTemplate,
): TemplateFormValues {
  return {
    targetPct: String(template.targetPct),
    requiredSessionCount: String(DEFAULT_REQUIRED_SESSION_COUNT),
    targetCueLevel: template.targetCueLevel,
    placeholders: Object.fromEntries(
      template.placeholders.map(({name, suggestions}) => [
        name,
        suggestions[0],
      ]),
    ),
  };
}
