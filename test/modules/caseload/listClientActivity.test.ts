import {listClientActivity} from '@modules/caseload';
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
      {date: firstOfMonth - 1, durationSec: 1},
      {date: firstOfMonth, durationSec: 10},
      {date: sunday - 1, durationSec: 100},
      {date: sunday, durationSec: 1000},
    ].map(fields => buildSessionRecord(client, [], fields)),
  });

  const activity = await listClientActivity(database, TODAY);

  expect(activity[client.id]).toMatchObject({
    lastSeenAt: sunday,
    weekDurationSec: 1000,
    monthDurationSec: 1110,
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
    weekDurationSec: 0,
    monthDurationSec: 0,
  });
});
