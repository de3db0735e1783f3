import {shallowEqual} from 'react-redux';
import type {AgendaItem} from '../types';

/** Clients are compared by reference. `status` and `pendingClients` derive from `members`. */
export function areItemsEqual(first: AgendaItem, second: AgendaItem): boolean {
  return (
    first.entry.id === second.entry.id &&
    first.entry.durationMinutes === second.entry.durationMinutes &&
    first.startsAt === second.startsAt &&
    first.members.length === second.members.length &&
    first.members.every(
      ({client, visit}, index) =>
        client === second.members[index]?.client &&
        shallowEqual(visit, second.members[index].visit),
    )
  );
}
