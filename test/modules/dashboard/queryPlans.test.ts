import type {Executor} from '@database/types';
import {listVisits} from '@modules/schedule';
import {
  listMonthTotals,
  listRecentGoalResults,
  listUnassignedSessions,
} from '../../../src/modules/dashboard/repository';
import {buildClient, buildGoal} from '../../support/factories';
import {openTestStore} from '../../support/openTestStore';

it.each<[string, (executor: Executor) => Promise<unknown>]>([
  ['listMonthTotals', executor => listMonthTotals(executor, '2027-01-11')],
  ['listRecentGoalResults', listRecentGoalResults],
  ['listUnassignedSessions', listUnassignedSessions],
  ['listVisits', executor => listVisits(executor, '2027-01-11')],
])('%s scans no history table', async (_name, runQuery) => {
  const client = buildClient();
  const {database} = await openTestStore({
    clients: [client],
    goals: [buildGoal(client)],
  });
  const planSteps: string[] = [];

  await runQuery({
    cipher: database.cipher,
    async execute(sql, parameters) {
      const steps = await database.execute<{detail: string}>(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      );
      planSteps.push(...steps.map(step => step.detail));
      return database.execute(sql, parameters);
    },
  });

  expect(planSteps.join('\n')).toMatch(/SEARCH sessions/);
  expect(planSteps.join('\n')).not.toMatch(
    /SCAN (sessions|recent|trial_targets)/,
  );
});
