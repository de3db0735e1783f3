import type {Transaction} from '@database/types';
import {goalTable, type Goal} from '@modules/goals';
import {countTrials} from './helpers/accuracy';
import {applySessionChanges} from './helpers/applySessionChanges';
import {sessionTable, trialTargetTable} from './repository';
import type {
  Session,
  SessionChanges,
  SessionRecord,
  TrialTarget,
} from './types';

/** A valid link leads from an attended session to a missed one of the same client. */
async function clearInvalidMakeUpLinks(
  transaction: Transaction,
  sessionId: string,
): Promise<void> {
  await transaction.execute(
    `UPDATE sessions SET makeUpForSessionId = NULL
     WHERE (id = ? OR makeUpForSessionId = ?) AND NOT EXISTS (
       SELECT 1 FROM sessions AS missed
       WHERE missed.id = sessions.makeUpForSessionId
         AND missed.clientId = sessions.clientId
         AND missed.attendanceStatus <> 'attended'
         AND sessions.attendanceStatus = 'attended')`,
    [sessionId, sessionId],
  );
}

/**
 * Saves a session and replaces its targets, dropping any link to another
 * client's goal or session. Returns the goals that its trials moved from
 * not_started to in_progress.
 */
export async function saveSessionRecord(
  transaction: Transaction,
  {session, targets}: SessionRecord,
): Promise<Goal[]> {
  const goals = await goalTable.select(transaction, 'WHERE clientId = ?', [
    session.clientId,
  ]);
  await sessionTable.save(transaction, [session]);
  await clearInvalidMakeUpLinks(transaction, session.id);
  await transaction.execute('DELETE FROM trial_targets WHERE sessionId = ?', [
    session.id,
  ]);
  await trialTargetTable.save(
    transaction,
    targets.map(target =>
      goals.some(goal => goal.id === target.goalId)
        ? target
        : {...target, goalId: null},
    ),
  );

  const triedGoalIds = targets
    .filter(target => countTrials(target) > 0)
    .map(target => target.goalId);
  const startedGoals = goals
    .filter(
      goal => goal.status === 'not_started' && triedGoalIds.includes(goal.id),
    )
    .map((goal): Goal => ({...goal, status: 'in_progress'}));
  await goalTable.save(transaction, startedGoals);
  return startedGoals;
}

/** Rejects when `sessionId` does not exist. */
export async function correctSessionRecord(
  transaction: Transaction,
  sessionId: string,
  changes: SessionChanges,
  targets: TrialTarget[],
): Promise<{session: Session; startedGoals: Goal[]}> {
  const storedSession = await sessionTable.find(transaction, sessionId);
  if (storedSession === null) {
    throw new RangeError(`sessions has no row with id ${sessionId}`);
  }
  const otherMembers = await transaction.execute<{clientId: string | null}>(
    'SELECT clientId FROM sessions WHERE groupSessionId = ? AND id <> ?',
    [storedSession.groupSessionId, sessionId],
  );
  const session = applySessionChanges(
    storedSession,
    changes,
    otherMembers.map(member => member.clientId),
  );
  const startedGoals = await saveSessionRecord(transaction, {session, targets});
  return {session, startedGoals};
}
