import type {NotificationAccess, Notifications} from '@services/types';
import type {Countdown, NotificationProblem} from '../types';
import {getEndTime} from './countdown';

/** Null unless `countdown` is running. The adapter presents no notification in the foreground. */
export function getNotificationTime(countdown: Countdown): number | null {
  return countdown.status === 'running' ? getEndTime(countdown) : null;
}

export function getNotificationProblem({
  permission,
  isExactAlarmAllowed,
}: NotificationAccess): NotificationProblem {
  if (permission !== 'granted') {
    return 'permissionDenied';
  }
  return isExactAlarmAllowed ? null : 'exactAlarmDenied';
}

/**
 * Call only after the end time, when an inexact alarm can still be pending.
 * Resolves with false if the query fails, since a second alert is safer than none.
 */
export async function wasNotificationPresented(
  notifications: Notifications,
  problem: NotificationProblem,
): Promise<boolean> {
  return problem === 'exactAlarmDenied'
    ? !(await notifications.isPending().catch(() => true))
    : problem === null;
}
