import {z} from 'zod';
import {countSchema, idSchema, instantSchema} from '@database/fieldSchemas';
import type {SampleDraft} from '@modules/samples';

export const STUTTERING_LIKE_TYPES = [
  'partWordRepetition',
  'wholeWordRepetition',
  'prolongation',
  'block',
  'brokenWord',
  'tensePause',
] as const;
export const OTHER_DISFLUENCY_TYPES = [
  'phraseRepetition',
  'revision',
  'interjection',
] as const;
export const DISFLUENCY_TYPES = [
  ...STUTTERING_LIKE_TYPES,
  ...OTHER_DISFLUENCY_TYPES,
] as const;

/** A name inside the audio directory; never a path or a URL. */
export const audioFileNameSchema = z.string().regex(/^[a-z0-9-]+\.m4a$/);

export const fluencySampleSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  date: instantSchema,
  counts: z.record(z.enum(DISFLUENCY_TYPES), countSchema),
  wordCount: z.int().min(1),
  audioUri: audioFileNameSchema.nullable(),
  audioDurationMs: countSchema.optional(),
  transcript: z.string().nullable(),
  notes: z.string(),
  pctSLD: z.number(),
  per100: z.number(),
  severity: z.enum(['typical', 'mild', 'moderate', 'severe']),
});

export type FluencySample = z.infer<typeof fluencySampleSchema>;
export type DisfluencyType = (typeof DISFLUENCY_TYPES)[number];
export type DisfluencyCounts = FluencySample['counts'];
export type Severity = FluencySample['severity'];
export type FluencyMetrics = Pick<
  FluencySample,
  'pctSLD' | 'per100' | 'severity'
>;

export interface FluencyDraft extends SampleDraft {
  /** In the order of entry, for undo. */
  taps: DisfluencyType[];
  wordCountText: string;
  /** True while `wordCountText` is a transcript's estimate that was not edited. */
  isWordCountEstimated: boolean;
  /** `durationMs` is null until the recorder has finalised the file. */
  recording: {fileName: string; durationMs: number | null} | null;
  transcript: string | null;
  notes: string;
}
