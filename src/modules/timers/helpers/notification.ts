import type {NotificationAccess} from '@services/types';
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

/** An inexact alarm counts as deliverable, since it is only late. */
export function canDeliverNotification(problem: NotificationProblem): boolean {
  return problem === null || problem === 'exactAlarmDenied';
}
