import fc from 'fast-check';
import {deleteGoal, goalTable} from '@modules/goals';
import {
  addClientToSheet,
  assignMember,
  finishSheet,
  leaveSheet,
  markMemberAbsent,
  openSheet,
  recordResponse,
  rejoinSheet,
  removeMember,
  selectDraft,
  setCueLevel,
  setMemberNotes,
  setSheetStopwatch,
  setTargetCounts,
  undoResponse,
} from '@modules/dataSheet';
import {
  deleteSessions,
  findSessionRecord,
  sessionTable,
} from '@modules/sessions';
import {pauseStopwatch} from '@modules/timers';
import {deleteClient} from '@store/deleteClient';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
  NOW,
} from '../../support/factories';
import {openTestStore} from '../../support/openTestStore';

const [maya, eli, zoe] = ['Maya', 'Eli', 'Zoë'].map(firstName =>
  buildClient({firstName}),
);
const goals = [maya, eli, zoe].map(client => buildGoal(client));

function setMinute(minute: number) {
  jest.spyOn(Date, 'now').mockReturnValue(NOW + minute * 60_000);
}

async function openTestSheet(clients, {request = {}, ...setup} = {}) {
  const context = await openTestStore({
    clients: [maya, eli, zoe],
    goals,
    ...setup,
  });
  const {dispatch, getState} = context.store;
  await dispatch(
    openSheet({clientIds: clients.map(client => client.id), ...request}),
  );
  const getDraft = () => selectDraft(getState());
  return {
    ...context,
    ...getDraft(),
    dispatch,
    getDraft,
    readStoredDraft: async () =>
      selectDraft(
        (await openTestStore({device: context.device})).store.getState(),
      ),
    finish: async () =>
      Promise.all(
        (await dispatch(finishSheet())).map(id =>
          findSessionRecord(context.database, id),
        ),
      ),
  };
}

beforeEach(() => setMinute(0));
afterEach(() => jest.restoreAllMocks());

describe('a group', () => {
  it('gives each member their own minutes', async () => {
    const {dispatch, members, finish} = await openTestSheet([maya, eli]);
    setMinute(10);
    await dispatch(addClientToSheet(zoe.id));
    setMinute(18);
    await dispatch(leaveSheet(members[1].id));
    setMinute(30);

    const records = await finish();

    expect(records.map(({session}) => session.durationSec / 60)).toEqual([
      30, 18, 20,
    ]);
  });

  it('leaves out the time between leaving and rejoining', async () => {
    const {dispatch, members, getDraft, finish} = await openTestSheet([
      maya,
      eli,
    ]);
    setMinute(5);
    await dispatch(leaveSheet(members[1].id));
    setMinute(12);
    await dispatch(rejoinSheet(getDraft().members[1]));
    setMinute(30);

    expect((await finish())[1].session.durationSec / 60).toBe(23);
  });

  it('keeps the tallies of the others when members join and are removed', async () => {
    const {dispatch, members, targets, finish} = await openTestSheet([
      maya,
      eli,
    ]);
    await dispatch(recordResponse(targets[0].id, 'correct'));
    await dispatch(recordResponse(targets[1].id, 'incorrect'));

    await dispatch(addClientToSheet(zoe.id));
    await dispatch(removeMember(members[1].id));

    expect((await finish()).map(record => record.targets)).toMatchObject([
      [{correct: 1, incorrect: 0}],
      [],
    ]);
  });

  it('saves each member with their own note and one group id', async () => {
    const {dispatch, sheet, members, finish} = await openTestSheet([maya, eli]);
    await dispatch(setMemberNotes(members[1].id, 'Left early.'));

    expect((await finish()).map(record => record.session)).toMatchObject([
      {clientId: maya.id, notes: '', groupSessionId: sheet.id},
      {clientId: eli.id, notes: 'Left early.', groupSessionId: sheet.id},
    ]);
  });

  it('logs a missed session for a member who is marked absent', async () => {
    const {dispatch, members, database, finish} = await openTestSheet([
      maya,
      eli,
    ]);

    await dispatch(markMemberAbsent(members[1]));
    await finish();

    expect(
      await sessionTable.select(database, 'ORDER BY attendanceStatus'),
    ).toMatchObject([
      {clientId: maya.id, attendanceStatus: 'attended', groupSessionId: null},
      {clientId: eli.id, attendanceStatus: 'client_absent'},
    ]);
  });
});

describe('cue levels', () => {
  it('keeps earlier trials at their own level', async () => {
    const {dispatch, targets, finish} = await openTestSheet([maya]);
    await dispatch(setCueLevel(targets[0].id, 'moderate'));
    await dispatch(recordResponse(targets[0].id, 'incorrect'));
    await dispatch(setCueLevel(targets[0].id, 'minimal'));
    await dispatch(recordResponse(targets[0].id, 'correct'));

    expect((await finish())[0].targets).toMatchObject([
      {cueLevel: 'moderate', correct: 0, incorrect: 1},
      {cueLevel: 'minimal', correct: 1, incorrect: 0},
    ]);
  });

  it('applies the first chosen level to trials that had none', async () => {
    const {dispatch, targets, finish} = await openTestSheet([maya]);
    await dispatch(recordResponse(targets[0].id, 'correct'));

    await dispatch(setCueLevel(targets[0].id, 'minimal'));

    expect((await finish())[0].targets).toMatchObject([
      {cueLevel: 'minimal', correct: 1},
    ]);
  });
});

