import type {Client} from '../types';

/** Fills every field that `fields` leaves out with its default. */
export function createClient(
  fields: Pick<Client, 'id' | 'firstName'> & Partial<Client>,
  now: number,
): Client {
  return {
    lastInitialOrName: '',
    dob: null,
    diagnoses: [],
    setting: null,
    siteName: '',
    status: 'active',
    notes: '',
    precautions: '',
    planReviewDate: null,
    reevaluationDate: null,
    serviceMinutes: null,
    servicePeriod: 'week',
    dischargedAt: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
}
