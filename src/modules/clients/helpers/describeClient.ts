import type {CalendarDate} from '@helpers/calendarDate';
import {formatFullDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {clientStrings} from '@locales/clients';
import type {Client} from '../types';
import {formatAge} from './age';

/** "5;4 · Speech sound disorder". Empty when `dob` is null and there is no diagnosis. */
export function describeClient(client: Client, today: CalendarDate): string {
  const {dob, diagnoses} = client;
  return dob === null && diagnoses.length === 0
    ? ''
    : joinDetails([formatAge(dob, today), diagnoses[0]]);
}

/** "Active" or "Discharged Jan 11, 2027" */
export function describeClientStatus({status, dischargedAt}: Client): string {
  return dischargedAt === null
    ? clientStrings.statuses[status]
    : clientStrings.detail.dischargedOn(formatFullDate(dischargedAt));
}
