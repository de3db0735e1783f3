import type {BadgeProps} from '@components/Badge';
import type {CalendarDate} from '@helpers/calendarDate';
import {formatShortDate} from '@helpers/dateFormats';
import {caseloadStrings as strings} from '@locales/caseload';
import {clientStrings} from '@locales/clients';
import {isDateDue, listClientDueDates} from '@modules/clients';
import {isGoalDue} from '@modules/goals';
import type {CaseloadSortOrder} from '../types';
import {findNextDueDate, type CaseloadEntry} from './caseloadEntries';

function listDueBadges(
  {client, goals}: CaseloadEntry,
  today: CalendarDate,
): BadgeProps[] {
  const badges = listClientDueDates(client, today).map(
    ({label, isOverdue}): BadgeProps => ({
      label,
      tone: isOverdue ? 'error' : 'warning',
    }),
  );
  const dueGoalCount = goals.filter(goal => isGoalDue(goal, today)).length;
  return dueGoalCount === 0
    ? badges
    : [...badges, {label: strings.goalsDue(dueGoalCount), tone: 'warning'}];
}

function getMinutesBadge({client, activity}: CaseloadEntry): BadgeProps | null {
  if (client.serviceMinutes === null || !activity) {
    return null;
  }
  const deliveredMinutes =
    client.servicePeriod === 'week'
      ? activity.weekMinutes
      : activity.monthMinutes;
  return {
    label: strings.minutesDelivered(deliveredMinutes, client.serviceMinutes),
    tone: deliveredMinutes >= client.serviceMinutes ? 'success' : 'neutral',
  };
}

/** Shows the value that the list is sorted by, unless a due badge already does. */
function getSortKeyBadge(
  entry: CaseloadEntry,
  sortOrder: CaseloadSortOrder,
  today: CalendarDate,
): BadgeProps | null {
  if (sortOrder === 'lastSeen' && entry.activity) {
    const {lastSeenAt} = entry.activity;
    return {
      label:
        lastSeenAt === null
          ? strings.neverSeen
          : strings.lastSeen(formatShortDate(lastSeenAt, today)),
    };
  }
  const dueDate = sortOrder === 'nextDue' && findNextDueDate(entry);
  return dueDate && !isDateDue(dueDate, today)
    ? {label: strings.nextDue(formatShortDate(dueDate, today))}
    : null;
}

export function listCaseloadBadges(
  entry: CaseloadEntry,
  sortOrder: CaseloadSortOrder,
  today: CalendarDate,
): BadgeProps[] {
  const statusBadges =
    entry.client.status === 'discharged'
      ? [{label: clientStrings.statuses.discharged}]
      : [...listDueBadges(entry, today), getMinutesBadge(entry)];
  return [getSortKeyBadge(entry, sortOrder, today), ...statusBadges].filter(
    badge => badge !== null,
  );
}
