import {addMonths} from 'date-fns/addMonths';
import {startOfMonth} from 'date-fns/startOfMonth';
import {subMonths} from 'date-fns/subMonths';
import type {Executor} from '@database/types';
import {
  toCalendarDate,
  toLocalNoon,
  type CalendarDate,
} from '@helpers/calendarDate';
import {groupBy} from '@helpers/collections';
import {sessionTable, type GoalResult, type Session} from '@modules/sessions';
import type {MonthTotal, ResultsByGoalId} from './types';

const CHART_MONTH_COUNT = 12;

const IS_ACTIVE_GOAL = `goals.status IN ('not_started', 'in_progress')
  AND goals.clientId IN (SELECT id FROM clients WHERE status = 'active')`;

/** Counts the attended sessions in the local calendar month that contains `date`. */
export async function countSessionsInMonth(
  executor: Executor,
  date: CalendarDate,
): Promise<number> {
  const noon = toLocalNoon(date);
  const [row] = await executor.execute<{sessionCount: number}>(
    `SELECT count(*) AS sessionCount FROM sessions
     WHERE attendanceStatus = 'attended' AND date >= ? AND date < ?`,
    [startOfMonth(noon).getTime(), startOfMonth(addMonths(noon, 1)).getTime()],
  );
  return row?.sessionCount ?? 0;
}

/** Twelve months, oldest first, ending with the month of `today`. */
export function listMonthTotals(
  executor: Executor,
  today: CalendarDate,
): Promise<MonthTotal[]> {
  return Promise.all(
    Array.from({length: CHART_MONTH_COUNT}, async (_, index) => {
      const month = toCalendarDate(
        startOfMonth(
          subMonths(toLocalNoon(today), CHART_MONTH_COUNT - 1 - index),
        ),
      );
      return {month, sessionCount: await countSessionsInMonth(executor, month)};
    }),
  );
}

/**
 * The results of each active goal in its last `requiredSessionCount` sessions
 * with trials, which decide both its latest accuracy and its mastery.
 */
export async function listRecentGoalResults(
  executor: Executor,
): Promise<ResultsByGoalId> {
  // LIMIT cannot refer to a column, so each distinct count takes one statement.
  const limits = await executor.execute<{requiredSessionCount: number}>(
    `SELECT DISTINCT requiredSessionCount FROM goals WHERE ${IS_ACTIVE_GOAL}`,
  );
  const resultLists = await Promise.all(
    limits.map(({requiredSessionCount}) =>
      // CROSS JOIN fixes the join order; the subquery reads backward and stops at LIMIT.
      executor.execute<GoalResult>(
        `SELECT goalId, sessionId, date, correct, incorrect, cueLevel
         FROM goals
         CROSS JOIN sessions ON sessions.rowid IN (
           SELECT recent.rowid FROM sessions AS recent INDEXED BY sessions_by_client
           WHERE recent.clientId = goals.clientId
             AND recent.attendanceStatus = 'attended'
             AND EXISTS (
               SELECT 1 FROM trial_targets INDEXED BY trial_targets_by_session
               WHERE sessionId = recent.id AND goalId = goals.id
                 AND correct + incorrect > 0)
           ORDER BY recent.date DESC, recent.rowid DESC LIMIT ?)
         CROSS JOIN trial_targets INDEXED BY trial_targets_by_session
           ON sessionId = sessions.id AND goalId = goals.id
         WHERE ${IS_ACTIVE_GOAL} AND requiredSessionCount = ?
           AND EXISTS (SELECT 1 FROM trial_targets WHERE goalId = goals.id)
           AND correct + incorrect > 0
         ORDER BY date, sessions.rowid, trial_targets.sortIndex`,
        [requiredSessionCount, requiredSessionCount],
      ),
    ),
  );
  return groupBy(resultLists.flat(), result => result.goalId);
}

/** The sessions that were finished on a blank sheet, latest first. */
export function listUnassignedSessions(executor: Executor): Promise<Session[]> {
  return sessionTable.select(
    executor,
    'WHERE clientId IS NULL ORDER BY date DESC',
  );
}
