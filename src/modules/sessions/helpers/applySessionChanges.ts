import {sumBy} from '@helpers/collections';
import {toWholeMinutes} from '@helpers/dateFormats';
import type {Session, SessionChanges} from '../types';

export function countBillingMinutes({minutesByDisorderArea}: Session): number {
  return sumBy(Object.values(minutesByDisorderArea), minutes => minutes);
}

/** The first assignment of a blank sheet is not a reassignment. */
export function isReassignment(
  session: Session,
  clientId: string | null,
): boolean {
  return session.clientId !== null && session.clientId !== clientId;
}

/** Merges `changes`, and clears the fields that they make untrue. */
export function applySessionChanges(
  storedSession: Session,
  changes: SessionChanges,
  otherMemberIds: readonly (string | null)[],
): Session {
  const session = {...storedSession, ...changes};
  if (isReassignment(storedSession, session.clientId)) {
    // The SOAP text names the previous client.
    session.soapText = null;
    session.scheduleEntryId = null;
  }
  if (otherMemberIds.includes(session.clientId)) {
    session.groupSessionId = null;
  }
  // Scaling the minutes down would bill a split that the clinician never entered.
  if (countBillingMinutes(session) > toWholeMinutes(session.durationSec)) {
    session.minutesByDisorderArea = {};
  }
  return session;
}
