import {createOptionalNumberSchema} from '@helpers/formSchemas';
import {billingStrings} from '@locales/billing';
import {DISORDER_AREAS, type DisorderArea} from '@modules/sessions';
import type {MinutesByArea} from '../types';
import {sumMinutes} from './treatmentMinutes';

/** The typed minutes of each selected area. */
export type MinutesInput = Partial<Record<DisorderArea, string>>;

export interface ParsedMinutesInput {
  /** Null when there is an error. Every area is present, so 0 overrides the prefill. */
  minutesByArea: MinutesByArea | null;
  fieldErrors: Partial<Record<DisorderArea, string>>;
  totalError?: string;
}

export function parseMinutesInput(
  input: MinutesInput,
  sessionMinutes: number,
): ParsedMinutesInput {
  const schema = createOptionalNumberSchema({
    minimum: 0,
    maximum: sessionMinutes,
    message: billingStrings.guide.invalidMinutes(sessionMinutes),
  });
  const minutesByArea: MinutesByArea = {};
  const fieldErrors: ParsedMinutesInput['fieldErrors'] = {};
  for (const area of DISORDER_AREAS) {
    const result = schema.safeParse(input[area] ?? '');
    if (result.success) {
      minutesByArea[area] = result.data ?? 0;
    } else {
      fieldErrors[area] = result.error.issues[0]?.message;
    }
  }
  if (Object.keys(fieldErrors).length > 0) {
    return {minutesByArea: null, fieldErrors};
  }
  const totalMinutes = sumMinutes(minutesByArea);
  return totalMinutes > sessionMinutes
    ? {
        minutesByArea: null,
        fieldErrors,
        totalError: billingStrings.guide.totalTooLong(
          totalMinutes,
          sessionMinutes,
        ),
      }
    : {minutesByArea, fieldErrors};
}
