import {scheduleStrings as strings} from '@locales/schedule';
import {
  formatClientName,
  formatNameInGroup,
  type Client,
} from '@modules/clients';
import {WEEKDAY_INDEXES} from '../types';

export function getWeekdayName(weekdayIndex: number): string {
  return strings.weekdays[weekdayIndex] ?? '';
}

/** "Mon" */
export function getShortWeekdayName(
  weekdayIndex: number,
  letterCount = 3,
): string {
  return getWeekdayName(weekdayIndex).slice(0, letterCount);
}

/** "Mon, Thu", in display order. */
export function formatWeekdayList(weekdayIndexes: number[]): string {
  return WEEKDAY_INDEXES.filter(index => weekdayIndexes.includes(index))
    .map(index => getShortWeekdayName(index))
    .join(', ');
}

/** An individual's full name, or a group's first names. */
export function formatEntryTitle(clients: Client[]): string {
  return clients
    .map(client =>
      clients.length === 1
        ? formatClientName(client)
        : formatNameInGroup(client, clients),
    )
    .join(', ');
}

/** An individual's primary diagnosis, or "Group of 3". */
export function describeEntryClients(clients: Client[]): string | undefined {
  return clients.length > 1
    ? strings.groupSize(clients.length)
    : clients[0]?.diagnoses[0];
}
