import type {z} from 'zod';
import {formatTypedDate, toCalendarDate} from '@helpers/calendarDate';
import {
  createOptionalNumberSchema,
  lineSchema,
  optionalDateSchema,
  paragraphSchema,
} from '@helpers/formSchemas';
import {clientStrings} from '@locales/clients';
import {clientSchema, type Client} from '../types';
import {
  addDiagnosis,
  applyClientStatus,
  findDobError,
  MAX_SERVICE_MINUTES,
} from './clientRules';

const {errors} = clientStrings;

export const clientFormSchema = clientSchema
  .pick({diagnoses: true, setting: true, servicePeriod: true, status: true})
  .extend({
    firstName: lineSchema.min(1, errors.firstNameMissing),
    lastInitialOrName: lineSchema,
    dob: optionalDateSchema.superRefine((dob, context) => {
      const message = dob && findDobError(dob, toCalendarDate(Date.now()));
      if (message) {
        context.addIssue(message);
      }
    }),
    /** Typed but not yet added to `diagnoses`; saving adds it. */
    otherDiagnosis: lineSchema,
    siteName: lineSchema,
    precautions: paragraphSchema,
    notes: paragraphSchema,
    planReviewDate: optionalDateSchema,
    reevaluationDate: optionalDateSchema,
    serviceMinutes: createOptionalNumberSchema({
      minimum: 1,
      maximum: MAX_SERVICE_MINUTES,
      message: errors.serviceMinutes(MAX_SERVICE_MINUTES),
    }),
  });

export type ClientFormValues = z.input<typeof clientFormSchema>;
export type ClientFormOutput = z.output<typeof clientFormSchema>;

export function toClientFormValues(client: Client): ClientFormValues {
  return {
    ...client,
    dob: formatTypedDate(client.dob),
    otherDiagnosis: '',
    planReviewDate: formatTypedDate(client.planReviewDate),
    reevaluationDate: formatTypedDate(client.reevaluationDate),
    serviceMinutes: String(client.serviceMinutes ?? ''),
  };
}

export function applyClientForm(
  client: Client,
  {otherDiagnosis, diagnoses, status, ...fields}: ClientFormOutput,
  now: number,
): Client {
  return applyClientStatus(
    {...client, ...fields, diagnoses: addDiagnosis(diagnoses, otherDiagnosis)},
    status,
    now,
  );
}
