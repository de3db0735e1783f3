import type {CalendarDate} from '@helpers/calendarDate';
import type {ClientDueDate} from '@modules/clients';
import type {Goal, GoalDomain} from '@modules/goals';
import type {GoalResult} from '@modules/sessions';

export interface CaseloadTotals {
  clientCount: number;
  activeClientCount: number;
  activeGoalCount: number;
  /** Null when active clients have no goal that is met or active. */
  attainmentPct: number | null;
}

export interface MonthTotal {
  /** The first day of the month. */
  month: CalendarDate;
  sessionCount: number;
}

export interface DiagnosisShare {
  label: string;
  clientCount: number;
}

export interface DomainAccuracy {
  domain: GoalDomain;
  accuracyPct: number;
  goalCount: number;
}

export type AttentionItem = {key: string; clientId: string} & (
  {kind: 'dueDate'; dueDate: ClientDueDate} | {kind: 'readyGoal'; goal: Goal}
);

/** Each goal's results, oldest first. */
export type ResultsByGoalId = Map<string, GoalResult[]>;
