import {z} from 'zod';
import {lineSchema} from '@helpers/formSchemas';

export const clinicianSchema = z.object({
  clinicianName: lineSchema,
  clinicianCredentials: lineSchema,
});

export interface Settings extends z.infer<typeof clinicianSchema> {
  lockEnabled: boolean;
  /** Epoch milliseconds. */
  lastBackupAt: number | null;
}

export const DEFAULT_SETTINGS: Settings = {
  clinicianName: '',
  clinicianCredentials: '',
  lockEnabled: false,
  lastBackupAt: null,
};
