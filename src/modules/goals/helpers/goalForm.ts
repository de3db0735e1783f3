import {z} from 'zod';
import {formatTypedDate} from '@helpers/calendarDate';
import {
  createOptionalNumberSchema,
  createRequiredNumberSchema,
  lineSchema,
  optionalDateSchema,
  paragraphSchema,
} from '@helpers/formSchemas';
import {goalStrings} from '@locales/goals';
import {GOAL_DOMAINS, goalSchema, type Goal} from '../types';
import {GOAL_DEFAULTS} from './createGoal';

const MAX_REQUIRED_SESSION_COUNT = 99;
const {errors} = goalStrings;

export const goalFormSchema = goalSchema
  .pick({targetCueLevel: true, status: true})
  .extend({
    text: paragraphSchema.min(1, errors.textMissing),
    domain: z
      .enum(GOAL_DOMAINS)
      .nullable()
      .pipe(z.enum(GOAL_DOMAINS, errors.domainMissing)),
    shortLabel: lineSchema,
    baselinePct: createOptionalNumberSchema({
      minimum: 0,
      maximum: 100,
      isInteger: false,
      message: errors.baselinePct,
    }),
    baselineDescription: paragraphSchema,
    targetPct: createRequiredNumberSchema({
      minimum: 1,
      maximum: 100,
      isInteger: false,
      message: errors.targetPct,
    }),
    requiredSessionCount: createRequiredNumberSchema({
      minimum: 1,
      maximum: MAX_REQUIRED_SESSION_COUNT,
      message: errors.requiredSessionCount(MAX_REQUIRED_SESSION_COUNT),
    }),
    targetDate: optionalDateSchema,
  });

export type GoalFormValues = z.input<typeof goalFormSchema>;
export type GoalFormOutput = z.output<typeof goalFormSchema>;

export function toGoalFormValues(fields: Partial<Goal>): GoalFormValues {
  const goal = {text: '', domain: null, ...GOAL_DEFAULTS, ...fields};
  return {
    ...goal,
    baselinePct: String(goal.baselinePct ?? ''),
    targetPct: String(goal.targetPct),
    requiredSessionCount: String(goal.requiredSessionCount),
    targetDate: formatTypedDate(goal.targetDate),
  };
}
