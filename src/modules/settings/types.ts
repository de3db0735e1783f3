import {z} from 'zod';
import {instantSchema} from '@database/fieldSchemas';
import {lineSchema} from '@helpers/formSchemas';

export const clinicianSchema = z.object({
  clinicianName: lineSchema,
  clinicianCredentials: lineSchema,
});

export const settingsSchema = clinicianSchema.extend({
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
