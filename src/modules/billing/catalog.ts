import diagnosisCodes from '@assets/billing/diagnosisCodes.json';
import modifiers from '@assets/billing/modifiers.json';
import procedureCodes from '@assets/billing/procedureCodes.json';
import type {CalendarDate} from '@helpers/calendarDate';
import type {BillingCode, CodeValidity} from './types';

export const BILLING_REVIEW_DATE: CalendarDate = '2027-01-11';

/** The tests validate the JSON against `billingCodeSchema`. */
export const BILLING_CODES = [
  ...procedureCodes,
  ...modifiers,
  ...diagnosisCodes,
] as BillingCode[];

export function getBillingCode(code: string): BillingCode {
  const entry = BILLING_CODES.find(candidate => candidate.code === code);
  if (!entry) {
    throw new RangeError(`code must be in BILLING_CODES, received ${code}`);
  }
  return entry;
}

export function findAddOnCode(baseCode: string): BillingCode | undefined {
  return BILLING_CODES.find(entry => entry.baseCode === baseCode);
}

export function getCodeValidity(
  {validFromDate, validThroughDate}: BillingCode,
  serviceDate: CalendarDate,
): CodeValidity {
  if (validFromDate && serviceDate < validFromDate) {
    return 'upcoming';
  }
  return validThroughDate && serviceDate > validThroughDate ? 'ended' : 'valid';
}
