import {defineTable} from '@database/defineTable';
import type {Executor, Transaction} from '@database/types';
import {groupBy} from '@helpers/collections';
import {goalTable, type Goal} from '@modules/goals';
import {countTrials} from './helpers/accuracy';
import {
  sessionSchema,
  trialTargetSchema,
  type GoalResult,
  type Session,
  type SessionRecord,
} from './types';

export const sessionTable = defineTable({
  name: 'sessions',
  schema: sessionSchema,
  plainColumns: [
    'id',
    'clientId',
    'date',
    'durationSec',
    'attendanceStatus',
    'groupSessionId',
    'makeUpForSessionId',
    'scheduleEntryId',
  ],
});

export const trialTargetTable = defineTable({
  name: 'trial_targets',
  schema: trialTargetSchema,
  plainColumns: [
    'id',
    'sessionId',
    'goalId',
    'correct',
    'incorrect',
    'cueLevel',
    'sortIndex',
  ],
});

export async function findSessionRecord(
  executor: Executor,
  sessionId: string,
): Promise<SessionRecord | null> {
  const session = await sessionTable.find(executor, sessionId);
  const targets = await trialTargetTable.select(
    executor,
    'WHERE sessionId = ? ORDER BY sortIndex',
    [sessionId],
  );
  return session && {session, targets};
}

export async function findLastAttendedSession(
  executor: Executor,
  clientId: string,
): Promise<Session | null> {
  const [session] = await sessionTable.select(
    executor,
    `INDEXED BY sessions_by_client
     WHERE clientId = ? AND attendanceStatus = 'attended' ORDER BY date DESC LIMIT 1`,
    [clientId],
  );
  return session ?? null;
}

/** The client's results by goal id, oldest first. The last one is the latest accuracy. */
export async function listGoalResults(
  executor: Executor,
  clientId: string,
): Promise<Map<string, GoalResult[]>> {
  const results = await executor.execute<GoalResult>(
    `SELECT goalId, sessionId, date, correct, incorrect, cueLevel
     FROM sessions INDEXED BY sessions_by_client
     JOIN trial_targets ON sessionId = sessions.id
     WHERE clientId = ? AND attendanceStatus = 'attended'
       AND goalId IS NOT NULL AND correct + incorrect > 0
     ORDER BY date, sessions.rowid, sortIndex`,
    [clientId],
  );
  return groupBy(results, result => result.goalId);
}

/**
 * Saves a session and replaces its targets. Returns the goals that its trials
 * moved from not_started to in_progress.
 */
export async function saveSessionRecord(
  transaction: Transaction,
  {session, targets}: SessionRecord,
): Promise<Goal[]> {
  await sessionTable.save(transaction, [session]);
  await transaction.execute('DELETE FROM trial_targets WHERE sessionId = ?', [
    session.id,
  ]);
  await trialTargetTable.save(transaction, targets);

  const triedGoalIds = targets
    .filter(target => countTrials(target) > 0)
    .map(target => target.goalId);
  const unstartedGoals = await goalTable.select(
    transaction,
    "WHERE clientId = ? AND status = 'not_started'",
    [session.clientId],
  );
  const startedGoals = unstartedGoals
    .filter(goal => triedGoalIds.includes(goal.id))
    .map((goal): Goal => ({...goal, status: 'in_progress'}));
  await goalTable.save(transaction, startedGoals);
  return startedGoals;
}
