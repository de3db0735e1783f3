import {z} from 'zod';
import {calendarDateSchema} from '@database/fieldSchemas';
import type {DisorderArea} from '@modules/sessions';

export const BILLING_CATEGORIES = [
  'treatment',
  'evaluation',
  'fluency',
  'dysphagia',
  'voice',
  'aac',
  'cognition',
  'modifier',
  'diagnosis',
] as const;

export const billingCodeSchema = z.strictObject({
  code: z.string().min(2),
  system: z.enum(['cpt', 'hcpcs', 'icd10', 'modifier']),
  /** For CPT, the app's own label: the official descriptors are licensed. */
  descriptor: z.string().min(1),
  category: z.enum(BILLING_CATEGORIES),
  /** Lists a procedure under this category as well as its own. */
  serviceType: z.enum(['evaluation', 'treatment']).optional(),
  /** Absent for an untimed code. */
  unitDurationMinutes: z.int().positive().optional(),
  /** Present for an add-on code. */
  baseCode: z.string().optional(),
  validFromDate: calendarDateSchema.optional(),
  validThroughDate: calendarDateSchema.optional(),
  replacementCodes: z.array(z.string()).optional(),
  relatedCodes: z.array(z.string()).optional(),
  modifierCodes: z.array(z.string()).optional(),
  /** Search terms that the descriptor lacks. */
  keywords: z.string().optional(),
  tips: z.array(z.string().min(1)),
});

export type BillingCode = z.infer<typeof billingCodeSchema>;
export type BillingCategory = (typeof BILLING_CATEGORIES)[number];
export type CodeValidity = 'upcoming' | 'valid' | 'ended';
export type MinutesByArea = Partial<Record<DisorderArea, number>>;

export interface ClaimLine {
  code: string;
  unitCount: number;
}

export type BillingSuggestion =
  | {
      basis: 'timed' | 'combined' | 'untimed' | 'group';
      lines: ClaimLine[];
    }
  | {basis: 'no_minutes' | 'too_short' | 'no_rule'; lines?: undefined};
