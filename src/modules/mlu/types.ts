import {z} from 'zod';
import {countSchema, idSchema, instantSchema} from '@database/fieldSchemas';
import type {SampleDraft} from '@modules/samples';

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

export interface AnalyzedWord {
  /** As it was typed. */
  text: string;
  /** Empty when the word is skipped. */
  morphemes: string[];
  skipReason: 'filler' | 'repetition' | 'falseStart' | 'unintelligible' | null;
}

export interface UtteranceAnalysis {
  words: AnalyzedWord[];
  isUnintelligible: boolean;
  morphemeCount: number;
}

export type AnalyzeUtterance = (text: string) => UtteranceAnalysis;

export interface MluDraft extends SampleDraft {
  /** Null takes the age from the client's date of birth. */
  ageText: string | null;
  utterances: Utterance[];
  /** Typed, and not yet added to `utterances`. */
  entryText: string;
}
