import {z} from 'zod';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
} from '@database/fieldSchemas';

export const CLIENT_SETTINGS = [
  'school',
  'hospital',
  'private',
  'snf',
  'telepractice',
] as const;
export const CLIENT_STATUSES = ['active', 'discharged'] as const;
export const SERVICE_PERIODS = ['week', 'month'] as const;
export const MAX_GROUP_SIZE = 8;

export const clientSchema = z.object({
  id: idSchema,
  firstName: z.string().min(1),
  lastInitialOrName: z.string(),
  dob: calendarDateSchema.nullable(),
  /** The first diagnosis is the primary one. */
  diagnoses: z.array(z.string()),
  setting: z.enum(CLIENT_SETTINGS).nullable(),
  siteName: z.string(),
  status: z.enum(CLIENT_STATUSES),
  notes: z.string(),
  precautions: z.string(),
  planReviewDate: calendarDateSchema.nullable(),
  reevaluationDate: calendarDateSchema.nullable(),
  serviceMinutes: z.int().min(1).nullable(),
  servicePeriod: z.enum(SERVICE_PERIODS),
  dischargedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Client = z.infer<typeof clientSchema>;
export type ClientSetting = (typeof CLIENT_SETTINGS)[number];
export type ClientStatus = (typeof CLIENT_STATUSES)[number];
