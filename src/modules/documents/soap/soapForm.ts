import {z} from 'zod';
import type {CalendarDate} from '@helpers/calendarDate';
import {paragraphSchema, requiredDateSchema} from '@helpers/formSchemas';
import {soapStrings} from '@locales/soap';

/** The favorable adjectives, then the unfavorable ones. */
export const ADJECTIVE_GROUPS = [
  ['alert', 'cooperative', 'engaged'],
  ['tired', 'distracted', 'frustrated'],
] as const;
export const REPORT_PHRASES = [
  'neededBreaks',
  'noConcerns',
  'practiced',
  'caregiverProgress',
] as const;
export const SUBJECTIVE_PHRASES = [
  ...ADJECTIVE_GROUPS[0],
  ...ADJECTIVE_GROUPS[1],
  ...REPORT_PHRASES,
] as const;
export const PROGRESS_STATEMENTS = [
  'progressing',
  'steady',
  'mixed',
  'lower',
  'criterionMet',
  'baseline',
] as const;
export const PLAN_CHOICES = ['continue', 'modify', 'discharge'] as const;

const soapFieldsSchema = z.object({
  date: requiredDateSchema,
  phrases: z.array(z.enum(SUBJECTIVE_PHRASES)),
  subjective: paragraphSchema,
  objective: paragraphSchema,
  progressStatement: z.enum(PROGRESS_STATEMENTS).nullable(),
  assessment: paragraphSchema,
  planChoice: z.enum(PLAN_CHOICES).nullable(),
  plan: paragraphSchema,
});

export type SoapFormValues = z.input<typeof soapFieldsSchema>;
export type SoapFields = z.output<typeof soapFieldsSchema>;
export type ProgressStatement = (typeof PROGRESS_STATEMENTS)[number];

export function createSoapSchema(
  latestDate: CalendarDate,
): z.ZodType<SoapFields, SoapFormValues> {
  return soapFieldsSchema.refine(({date}) => date <= latestDate, {
    path: ['date'],
    message: soapStrings.futureDate,
  });
}
