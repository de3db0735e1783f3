import {indexById} from '@helpers/collections';
import type {Client} from '@modules/clients';
import {listVisits, type ScheduleEntry, type Visit} from '@modules/schedule';
import {
  buildAgenda,
  findNextItem,
} from '../../../src/modules/schedule/helpers/buildAgenda';
import {areSlotsOverlapping} from '../../../src/modules/schedule/helpers/entryTimes';
import {buildClient, buildSessionRecord, NOW} from '../../support/factories';
import {openTestStore} from '../../support/openTestStore';

const TODAY = '2027-01-11';
const maya = buildClient();
const eli = buildClient({firstName: 'Eli'});
const dischargedClient = buildClient({status: 'discharged'});
const clientsById = indexById([maya, eli, dischargedClient]);

function buildEntry(startTime: string, clients: Client[]): ScheduleEntry {
  return {
    id: startTime,
    weekdayIndex: 1,
    startTime,
    durationMinutes: 30,
    clientIds: clients.map(client => client.id),
  };
}

function buildVisit(client: Client, fields: Partial<Visit> = {}): Visit {
  return {
    sessionId: 'session',
    clientId: client.id,
    scheduleEntryId: '09:00',
    date: NOW,
    status: 'attended',
    ...fields,
  };
}

function listItems(entries: ScheduleEntry[], visits: Visit[] = []) {
  return buildAgenda({date: TODAY, entries, visits, clientsById});
}

it.each<[Visit['status'][], string]>([
  [[], 'pending'],
  [['client_absent'], 'pending'],
  [['client_absent', 'in_progress'], 'inProgress'],
  [['attended', 'attended'], 'done'],
  [['attended', 'refused'], 'partlyDone'],
  [['cancelled', 'client_absent'], 'missed'],
])('gives a pair with visits %j the status %s', (statuses, expectedStatus) => {
  const visits = statuses.map((status, index) =>
    buildVisit([maya, eli][index]!, {status}),
  );

  const [item] = listItems([buildEntry('09:00', [maya, eli])], visits);

  expect(item?.status).toBe(expectedStatus);
});

it('leaves out discharged clients, and an entry that has only them', () => {
  const items = listItems([
    buildEntry('09:00', [maya, dischargedClient]),
    buildEntry('10:00', [dischargedClient]),
  ]);

  expect(items).toMatchObject([{pendingClients: [maya]}]);
});

it('counts a session without scheduleEntryId for the nearest entry only', () => {
  const date = new Date(2027, 0, 11, 13, 50).getTime();

  const items = listItems(
    [buildEntry('09:00', [maya]), buildEntry('14:00', [maya])],
    [buildVisit(maya, {scheduleEntryId: null, date})],
  );

  expect(items.map(item => item.status)).toEqual(['pending', 'done']);
});

it('prefers an attended session to an absence logged for the same entry', () => {
  const [item] = listItems(
    [buildEntry('09:00', [maya])],
    [buildVisit(maya), buildVisit(maya, {status: 'client_absent'})],
  );

  expect(item?.status).toBe('done');
});

it('takes the first pending entry that has not ended as the next', () => {
  const items = listItems(
    ['08:00', '09:00', '10:00'].map(time => buildEntry(time, [maya])),
  );

  expect(findNextItem(items, TODAY, NOW)?.entry.startTime).toBe('09:00');
});

it.each([
  ['09:29', true],
  ['09:30', false],
])('reports overlap of 09:00–09:30 with %s as %s', (startTime, isExpected) => {
  expect(
    areSlotsOverlapping(buildEntry('09:00', []), buildEntry(startTime, [])),
  ).toBe(isExpected);
});

it('lists neither a make-up nor another day’s session as a visit', async () => {
  const absence = buildSessionRecord(maya, [], {
    attendanceStatus: 'client_absent',
    date: new Date(2027, 0, 10, 23, 59).getTime(),
  });
  const makeUp = buildSessionRecord(maya, [], {
    makeUpForSessionId: absence.session.id,
  });
  const {database} = await openTestStore({
    clients: [maya, eli],
    sessionRecords: [absence, makeUp, buildSessionRecord(eli)],
  });

  expect(await listVisits(database, TODAY)).toMatchObject([{clientId: eli.id}]);
});
