import type {CalendarDate} from '@helpers/calendarDate';
import type {Client} from '@modules/clients';
import {isGoalActive, type Goal} from '@modules/goals';
import type {CaseloadSortOrder, ClientActivity} from '../types';

/** Sorts after every real date. */
const NO_DUE_DATE = '9999-99-99';

/** What a caseload row is drawn from. `activity` is undefined until it has loaded. */
export interface CaseloadEntry {
  client: Client;
  goals: Goal[];
  activity: ClientActivity | undefined;
}

/** The earliest review, re-evaluation or active goal date of an active client. */
export function findNextDueDate({
  client,
  goals,
}: CaseloadEntry): CalendarDate | undefined {
  if (client.status === 'discharged') {
    return undefined;
  }
  return [
    client.planReviewDate,
    client.reevaluationDate,
    ...goals.filter(isGoalActive).map(goal => goal.targetDate),
  ]
    .filter(date => date !== null)
    .sort()[0];
}

/** `entries` are in name order, which also breaks ties. */
export function sortCaseload(
  entries: CaseloadEntry[],
  sortOrder: CaseloadSortOrder,
): CaseloadEntry[] {
  if (sortOrder === 'name') {
    return entries;
  }
  return entries
    .map(entry => ({
      entry,
      sortKey:
        sortOrder === 'nextDue'
          ? (findNextDueDate(entry) ?? NO_DUE_DATE)
          : (entry.activity?.lastSeenAt ?? 0),
    }))
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) -
        Number(first.sortKey < second.sortKey),
    )
    .map(({entry}) => entry);
}
