import {
  countDaysBetween,
  toCalendarDate,
  type CalendarDate,
} from '@helpers/calendarDate';

const MAX_BACKUP_AGE_DAYS = 30;

/** Returns null when no backup was ever made. */
export function getBackupAgeDays(
  lastBackupAt: number | null,
  today: CalendarDate,
): number | null {
  return lastBackupAt === null
    ? null
    : countDaysBetween(toCalendarDate(lastBackupAt), today);
}

export function isBackupDue(backupAgeDays: number | null): boolean {
  return backupAgeDays === null || backupAgeDays > MAX_BACKUP_AGE_DAYS;
}
