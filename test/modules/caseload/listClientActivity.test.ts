import {listClientActivity} from '@modules/caseload';
import {totalAttendance} from '@modules/sessions';
import {buildClient, buildSessionRecord, NOW} from '../../support/factories';
import {openTestStore} from '../../support/openTestStore';

const TODAY = '2027-01-11';
const client = buildClient();

it('splits durations at the start of the local week and month', async () => {
  const sunday = new Date(2027, 0, 10).getTime();
  const firstOfMonth = new Date(2027, 0, 1).getTime();
  const {database} = await openTestStore({
    clients: [client],
    sessionRecords: [
      {date: firstOfMonth - 1, durationSec: 1 * 60},
      {date: firstOfMonth, durationSec: 10 * 60},
      {date: sunday - 1, durationSec: 100 * 60},
      {date: sunday, durationSec: 1000 * 60},
    ].map(fields => buildSessionRecord(client, [], fields)),
  });

  const activity = await listClientActivity(database, TODAY);

  expect(activity[client.id]).toMatchObject({
    lastSeenAt: sunday,
    weekMinutes: 1000,
    monthMinutes: 1110,
  });
});

it('ignores missed sessions and the sessions of other clients', async () => {
  const otherClient = buildClient();
  const {database} = await openTestStore({
    clients: [client, otherClient],
    sessionRecords: [
      buildSessionRecord(client, [], {attendanceStatus: 'refused'}),
      buildSessionRecord(otherClient, [], {date: NOW}),
    ],
  });

  const activity = await listClientActivity(database, TODAY);

  expect(activity[client.id]).toMatchObject({
    lastSeenAt: null,
    weekMinutes: 0,
    monthMinutes: 0,
  });
});

it('rounds each session to whole minutes, as the timeline and report do', async () => {
  const sessionRecords = [1770, 1770, 1775, 29].map(durationSec =>
    buildSessionRecord(client, [], {durationSec}),
  );
  const {database} = await openTestStore({clients: [client], sessionRecords});

  const activity = await listClientActivity(database, TODAY);

  expect(activity[client.id]?.weekMinutes).toBe(90);
  expect(
    totalAttendance(sessionRecords.map(({session}) => session)).minutes,
  ).toBe(90);
});
