import type {Session} from '../types';

/** Fills every field that `fields` leaves out with its default. */
export function createSession(
  fields: Pick<Session, 'id' | 'clientId' | 'date'> & Partial<Session>,
): Session {
  return {
    durationSec: 0,
    notes: '',
    soapText: null,
    attendanceStatus: 'attended',
    groupSessionId: null,
    makeUpForSessionId: null,
    scheduleEntryId: null,
    minutesByDisorderArea: {},
    ...fields,
  };
}
