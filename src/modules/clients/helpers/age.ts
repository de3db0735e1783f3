import {splitCalendarDate, type CalendarDate} from '@helpers/calendarDate';
import {clinicalTerms} from '@locales/clinicalTerms';
import {commonStrings} from '@locales/common';

const ADULT_AGE_YEARS = 18;

/** Completed months. A February 29 birthday falls on March 1 in other years. */
export function calculateAgeMonths(
  dob: CalendarDate,
  onDate: CalendarDate,
): number {
  const [birthYear, birthMonth, birthDay] = splitCalendarDate(dob);
  const [year, month, day] = splitCalendarDate(onDate);
  const monthCount = (year - birthYear) * 12 + month - birthMonth;
  return Math.max(0, day < birthDay ? monthCount - 1 : monthCount);
}

/** "5;4" under 18 years, and "85 y" from then on. */
export function formatAgeMonths(ageMonths: number): string {
  const years = Math.floor(ageMonths / 12);
  return years < ADULT_AGE_YEARS
    ? `${years};${ageMonths % 12}`
    : clinicalTerms.ageInYears(years);
}

export function formatAge(
  dob: CalendarDate | null,
  today: CalendarDate,
): string {
  return dob === null
    ? commonStrings.noValue
    : formatAgeMonths(calculateAgeMonths(dob, today));
}
