import fc from 'fast-check';
import {toCalendarDate} from '@helpers/calendarDate';
import {CUE_LEVELS, GOAL_STATUSES, type Goal} from '@modules/goals';
import {
  ATTENDANCE_STATUSES,
  isReadyToMarkMet,
  listGoalResults,
  type SessionRecord,
} from '@modules/sessions';
import {averageAccuracyByDomain} from '../../../src/modules/dashboard/helpers/averageAccuracyByDomain';
import {countDiagnoses} from '../../../src/modules/dashboard/helpers/countDiagnoses';
import {
  listMonthTotals,
  listRecentGoalResults,
} from '../../../src/modules/dashboard/repository';
import {
  selectActiveGoals,
  selectCaseloadTotals,
  selectDiagnosisShares,
} from '../../../src/modules/dashboard/selectors';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
} from '../../support/factories';
import {openTestStore} from '../../support/openTestStore';

const HOUR_MS = 60 * 60 * 1000;
const DOMAINS = ['articulation', 'language', 'fluency'] as const;
const DIAGNOSES = ['Aphasia', 'Autism', 'Stuttering'];
// Month starts, a leap day and both daylight-saving changes of America/New_York.
const BOUNDARIES = [
  ...Array.from({length: 16}, (_, index) => new Date(2026, 10 + index, 1)),
  new Date(2028, 1, 29),
  new Date(2026, 10, 1, 2),
  new Date(2027, 2, 14, 3),
  new Date(2027, 10, 7, 2),
].map(date => date.getTime());

const instantArbitrary = fc
  .tuple(
    fc.constantFrom(...BOUNDARIES),
    fc.constantFrom(-HOUR_MS, -1, 0, 1, HOUR_MS, 240 * HOUR_MS),
  )
  .map(([boundary, offsetMs]) => boundary + offsetMs);

const goalArbitrary = fc.record({
  domain: fc.constantFrom(...DOMAINS),
  status: fc.constantFrom('in_progress', ...GOAL_STATUSES),
  targetPct: fc.constantFrom(30, 50, 80),
  targetCueLevel: fc.constantFrom(null, 'moderate'),
  requiredSessionCount: fc.integer({min: 1, max: 3}),
});

const sessionArbitrary = fc.record({
  date: instantArbitrary,
  attendanceStatus: fc.constantFrom(
    'attended',
    'attended',
    'attended',
    ...ATTENDANCE_STATUSES,
  ),
  targets: fc.array(
    fc.record({
      goalIndex: fc.nat(2),
      correct: fc.nat(7),
      incorrect: fc.nat(2),
      cueLevel: fc.constantFrom(null, ...CUE_LEVELS),
    }),
    {maxLength: 4},
  ),
});

const caseloadArbitrary = fc
  .array(
    fc.record({
      status: fc.constantFrom('active', 'active', 'discharged'),
      diagnoses: fc.shuffledSubarray(DIAGNOSES),
      goals: fc.array(goalArbitrary, {maxLength: 3}),
      sessions: fc.array(sessionArbitrary, {maxLength: 14, size: 'max'}),
    }),
    {maxLength: 6},
  )
  .map(people => {
    const goals: Goal[] = [];
    const sessionRecords: SessionRecord[] = [];
    const clients = people.map(({status, diagnoses, ...person}) => {
      const client = buildClient({status, diagnoses});
      const clientGoals = person.goals.map(fields => buildGoal(client, fields));
      goals.push(...clientGoals);
      for (const {targets, ...fields} of person.sessions) {
        const linkedTargets = targets.map(({goalIndex, ...counts}) => ({
          ...counts,
          goalId: clientGoals[goalIndex]?.id ?? null,
        }));
        sessionRecords.push(buildSessionRecord(client, linkedTargets, fields));
      }
      return client;
    });
    const activeClients = clients.filter(({status}) => status === 'active');
    const currentGoals = goals.filter(goal =>
      activeClients.some(client => client.id === goal.clientId),
    );
    const activeGoals = currentGoals.filter(({status}) =>
      ['not_started', 'in_progress'].includes(status),
    );
    return {
      clients,
      goals,
      sessionRecords,
      activeClients,
      currentGoals,
      activeGoals,
    };
  });

