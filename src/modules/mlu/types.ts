import {z} from 'zod';
import {countSchema, idSchema, instantSchema} from '@database/fieldSchemas';

export const mluSampleSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  date: instantSchema,
  ageMonths: countSchema.nullable(),
  utterances: z.array(z.object({text: z.string(), morphemes: countSchema})),
  mlu: z.number(),
});

export type MluSample = z.infer<typeof mluSampleSchema>;
