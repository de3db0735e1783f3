import {z} from 'zod';
import {CUE_LEVELS, goalSchema} from '@modules/goals';

export const AGE_GROUPS = ['all', 'child', 'adult'] as const;

const placeholderSchema = z.strictObject({
  name: z.string().regex(/^[a-z]+$/),
  label: z.string().min(1),
  /** The first suggestion is the initial value. */
  suggestions: z.tuple([z.string().min(1)], z.string().min(1)),
});

/**
 * `text` and `shortLabel` refer to `placeholders` as {name}. `text` also
 * contains {client}, {accuracy}, {cue} and {sessions}.
 */
export const goalTemplateSchema = z.strictObject({
  ...goalSchema.pick({id: true, domain: true, text: true, targetPct: true})
    .shape,
  ageGroup: z.enum(AGE_GROUPS),
  title: z.string().min(1),
  shortLabel: z.string().min(1),
  targetCueLevel: z.enum(CUE_LEVELS),
  placeholders: z.array(placeholderSchema).min(1),
});

export type GoalTemplate = z.infer<typeof goalTemplateSchema>;
export type TemplatePlaceholder = z.infer<typeof placeholderSchema>;
export type AgeGroup = (typeof AGE_GROUPS)[number];
