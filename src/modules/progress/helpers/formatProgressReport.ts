import {endOfDay} from 'date-fns/endOfDay';
import {startOfDay} from 'date-fns/startOfDay';
import {toLocalNoon, type CalendarDate} from '@helpers/calendarDate';
import {groupBy} from '@helpers/collections';
import {formatFullDate} from '@helpers/dateFormats';
import {joinSections, type TextSection} from '@helpers/joinSections';
import {clinicalTerms} from '@locales/clinicalTerms';
import {progressStrings} from '@locales/progress';
import {formatClientName, type Client} from '@modules/clients';
import {isGoalActive, type Goal} from '@modules/goals';
import {
  countSessionsAtTarget,
  isAttended,
  totalAttendance,
  type Attendance,
} from '@modules/sessions';
import type {ClientHistory, ReportPeriod} from '../types';
import {formatGoalSection} from './formatGoalSection';

const strings = progressStrings.reportText;

interface ProgressReportInput {
  client: Client;
  goals: Goal[];
  history: ClientHistory;
  period: ReportPeriod;
  today: CalendarDate;
  signature: string;
}

function formatAttendanceSection(sessions: Attendance[]): TextSection {
  if (sessions.length === 0) {
    return [strings.attendance, strings.noSessions];
  }
  const {attendedCount, makeUpCount, missedCount, minutes} =
    totalAttendance(sessions);
  const missedByStatus = groupBy(
    sessions.filter(session => !isAttended(session)),
    session => session.attendanceStatus,
  );
  return [
    strings.attendance,
    strings.attended(attendedCount, makeUpCount),
    strings.missed(missedCount),
    ...[...missedByStatus].map(
      ([status, missed]) =>
        `  - ${clinicalTerms.attendanceStatuses[status]}: ${missed.length}`,
    ),
    strings.minutes(minutes),
  ];
}

/**
 * States the recorded figures and draws no conclusion. A goal without trials in
 * the period is listed only when it was open at some time in the period.
 */
export function formatProgressReport({
  client,
  goals,
  history: {resultsByGoalId, attendance},
  period: {startDate, endDate},
  today,
  signature,
}: ProgressReportInput): string {
  const start = startOfDay(toLocalNoon(startDate)).getTime();
  const end = endOfDay(toLocalNoon(endDate)).getTime();
  const isInPeriod = ({date}: {date: number}): boolean =>
    date >= start && date <= end;
  const wasOpen = (goal: Goal): boolean =>
    goal.createdAt <= end &&
    (isGoalActive(goal) || (goal.metAt !== null && goal.metAt >= start));

  const goalSections = goals
    .map(goal => ({goal, results: resultsByGoalId.get(goal.id) ?? []}))
    .filter(({goal, results}) => results.some(isInPeriod) || wasOpen(goal))
    .map(({goal, results}, index) => [
      ...formatGoalSection(goal, index + 1, results.filter(isInPeriod)),
      results.some(isInPeriod) &&
        strings.sessionsAtTarget(
          countSessionsAtTarget(
            goal,
            results.filter(({date}) => date <= end),
          ),
        ),
    ]);

  return joinSections([
    [
      strings.title(formatClientName(client)),
      strings.period(formatFullDate(startDate), formatFullDate(endDate)),
      strings.written(formatFullDate(today)),
    ],
    ...goalSections,
    formatAttendanceSection(attendance.filter(isInPeriod)),
    [signature],
  ]);
}
