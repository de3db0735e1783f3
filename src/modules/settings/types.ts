import {z} from 'zod';
import {instantSchema} from '@database/fieldSchemas';

export const settingsSchema = z.object({
  clinicianName: z.string(),
  clinicianCredentials: z.string(),
  lockEnabled: z.boolean(),
  lastBackupAt: instantSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  clinicianName: '',
  clinicianCredentials: '',
  lockEnabled: false,
  lastBackupAt: null,
};