type Caseload =
  typeof caseloadArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function assertForCaseloads(
  check: (
    caseload: Caseload,
    app: Awaited<ReturnType<typeof openTestStore>>,
    now: number,
  ) => Promise<void> | void,
) {
  return fc.assert(
    fc.asyncProperty(
      caseloadArbitrary,
      instantArbitrary,
      async (caseload, now) => {
        const app = await openTestStore(caseload);
        await check(caseload, app, now);
        await app.database.close();
      },
    ),
    {seed: 3, numRuns: 80},
  );
}

function getMonthNumber(instant: number) {
  const date = new Date(instant);
  return date.getFullYear() * 12 + date.getMonth();
}

function listLatestAccuracy(goal: Goal, records: SessionRecord[]) {
  return records
    .filter(({session}) => session.attendanceStatus === 'attended')
    .sort((first, second) => first.session.date - second.session.date)
    .flatMap(({targets}) => targets)
    .filter(({goalId}) => goalId === goal.id)
    .filter(({correct, incorrect}) => correct + incorrect > 0)
    .slice(-1)
    .map(({correct, incorrect}) =>
      Math.round((100 * correct) / (correct + incorrect)),
    );
}

describe('dashboard figures equal a direct recomputation', () => {
  it('for the tiles', () =>
    assertForCaseloads((caseload, {store}) => {
      const countedGoals = caseload.currentGoals.filter(
        goal => goal.status !== 'discontinued',
      );
      const metGoals = countedGoals.filter(goal => goal.status === 'met');

      expect(selectCaseloadTotals(store.getState())).toEqual({
        clientCount: caseload.clients.length,
        activeClientCount: caseload.activeClients.length,
        activeGoalCount: caseload.activeGoals.length,
        attainmentPct:
          countedGoals.length === 0
            ? null
            : Math.round((100 * metGoals.length) / countedGoals.length),
      });
    }));

  it('for sessions per month', () =>
    assertForCaseloads(async ({sessionRecords}, {database}, now) => {
      const expectedCounts = Array.from(
        {length: 12},
        (_, index) =>
          sessionRecords.filter(
            ({session}) =>
              session.attendanceStatus === 'attended' &&
              getMonthNumber(session.date) === getMonthNumber(now) - 11 + index,
          ).length,
      );

      const totals = await listMonthTotals(database, toCalendarDate(now));

      expect(totals.map(total => total.sessionCount)).toEqual(expectedCounts);
    }));

  it('for the diagnoses', () =>
    assertForCaseloads(({activeClients}, {store}) => {
      const expectedCounts: Record<string, number> = {};
      for (const {diagnoses} of activeClients) {
        const label = diagnoses[0] ?? 'Not recorded';
        expectedCounts[label] = (expectedCounts[label] ?? 0) + 1;
      }

      const shares = selectDiagnosisShares(store.getState());

      expect(
        Object.fromEntries(
          shares.map(({label, clientCount}) => [label, clientCount]),
        ),
      ).toEqual(expectedCounts);
    }));

  it('for accuracy by domain', () =>
    assertForCaseloads(async (caseload, {database, store}) => {
      const expectedAccuracies = DOMAINS.flatMap(domain => {
        const values = caseload.activeGoals
          .filter(goal => goal.domain === domain)
          .flatMap(goal => listLatestAccuracy(goal, caseload.sessionRecords));
        const sum = values.reduce((total, value) => total + value, 0);
        const goalCount = values.length;
        return goalCount === 0
          ? []
          : {domain, goalCount, accuracyPct: Math.round(sum / goalCount)};
      });

      const accuracies = averageAccuracyByDomain(
        selectActiveGoals(store.getState()),
        await listRecentGoalResults(database),
      );

      expect(accuracies).toEqual(expectedAccuracies);
    }));

  it('for mastery, which recent results decide as the whole history does', () =>
    assertForCaseloads(async ({activeGoals}, {database}) => {
      const recentResults = await listRecentGoalResults(database);

      for (const goal of activeGoals) {
        const allResults = await listGoalResults(database, goal.clientId);
        expect(isReadyToMarkMet(goal, recentResults.get(goal.id) ?? [])).toBe(
          isReadyToMarkMet(goal, allResults.get(goal.id) ?? []),
        );
      }
    }));
});

it('folds the smallest of more than five diagnoses into Other', () => {
  const clients = ['A', 'a', 'B', 'C', 'D', 'E', 'F'].map(diagnosis =>
    buildClient({diagnoses: [diagnosis]}),
  );

  const shares = countDiagnoses(clients);

  expect(shares.map(share => `${share.label} ${share.clientCount}`)).toEqual([
    'A 2',
    'B 1',
    'C 1',
    'D 1',
    'Other 2',
  ]);
});
