import type {CalendarDate} from '@helpers/calendarDate';
import {findAddOnCode, getBillingCode, getCodeValidity} from '../catalog';
import type {BillingSuggestion, ClaimLine, MinutesByArea} from '../types';
import {countAddOnUnits, MIN_TREATMENT_MINUTES} from './timedUnits';
import {listTimedAreas, sumMinutes} from './treatmentMinutes';

const UNTIMED_INDIVIDUAL_CODE = '92507';
const GROUP_CODE = '92508';
const SWALLOWING_CODE = '92526';

/** Keyed by the treated areas, in the order of `DISORDER_AREAS`. */
const BASE_CODES_BY_AREAS: Record<string, string> = {
  fluency: '92654',
  speech_sound: '92656',
  language: '92658',
  'speech_sound+language': '92660',
  voice: '92662',
};

interface Visit {
  minutesByArea: MinutesByArea;
  serviceDate: CalendarDate;
  isGroup: boolean;
}

export function isTreatmentBaseCode(code: string): boolean {
  return Object.values(BASE_CODES_BY_AREAS).includes(code);
}

export function createTimedLines(
  baseCode: string,
  addOnCount: number,
): ClaimLine[] {
  const addOn = findAddOnCode(baseCode);
  return [
    {code: baseCode, unitCount: 1},
    ...(addOn && addOnCount > 0
      ? [{code: addOn.code, unitCount: addOnCount}]
      : []),
  ];
}

/** Makes no suggestion for a combination that the sources give no rule for. */
export function suggestCodes({
  minutesByArea,
  serviceDate,
  isGroup,
}: Visit): BillingSuggestion {
  const areas = listTimedAreas(minutesByArea);
  if (areas.length === 0) {
    return {basis: 'no_minutes'};
  }
  if (areas.includes('swallowing')) {
    return areas.length === 1 && !isGroup
      ? {basis: 'untimed', lines: [{code: SWALLOWING_CODE, unitCount: 1}]}
      : {basis: 'no_rule'};
  }
  if (isGroup) {
    return {basis: 'group', lines: [{code: GROUP_CODE, unitCount: 1}]};
  }
  const untimedEntry = getBillingCode(UNTIMED_INDIVIDUAL_CODE);
  if (getCodeValidity(untimedEntry, serviceDate) === 'valid') {
    return {basis: 'untimed', lines: [{code: untimedEntry.code, unitCount: 1}]};
  }

  const baseCode = BASE_CODES_BY_AREAS[areas.join('+')];
  if (!baseCode) {
    return {basis: 'no_rule'};
  }
  const minutes = sumMinutes(minutesByArea);
  if (minutes < MIN_TREATMENT_MINUTES) {
    return {basis: 'too_short'};
  }
  return {
    basis: areas.length === 1 ? 'timed' : 'combined',
    lines: createTimedLines(baseCode, countAddOnUnits(minutes)),
  };
}
