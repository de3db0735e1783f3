import {
  correctSession,
  findSessionRecord,
  saveSessionNotes,
  sessionTable,
  type SessionChanges,
  type SessionRecord,
} from '@modules/sessions';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
} from '../../support/factories';
import {openTestStore} from '../../support/openTestStore';

const maya = buildClient();
const eli = buildClient({firstName: 'Eli'});
const goal = buildGoal(maya);
const setup = {clients: [maya, eli], goals: [goal]};
const missed = buildSessionRecord(maya, [], {
  attendanceStatus: 'client_absent',
});
const makeUp = buildSessionRecord(maya, [{goalId: goal.id, correct: 8}], {
  makeUpForSessionId: missed.session.id,
  soapText: 'S: Maya was cheerful.',
  minutesByDisorderArea: {speech_sound: 20, language: 10},
});

/** Applies `changes` to `record`, and returns the make-up as it is stored afterwards. */
async function readMakeUpAfter(record: SessionRecord, changes: SessionChanges) {
  const {store, database} = await openTestStore({
    ...setup,
    sessionRecords: [missed, makeUp],
  });
  await store.dispatch(
    correctSession(record.session.id, changes, record.targets),
  );
  return (await findSessionRecord(database, makeUp.session.id))!;
}

it('keeps every field that a correction does not name', async () => {
  const {session} = await readMakeUpAfter(makeUp, {notes: 'Corrected'});

  expect(session).toEqual({...makeUp.session, notes: 'Corrected'});
});

it('unlinks the previous client’s goal on reassignment and keeps the counts', async () => {
  const {targets} = await readMakeUpAfter(makeUp, {clientId: eli.id});

  expect(targets).toMatchObject([{goalId: null, correct: 8}]);
});

it('removes SOAP text about the previous client on reassignment', async () => {
  const {session} = await readMakeUpAfter(makeUp, {clientId: eli.id});

  expect(session.soapText).toBeNull();
});

it.each<[string, SessionRecord, SessionChanges]>([
  ['the make-up is reassigned', makeUp, {clientId: eli.id}],
  ['the make-up becomes missed', makeUp, {attendanceStatus: 'refused'}],
  ['the missed session is reassigned', missed, {clientId: eli.id}],
  [
    'the missed session becomes attended',
    missed,
    {attendanceStatus: 'attended'},
  ],
])('clears the make-up link when %s', async (_name, record, changes) => {
  const {session} = await readMakeUpAfter(record, changes);

  expect(session.makeUpForSessionId).toBeNull();
});

it('keeps the make-up link when only the reason changes', async () => {
  const {session} = await readMakeUpAfter(missed, {
    attendanceStatus: 'cancelled',
  });

  expect(session.makeUpForSessionId).toBe(missed.session.id);
});

it('clears billing minutes that exceed the shortened session', async () => {
  const {session} = await readMakeUpAfter(makeUp, {durationSec: 29 * 60});

  expect(session.minutesByDisorderArea).toEqual({});
});

it('takes a session out of a group that already has its new client', async () => {
  const members = [maya, eli].map(client =>
    buildSessionRecord(client, [], {groupSessionId: 'group'}),
  );
  const {store} = await openTestStore({...setup, sessionRecords: members});

  const session = await store.dispatch(
    correctSession(members[0]!.session.id, {clientId: eli.id}, []),
  );

  expect(session.groupSessionId).toBeNull();
});

it('keeps SOAP text when a blank sheet gets its first client', async () => {
  const record = buildSessionRecord(null, [], {soapText: 'S: Cheerful.'});
  const {store} = await openTestStore({...setup, sessionRecords: [record]});

  const session = await store.dispatch(
    correctSession(record.session.id, {clientId: eli.id}, []),
  );

  expect(session.soapText).toBe('S: Cheerful.');
});

it('merges concurrent writes of the note, the SOAP text and the length', async () => {
  const {store, database} = await openTestStore({
    ...setup,
    sessionRecords: [missed, makeUp],
  });
  const {id} = makeUp.session;

  await Promise.all([
    store.dispatch(saveSessionNotes(id, 'Note')),
    database.runTransaction(transaction =>
      sessionTable.update(transaction, id, {soapText: 'SOAP'}),
    ),
    store.dispatch(correctSession(id, {durationSec: 2400}, makeUp.targets)),
  ]);

  expect(await sessionTable.find(database, id)).toEqual({
    ...makeUp.session,
    notes: 'Note',
    soapText: 'SOAP',
    durationSec: 2400,
  });
});

it('rejects a correction of a deleted session', async () => {
  const {store} = await openTestStore(setup);

  await expect(
    store.dispatch(correctSession('deleted', {}, [])),
  ).rejects.toThrow(RangeError);
});
