import {z} from 'zod';
import {countSchema, instantSchema} from '@database/fieldSchemas';
import {audioFileNameSchema} from '@modules/fluency';
import {clinicianSchema} from '@modules/settings';
import {
  MAX_COUNTDOWN_MS,
  MAX_PRESET_COUNT,
  MIN_COUNTDOWN_MS,
} from '@modules/timers';

export const FORMAT_VERSION = 1;
export const MANIFEST_NAME = 'manifest.json';
export const MANIFEST_DIGEST_NAME = 'manifest.sha256';
/** Zip does not encrypt entry names, so they are only sequence numbers. */
export const DATA_FILE_PATTERN = /^\d{1,9}\.dat$/;

const dataFileSchema = z.object({
  fileName: z.string().regex(DATA_FILE_PATTERN),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: instantSchema.min(0).max(Date.UTC(9999, 0)),
  clinician: clinicianSchema,
  timerPreferences: z.object({
    presetsMs: z
      .array(z.int().min(MIN_COUNTDOWN_MS).max(MAX_COUNTDOWN_MS))
      .max(MAX_PRESET_COUNT),
    hasSound: z.boolean(),
  }),
  /** Each page is a JSON array of one table's rows, in insertion order. */
  pages: z.array(
    dataFileSchema.extend({tableName: z.string(), rowCount: countSchema}),
  ),
  recordings: z.array(dataFileSchema.extend({audioUri: audioFileNameSchema})),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type DataFile = z.infer<typeof dataFileSchema>;
export type Page = Manifest['pages'][number];

/** An extracted backup that passed every check. `directory` holds plaintext. */
export interface VerifiedBackup {
  directory: string;
  manifest: Manifest;
}

export interface BackupArchive {
  path: string;
  fileName: string;
  byteCount: number;
  manifest: Manifest;
}

export interface RecordCounts {
  clients: number;
  goals: number;
  sessions: number;
  measures: number;
  homePrograms: number;
  recordings: number;
}

export interface BackupProgress {
  phase: 'collecting' | 'encrypting' | 'decrypting' | 'verifying' | 'restoring';
  /** Null while the archiver works, because it reports no progress. */
  completedFraction: number | null;
}

export type ProgressListener = (progress: BackupProgress) => void;
