import type {CalendarDate} from '@helpers/calendarDate';
import {joinDetails} from '@helpers/text';
import type {Client} from '../types';
import {formatAge} from './age';

/** "5;4 · Speech sound disorder" */
export function describeClient(client: Client, today: CalendarDate): string {
  return joinDetails([formatAge(client.dob, today), client.diagnoses[0]]);
}
