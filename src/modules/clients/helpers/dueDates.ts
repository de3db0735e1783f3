import {countDaysBetween, type CalendarDate} from '@helpers/calendarDate';
import {clientStrings} from '@locales/clients';
import type {Client} from '../types';

const DUE_SOON_DAY_COUNT = 30;
const strings = clientStrings.dueDates;

export interface ClientDueDate {
  field: 'planReviewDate' | 'reevaluationDate';
  date: CalendarDate;
  isOverdue: boolean;
  /** "IEP 3 days overdue", "Re-evaluation in 12 days" */
  label: string;
}

/** True when `date` is past or within 30 days of `today`. */
export function isDateDue(date: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(today, date) <= DUE_SOON_DAY_COUNT;
}

function formatDueLabel(name: string, remainingDayCount: number): string {
  if (remainingDayCount === 0) {
    return strings.dueToday(name);
  }
  return remainingDayCount < 0
    ? strings.overdue(name, -remainingDayCount)
    : strings.dueSoon(name, remainingDayCount);
}

/** The overdue and due-soon dates of an active client, earliest first. */
export function listClientDueDates(
  client: Client,
  today: CalendarDate,
): ClientDueDate[] {
  if (client.status === 'discharged') {
    return [];
  }
  const names = {
    planReviewDate:
      client.setting === 'school' ? strings.iep : strings.planReview,
    reevaluationDate: strings.reevaluation,
  };
  return (['planReviewDate', 'reevaluationDate'] as const)
    .flatMap(field => {
      const date = client[field];
      if (date === null || !isDateDue(date, today)) {
        return [];
      }
      const label = formatDueLabel(names[field], countDaysBetween(today, date));
      return {field, date, isOverdue: date < today, label};
    })
    .sort((first, second) => countDaysBetween(second.date, first.date));
}
