import {formatTimeOfDay} from '@helpers/dateFormats';
import {countdownStrings as strings} from '@locales/timers';
import type {Countdown} from '../types';
import {getEndTime} from './countdown';

/** "Ready", "Ends at 9:41 AM", "Paused" or "Ended at 9:41 AM". */
export function describeCountdown(countdown: Countdown): string {
  const endTime = getEndTime(countdown);
  if (endTime === null) {
    return countdown.status === 'idle' ? strings.ready : strings.paused;
  }
  const formatEnd =
    countdown.status === 'running' ? strings.endsAt : strings.endedAt;
  return formatEnd(formatTimeOfDay(endTime));
}
