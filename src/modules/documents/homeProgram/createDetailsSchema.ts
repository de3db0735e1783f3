import {z} from 'zod';
import {
  createRequiredNumberSchema,
  lineSchema,
  paragraphSchema,
} from '@helpers/formSchemas';
import {homeProgramStrings as strings} from '@locales/homeProgram';
import type {Goal} from '@modules/goals';
import {
  MAX_PRACTICE_MINUTES,
  MAX_TIMES_PER_WEEK,
  type HomeProgramDetails,
} from '../types';

export type DetailsFormValues = Omit<
  HomeProgramDetails,
  'timesPerWeek' | 'minutes'
> & {
  timesPerWeek: string;
  minutes: string;
};

function createCountSchema(maximum: number): z.ZodType<number, string> {
  return createRequiredNumberSchema({
    minimum: 1,
    maximum,
    message: strings.invalidRange(maximum),
  });
}

export function hasSwallowingGoal(goals: Goal[], goalIds: string[]): boolean {
  return goals.some(
    goal => goal.domain === 'swallowing' && goalIds.includes(goal.id),
  );
}

export function createDetailsSchema(
  goals: Goal[],
): z.ZodType<HomeProgramDetails, DetailsFormValues> {
  return z
    .object({
      goalIds: z.array(z.string()).min(1, strings.goalsRequired),
      timesPerWeek: createCountSchema(MAX_TIMES_PER_WEEK),
      minutes: createCountSchema(MAX_PRACTICE_MINUTES),
      clinicianName: lineSchema.min(1, strings.clinicianRequired),
      caregiverNote: paragraphSchema,
      swallowingInstructions: paragraphSchema,
    })
    .refine(
      details =>
        details.swallowingInstructions !== '' ||
        !hasSwallowingGoal(goals, details.goalIds),
      {
        path: ['swallowingInstructions'],
        message: strings.swallowingRequired,
      },
    );
}
