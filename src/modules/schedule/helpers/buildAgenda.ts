import type {CalendarDate} from '@helpers/calendarDate';
import {groupBy} from '@helpers/collections';
import type {Client} from '@modules/clients';
import type {
  AgendaItem,
  AgendaMember,
  AgendaStatus,
  ScheduleEntry,
  Visit,
} from '../types';
import {listActiveClients} from './entryClients';
import {getEndInstant, getStartInstant} from './entryTimes';

interface AgendaInput {
  date: CalendarDate;
  /** The entries of that weekday, by start time. */
  entries: ScheduleEntry[];
  visits: Visit[];
  clientsById: Record<string, Client>;
}

interface Appointment extends AgendaMember {
  entryId: string;
  startsAt: number;
}

/**
 * A visit that names an entry fills it, unless an attended or open one already
 * has. Any other visit fills the client's unfilled appointment nearest in time.
 */
function assignVisits(appointments: Appointment[], visits: Visit[]): void {
  const unlinkedVisits: Visit[] = [];
  for (const visit of visits) {
    const appointment = appointments.find(
      ({entryId}) => entryId === visit.scheduleEntryId,
    );
    if (!appointment) {
      unlinkedVisits.push(visit);
    } else if (
      !appointment.visit ||
      visit.status === 'attended' ||
      visit.status === 'in_progress'
    ) {
      appointment.visit = visit;
    }
  }
  for (const visit of unlinkedVisits) {
    const [nearest] = appointments
      .filter(appointment => !appointment.visit)
      .sort(
        (first, second) =>
          Math.abs(first.startsAt - visit.date) -
          Math.abs(second.startsAt - visit.date),
      );
    if (nearest) {
      nearest.visit = visit;
    }
  }
}

function getAgendaStatus(members: AgendaMember[]): AgendaStatus {
  const statuses = members.map(member => member.visit?.status);
  if (statuses.includes('in_progress')) {
    return 'inProgress';
  }
  if (statuses.includes(undefined)) {
    return 'pending';
  }
  if (!statuses.includes('attended')) {
    return 'missed';
  }
  return statuses.every(status => status === 'attended')
    ? 'done'
    : 'partlyDone';
}

/** Discharged clients are left out, and so is an entry that has no other client. */
export function buildAgenda({
  date,
  entries,
  visits,
  clientsById,
}: AgendaInput): AgendaItem[] {
  const items = entries.map(entry => {
    const startsAt = getStartInstant(entry, date);
    const members = listActiveClients(entry.clientIds, clientsById).map(
      (client): Appointment => ({
        client,
        visit: undefined,
        entryId: entry.id,
        startsAt,
      }),
    );
    return {entry, startsAt, members};
  });

  const visitsByClientId = groupBy(visits, visit => visit.clientId);
  groupBy(
    items.flatMap(item => item.members),
    appointment => appointment.client.id,
  ).forEach((appointments, clientId) =>
    assignVisits(appointments, visitsByClientId.get(clientId) ?? []),
  );

  return items
    .filter(item => item.members.length > 0)
    .map(item => ({
      ...item,
      pendingClients: item.members
        .filter(member => !member.visit)
        .map(member => member.client),
      status: getAgendaStatus(item.members),
    }));
}

/** The first pending item that has not ended, or else the first pending item. */
export function findNextItem(
  items: AgendaItem[],
  date: CalendarDate,
  now: number,
): AgendaItem | undefined {
  const pendingItems = items.filter(item => item.status === 'pending');
  return (
    pendingItems.find(item => getEndInstant(item.entry, date) > now) ??
    pendingItems[0]
  );
}
