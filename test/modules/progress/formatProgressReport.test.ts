import type {Goal} from '@modules/goals';
import {formatProgressReport} from '@modules/progress';
import {
  listAttendance,
  listGoalResults,
  type SessionRecord,
} from '@modules/sessions';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
} from '../../support/factories';
import {openTestStore} from '../../support/openTestStore';

const client = buildClient();
const goal = buildGoal(client, {
  status: 'in_progress',
  baselinePct: 20,
  targetCueLevel: 'minimal',
  createdAt: 0,
});
const getDecemberTime = (day: number, hour = 9, minute = 0) =>
  new Date(2026, 11, day, hour, minute).getTime();

function buildResultRecord(
  date: number,
  correct: number,
  cueLevel: Goal['targetCueLevel'] = null,
) {
  return buildSessionRecord(
    client,
    [{goalId: goal.id, correct, incorrect: 10 - correct, cueLevel}],
    {date},
  );
}

async function createDecemberReport(
  sessionRecords: SessionRecord[],
  goals = [goal],
) {
  const {database} = await openTestStore({
    clients: [client],
    goals,
    sessionRecords,
  });
  return formatProgressReport({
    client,
    goals,
    history: {
      resultsByGoalId: await listGoalResults(database, client.id),
      attendance: await listAttendance(database, client.id),
    },
    period: {startDate: '2026-12-01', endDate: '2026-12-31'},
    today: '2027-01-11',
    signature: 'Dana Whitfield, CCC-SLP',
  });
}

it('states each goal’s figures, then attendance and minutes', async () => {
  const missed = buildSessionRecord(client, [], {
    date: getDecemberTime(8),
    attendanceStatus: 'client_absent',
  });
  const makeUp = buildResultRecord(getDecemberTime(9), 6, 'moderate');
  makeUp.session.makeUpForSessionId = missed.session.id;

  const report = await createDecemberReport([
    buildResultRecord(getDecemberTime(1), 4, 'moderate'),
    missed,
    makeUp,
    buildResultRecord(getDecemberTime(15), 8, 'minimal'),
  ]);

  expect(report).toBe(`Progress report: Maya Reyes
Period: Dec 1, 2026 to Dec 31, 2026
Written: Jan 11, 2027

Goal 1 (Articulation): Maya will produce /r/ at the start of words.
- Current status: In progress
- Target: 80% with minimal cues in 3 consecutive sessions
- Baseline: 20%
- First, Dec 1, 2026: 40% (4 of 10) with moderate cues
- Latest, Dec 15, 2026: 80% (8 of 10) with minimal cues
- Pooled over 3 sessions: 60% (18 of 30)
  - 50% (10 of 20) with moderate cues
  - 80% (8 of 10) with minimal cues
- Consecutive sessions at target at the end of the period: 1

Attendance
- Attended: 3 sessions, including 1 make-up
- Missed: 1 session
  - Client absent: 1
- Time in sessions: 90 minutes

Dana Whitfield, CCC-SLP`);
});

it('includes all of the first and last day and nothing outside them', async () => {
  const report = await createDecemberReport([
    buildResultRecord(getDecemberTime(0, 23, 59), 1),
    buildResultRecord(getDecemberTime(1, 0, 0), 2),
    buildResultRecord(getDecemberTime(31, 23, 59), 4),
    buildResultRecord(getDecemberTime(32, 0, 0), 9),
  ]);

  expect(report).toContain('Pooled over 2 sessions: 30% (6 of 20)\n');
});

it('gives a single result no first, latest or pooled figure', async () => {
  const report = await createDecemberReport([
    buildResultRecord(getDecemberTime(3), 7),
  ]);

  expect(report).toContain('Only result, Dec 3, 2026: 70% (7 of 10)\n');
  expect(report).not.toMatch(/First|Latest|Pooled/);
});

it('says that nothing was recorded instead of reporting 0%', async () => {
  const report = await createDecemberReport([]);

  expect(report).toContain('No trials were recorded in this period.');
  expect(report).toContain('No sessions were recorded in this period.');
  expect(report).not.toMatch(/\b0%/);
});

it.each<[string, Partial<Goal>]>([
  ['met before', {status: 'met', metAt: getDecemberTime(0)}],
  ['created after', {createdAt: getDecemberTime(32)}],
])('omits a goal that was %s the period', async (_name, fields) => {
  expect(await createDecemberReport([], [{...goal, ...fields}])).not.toContain(
    'Goal 1',
  );
});
