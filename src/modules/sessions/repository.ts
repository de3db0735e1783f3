import {createPlaceholders, defineTable} from '@database/defineTable';
import type {Executor} from '@database/types';
import {groupBy} from '@helpers/collections';
import {
  sessionSchema,
  trialTargetSchema,
  type Attendance,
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

async function attachTargets(
  executor: Executor,
  sessions: Session[],
): Promise<SessionRecord[]> {
  const sessionIds = sessions.map(session => session.id);
  const targetsBySessionId = groupBy(
    await trialTargetTable.select(
      executor,
      `WHERE sessionId IN (${createPlaceholders(sessionIds)}) ORDER BY sortIndex`,
      sessionIds,
    ),
    target => target.sessionId,
  );
  return sessions.map(session => ({
    session,
    targets: targetsBySessionId.get(session.id) ?? [],
  }));
}

export async function findSessionRecord(
  executor: Executor,
  sessionId: string,
): Promise<SessionRecord | null> {
  const sessions = await sessionTable.select(executor, 'WHERE id = ?', [
    sessionId,
  ]);
  const [record] = await attachTargets(executor, sessions);
  return record ?? null;
}

/** Every member's record for a group session; empty when `sessionId` does not exist. */
export async function listGroupRecords(
  executor: Executor,
  sessionId: string,
): Promise<SessionRecord[]> {
  const sessions = await sessionTable.select(
    executor,
    `WHERE id = ? OR groupSessionId = (SELECT groupSessionId FROM sessions WHERE id = ?)
     ORDER BY rowid`,
    [sessionId, sessionId],
  );
  return attachTargets(executor, sessions);
}

/** The client's latest `limit` sessions, newest first. */
export async function listRecentRecords(
  executor: Executor,
  clientId: string,
  limit: number,
): Promise<SessionRecord[]> {
  const sessions = await sessionTable.select(
    executor,
    'WHERE clientId = ? ORDER BY date DESC, rowid DESC LIMIT ?',
    [clientId, limit],
  );
  return attachTargets(executor, sessions);
}

/** All of the client's sessions, newest first. */
export function listAttendance(
  executor: Executor,
  clientId: string | null,
): Promise<Attendance[]> {
  return executor.execute<Attendance>(
    `SELECT id, date, durationSec, attendanceStatus, makeUpForSessionId
     FROM sessions WHERE clientId = ? ORDER BY date DESC, rowid DESC`,
    [clientId],
  );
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
