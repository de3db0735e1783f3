import type {BadgeProps} from '@components/Badge';
import type {CalendarDate} from '@helpers/calendarDate';
import {formatFullDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {billingStrings} from '@locales/billing';
import {commonStrings} from '@locales/common';
import {getCodeValidity} from '../catalog';
import type {BillingCode, ClaimLine} from '../types';

/** "Timed · 30 min", "Untimed", or the code system for a non-procedure. */
function describeTiming({
  system,
  unitDurationMinutes,
  baseCode,
}: BillingCode): string {
  if (system !== 'cpt') {
    return billingStrings.systems[system];
  }
  return unitDurationMinutes === undefined
    ? billingStrings.untimed
    : joinDetails([
        baseCode ? billingStrings.timedAddOn : billingStrings.timed,
        commonStrings.minutes(unitDurationMinutes),
      ]);
}

/** "92656 + 92657 × 2" */
export function formatClaimLines(lines: ClaimLine[]): string {
  return lines
    .map(({code, unitCount}) =>
      unitCount === 1 ? code : `${code} × ${unitCount}`,
    )
    .join(' + ');
}

export function getTimingBadge(entry: BillingCode): BadgeProps {
  return {
    label: describeTiming(entry),
    tone: entry.unitDurationMinutes ? 'teal' : 'neutral',
  };
}

/** Null for a code without validity dates. */
export function getValidityBadge(
  entry: BillingCode,
  today: CalendarDate,
): BadgeProps | null {
  const date = entry.validThroughDate ?? entry.validFromDate;
  if (!date) {
    return null;
  }
  const validity = getCodeValidity(entry, today);
  const labels = entry.validThroughDate
    ? billingStrings.validThrough
    : billingStrings.validFrom;
  return validity === 'valid'
    ? {label: labels.valid(formatFullDate(date)), tone: 'success'}
    : {label: labels.invalid(formatFullDate(date)), tone: 'warning'};
}

/** The timing, unless the code cannot be billed `today`. */
export function getListBadge(
  entry: BillingCode,
  today: CalendarDate,
): BadgeProps {
  const isValid = getCodeValidity(entry, today) === 'valid';
  return (!isValid && getValidityBadge(entry, today)) || getTimingBadge(entry);
}
