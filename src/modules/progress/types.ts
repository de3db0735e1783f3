import type {CalendarDate} from '@helpers/calendarDate';
import type {Attendance, GoalResult} from '@modules/sessions';

export const PROGRESS_RANGES = ['threeMonths', 'year', 'all'] as const;

export type ProgressRange = (typeof PROGRESS_RANGES)[number];

/** Includes both days. */
export interface ReportPeriod {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface ClientHistory {
  /** Oldest first. */
  resultsByGoalId: Map<string, GoalResult[]>;
  /** Newest first. */
  attendance: Attendance[];
}
