import {set} from 'date-fns/set';
import {z} from 'zod';
import {
  formatTypedDate,
  splitCalendarDate,
  toCalendarDate,
} from '@helpers/calendarDate';
import {paragraphSchema, requiredDateSchema} from '@helpers/formSchemas';
import {sampleStrings} from '@locales/samples';
import {fluencySampleSchema, type FluencySample} from '../types';
import {wordCountSchema} from './metrics';

export const sampleFormSchema = z.object({
  date: requiredDateSchema.refine(
    date => date <= toCalendarDate(Date.now()),
    sampleStrings.futureDate,
  ),
  wordCount: wordCountSchema,
  counts: fluencySampleSchema.shape.counts,
  transcript: paragraphSchema,
  notes: paragraphSchema,
});

export function createSampleFormValues(
  sample: FluencySample,
): z.input<typeof sampleFormSchema> {
  return {
    date: formatTypedDate(toCalendarDate(sample.date)),
    wordCount: String(sample.wordCount),
    counts: sample.counts,
    transcript: sample.transcript ?? '',
    notes: sample.notes,
  };
}

/** A changed date keeps the time of day, and so the order within a day. */
export function applySampleForm(
  sample: FluencySample,
  output: z.output<typeof sampleFormSchema>,
): FluencySample {
  const [year, month, day] = splitCalendarDate(output.date);
  return {
    ...sample,
    ...output,
    date: set(sample.date, {year, month: month - 1, date: day}).getTime(),
    transcript: output.transcript || null,
  };
}
