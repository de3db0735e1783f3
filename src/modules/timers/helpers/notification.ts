import type {NotificationAccess} from '@services/types';
import type {Countdown, NotificationProblem, Timers} from '../types';
import {getEndTime} from './countdown';
import {SECOND_MS} from './duration';

/** In the foreground, the app signals expiry itself and cancels the notification within this delay. */
const NOTIFICATION_DELAY_MS = SECOND_MS;

/** Null unless `countdown` is running. */
export function getNotificationTime(countdown: Countdown): number | null {
  const endTime = getEndTime(countdown);
  return countdown.status === 'running' && endTime !== null
    ? endTime + NOTIFICATION_DELAY_MS
    : null;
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

/** An inexact alarm counts as delivered: the system does not report whether it has fired. */
export function wasExpiryNotified(
  {countdown, notificationProblem}: Timers,
  now: number,
): boolean {
  const notificationTime = getNotificationTime(countdown);
  return (
    notificationTime !== null &&
    notificationTime <= now &&
    (notificationProblem === null || notificationProblem === 'exactAlarmDenied')
  );
}
