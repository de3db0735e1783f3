import type {CalendarDate} from '@helpers/calendarDate';
import {formatFullDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {clientStrings} from '@locales/clients';
import type {Client} from '../types';
import {formatAge} from './age';

/** "5;4 · Speech sound disorder" */
export function describeClient(client: Client, today: CalendarDate): string {
  return joinDetails([formatAge(client.dob, today), client.diagnoses[0]]);
}

/** "Active" or "Discharged Jan 11, 2027" */
export function describeClientStatus({status, dischargedAt}: Client): string {
  return dischargedAt === null
    ? clientStrings.statuses[status]
    : clientStrings.detail.dischargedOn(formatFullDate(dischargedAt));
}
