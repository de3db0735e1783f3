import {deleteGoal, selectGoalById} from '@modules/goals';
import {
  deleteSessions,
  findLastAttendedSession,
  findSessionRecord,
  listGoalResults,
  listGroupRecords,
  listRecentRecords,
  logMissedSession,
  saveSessions,
  sessionTable,
} from '@modules/sessions';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
  NOW,
} from '../../support/factories';
import {openTestStore} from '../../support/openTestStore';

const maya = buildClient();
const eli = buildClient({firstName: 'Eli'});
const goal = buildGoal(maya);
const setup = {clients: [maya, eli], goals: [goal]};
const tried = {goalId: goal.id, correct: 8, incorrect: 2};

it('reads back a saved record', async () => {
  const record = buildSessionRecord(maya, [tried, {label: 'Free'}], {
    notes: 'Zoë’s "note"; --',
  });
  const {database} = await openTestStore({...setup, sessionRecords: [record]});

  expect(await findSessionRecord(database, record.session.id)).toEqual(record);
});

it('orders goal results by session date, not by time of entry', async () => {
  const {database} = await openTestStore({
    ...setup,
    sessionRecords: [
      buildSessionRecord(maya, [tried]),
      buildSessionRecord(maya, [{...tried, correct: 3}], {date: NOW - 1}),
    ],
  });

  const results = (await listGoalResults(database, maya.id)).get(goal.id);

  expect(results?.map(result => result.correct)).toEqual([3, 8]);
});

it('gives no goal result for an untouched target or a missed session', async () => {
  const {database} = await openTestStore({
    ...setup,
    sessionRecords: [
      buildSessionRecord(maya, [{goalId: goal.id}]),
      buildSessionRecord(maya, [tried], {attendanceStatus: 'refused'}),
    ],
  });

  expect((await listGoalResults(database, maya.id)).size).toBe(0);
});

it('skips missed sessions when finding the last attended one', async () => {
  const attended = buildSessionRecord(maya, [], {date: NOW - 1});
  const missed = buildSessionRecord(maya, [], {attendanceStatus: 'cancelled'});
  const {database} = await openTestStore({
    ...setup,
    sessionRecords: [attended, missed],
  });

  expect(await findLastAttendedSession(database, maya.id)).toEqual(
    attended.session,
  );
});

it('lists the members of a group and no other session', async () => {
  const members = [maya, eli].map(client =>
    buildSessionRecord(client, [], {groupSessionId: 'group'}),
  );
  const single = buildSessionRecord(maya);
  const {database} = await openTestStore({
    ...setup,
    sessionRecords: [...members, single, buildSessionRecord(eli)],
  });

  expect(await listGroupRecords(database, members[1]!.session.id)).toEqual(
    members,
  );
  expect(await listGroupRecords(database, single.session.id)).toEqual([single]);
});

it('limits recent records to the newest', async () => {
  const records = [3, 1, 2].map(date =>
    buildSessionRecord(maya, [tried], {date}),
  );
  const {database} = await openTestStore({...setup, sessionRecords: records});

  expect(await listRecentRecords(database, maya.id, 2)).toEqual([
    records[0],
    records[2],
  ]);
});

it.each([
  [0, 'not_started'],
  [1, 'in_progress'],
])('after %i trials a new goal is %s', async (incorrect, expectedStatus) => {
  const {store} = await openTestStore(setup);

  await store.dispatch(
    saveSessions([buildSessionRecord(maya, [{goalId: goal.id, incorrect}])]),
  );

  expect(selectGoalById(store.getState(), goal.id)?.status).toBe(
    expectedStatus,
  );
});

it('saves no member of a group when one record fails', async () => {
  const {store, database} = await openTestStore(setup);
  const records = [
    buildSessionRecord(maya),
    buildSessionRecord(eli, [{correct: -1}]),
  ];

  await expect(store.dispatch(saveSessions(records))).rejects.toThrow();

  expect(await sessionTable.select(database)).toEqual([]);
});

it('keeps trials under their label when the goal is deleted', async () => {
  const record = buildSessionRecord(maya, [tried]);
  const {store, database} = await openTestStore({
    ...setup,
    sessionRecords: [record],
  });

  await store.dispatch(deleteGoal(goal.id));

  expect(
    (await findSessionRecord(database, record.session.id))?.targets,
  ).toMatchObject([{goalId: null, label: 'Initial /r/', correct: 8}]);
});

it('logs one missed session per client', async () => {
  const {store, database} = await openTestStore(setup);
  const fields = {
    attendanceStatus: 'clinician_absent',
    date: NOW,
    scheduleEntryId: 'entry',
  } as const;

  await store.dispatch(
    logMissedSession({clientIds: [maya.id, eli.id], ...fields}),
  );

  expect(await sessionTable.select(database, 'ORDER BY rowid')).toMatchObject([
    {clientId: maya.id, durationSec: 0, ...fields},
    {clientId: eli.id, durationSec: 0, ...fields},
  ]);
});

it('keeps a make-up when its missed session is deleted', async () => {
  const missed = buildSessionRecord(maya, [], {
    attendanceStatus: 'client_absent',
  });
  const makeUp = buildSessionRecord(maya, [], {
    makeUpForSessionId: missed.session.id,
  });
  const {store, database} = await openTestStore({
    ...setup,
    sessionRecords: [missed, makeUp],
  });

  await store.dispatch(deleteSessions([missed.session.id]));

  expect(await sessionTable.select(database)).toMatchObject([
    {id: makeUp.session.id, makeUpForSessionId: null},
  ]);
});

it('saves a make-up whose missed session no longer exists', async () => {
  const {store, database} = await openTestStore(setup);

  await store.dispatch(
    saveSessions([
      buildSessionRecord(maya, [], {makeUpForSessionId: 'deleted'}),
    ]),
  );

  expect(await sessionTable.select(database)).toMatchObject([
    {makeUpForSessionId: null},
  ]);
});
