import type {CalendarDate} from '@helpers/calendarDate';
import {normalizeSearchText} from '@helpers/text';
import {clientStrings} from '@locales/clients';
import type {Client, ClientStatus} from '../types';
import {calculateAgeMonths} from './age';
import {formatClientName} from './clientName';

const MAX_AGE_YEARS = 120;
export const MAX_SERVICE_MINUTES = 9999;
export const COMMON_DIAGNOSES: readonly string[] =
  clientStrings.commonDiagnoses;

/** Returns the message for the clinician, or null when `dob` is acceptable. */
export function findDobError(
  dob: CalendarDate,
  today: CalendarDate,
): string | null {
  if (dob > today) {
    return clientStrings.errors.dobInFuture;
  }
  return Math.floor(calculateAgeMonths(dob, today) / 12) > MAX_AGE_YEARS
    ? clientStrings.errors.dobTooEarly(MAX_AGE_YEARS)
    : null;
}

/** Equal for the same name and `dob`, ignoring case, accents and apostrophes. */
function getClientIdentityKey(
  client: Pick<Client, 'firstName' | 'lastInitialOrName' | 'dob'>,
): string {
  return `${normalizeSearchText(formatClientName(client))}|${client.dob ?? ''}`;
}

/** True when saving `client` would newly give two of `savedClients` one identity key. */
export function isNewDuplicate(
  client: Client,
  savedClients: Client[],
): boolean {
  const identityKey = getClientIdentityKey(client);
  const matches = savedClients.filter(
    other => getClientIdentityKey(other) === identityKey,
  );
  return matches.length > 0 && matches.every(({id}) => id !== client.id);
}

/** Appends `text` unless it is empty or present. A common diagnosis keeps its spelling. */
export function addDiagnosis(diagnoses: string[], text: string): string[] {
  const searchText = normalizeSearchText(text);
  const isSame = (diagnosis: string): boolean =>
    normalizeSearchText(diagnosis) === searchText;
  return searchText === '' || diagnoses.some(isSame)
    ? diagnoses
    : [...diagnoses, COMMON_DIAGNOSES.find(isSame) ?? text.trim()];
}

/** Keeps `dischargedAt` consistent with `status`. */
export function applyClientStatus(
  client: Client,
  status: ClientStatus,
  now: number,
): Client {
  return {
    ...client,
    status,
    dischargedAt: status === 'discharged' ? (client.dischargedAt ?? now) : null,
  };
}