describe('finishSheet', () => {
  it('does not count paused time', async () => {
    const {dispatch, sheet, finish} = await openTestSheet([maya]);
    setMinute(12);
    await dispatch(
      setSheetStopwatch(pauseStopwatch(sheet.stopwatch, Date.now())),
    );
    setMinute(40);

    expect((await finish())[0].session.durationSec).toBe(12 * 60);
  });

  it('moves only a goal with trials to in_progress', async () => {
    const {dispatch, targets, database, finish} = await openTestSheet([
      maya,
      eli,
    ]);
    await dispatch(recordResponse(targets[0].id, 'incorrect'));

    await finish();

    expect(
      await goalTable.select(database, "WHERE status = 'in_progress'"),
    ).toMatchObject([{clientId: maya.id}]);
  });

  it('saves a blank sheet without a client', async () => {
    const {finish} = await openTestSheet([]);

    expect(await finish()).toMatchObject([{session: {clientId: null}}]);
  });

  it('saves a make-up whose missed session was deleted meanwhile', async () => {
    const missed = buildSessionRecord(maya, [], {
      attendanceStatus: 'client_absent',
    });
    const {dispatch, finish} = await openTestSheet([maya], {
      sessionRecords: [missed],
      request: {makeUpForSessionId: missed.session.id},
    });

    await dispatch(deleteSessions([missed.session.id]));

    expect(await finish()).toMatchObject([
      {session: {makeUpForSessionId: null}},
    ]);
  });

  it('keeps the trials of a goal that was deleted meanwhile', async () => {
    const {dispatch, targets, finish} = await openTestSheet([maya]);
    await dispatch(recordResponse(targets[0].id, 'correct'));

    await dispatch(deleteGoal(goals[0].id));

    expect((await finish())[0].targets).toMatchObject([
      {goalId: null, label: 'Initial /r/', correct: 1},
    ]);
  });
});

it('keeps the tallies of a blank sheet when it is assigned', async () => {
  const {dispatch, members, targets, getDraft} = await openTestSheet([]);
  await dispatch(recordResponse(targets[0].id, 'correct'));

  await dispatch(assignMember(members[0].id, maya.id));

  expect(getDraft()).toMatchObject({
    members: [{clientId: maya.id}],
    targets: [{label: 'Target 1'}, {goalId: goals[0].id}],
    responses: [{targetId: targets[0].id}],
  });
});

it('removes a deleted client from the stored group', async () => {
  const {dispatch, targets, readStoredDraft} = await openTestSheet([maya, eli]);
  await dispatch(recordResponse(targets[0].id, 'correct'));

  await dispatch(deleteClient(maya.id));

  expect(await readStoredDraft()).toMatchObject({
    members: [{clientId: eli.id}],
    responses: [],
  });
});

it('closes the sheet when its only client is deleted', async () => {
  const {dispatch, targets, getDraft, readStoredDraft} = await openTestSheet([
    maya,
  ]);
  await dispatch(recordResponse(targets[0].id, 'correct'));

  await dispatch(deleteClient(maya.id));

  expect([getDraft().sheet, (await readStoredDraft()).sheet]).toEqual([
    null,
    null,
  ]);
});

it('stores what the screen shows after any sequence of changes and failed writes', async () => {
  const changes = [
    id => recordResponse(id, 'correct'),
    id => recordResponse(id, 'incorrect'),
    id => undoResponse(id),
    id => setCueLevel(id, 'minimal'),
    id => setCueLevel(id, 'independent'),
    id => setTargetCounts(id, {correct: 2, incorrect: 1}),
  ];
  const step = fc.record({
    change: fc.constantFrom(...changes),
    targetIndex: fc.nat(1),
    isWriteFailing: fc.boolean(),
    isAwaited: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {maxLength: 30, size: 'max'}),
      async steps => {
        const {dispatch, targets, conditions, getDraft, readStoredDraft} =
          await openTestSheet([maya, eli]);
        for (const {change, targetIndex, isWriteFailing, isAwaited} of steps) {
          conditions[isWriteFailing ? 'add' : 'delete']('writesFail');
          const write = dispatch(change(targets[targetIndex].id));
          if (isAwaited) {
            await write;
          }
        }
        conditions.delete('writesFail');
        await dispatch(recordResponse(targets[0].id, 'correct'));

        expect(await readStoredDraft()).toEqual(getDraft());
      },
    ),
    {seed: 1, numRuns: 40},
  );
});
