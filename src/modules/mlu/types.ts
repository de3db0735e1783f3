import {z} from 'zod';
import {countSchema, idSchema, instantSchema} from '@database/fieldSchemas';

const utteranceSchema = z.object({
  text: z.string(),
  /** An utterance with 0 morphemes is left out of the MLU. */
  morphemes: countSchema,
  /** The count of each word. Present only when the clinician overrode one. */
  wordMorphemes: z.array(countSchema).optional(),
});

export const mluSampleSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  date: instantSchema,
  ageMonths: countSchema.nullable(),
  utterances: z.array(utteranceSchema),
  mlu: z.number(),
});

export type Utterance = z.infer<typeof utteranceSchema>;
export type MluSample = z.infer<typeof mluSampleSchema>;
