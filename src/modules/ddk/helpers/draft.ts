import type {z} from 'zod';
import {createOptionalNumberSchema} from '@helpers/formSchemas';
import {ddkStrings} from '@locales/ddk';
import type {DraftKind} from '@modules/samples';
import {
  MAX_DDK_SECONDS,
  type DdkDraft,
  type DdkMeasurement,
  type DdkResult,
} from '../types';
import {calculateDdkRate} from './rate';

const MAX_COUNT = 999;
const MIN_SECONDS = 0.01;
const MAX_AGE_YEARS = 120;

type TextField = 'countText' | 'secondsText' | 'ageText';

const FIELD_SCHEMAS: Record<TextField, z.ZodType<number | null, string>> = {
  countText: createOptionalNumberSchema({
    minimum: 1,
    maximum: MAX_COUNT,
    message: ddkStrings.invalidCount(MAX_COUNT),
  }),
  secondsText: createOptionalNumberSchema({
    minimum: MIN_SECONDS,
    maximum: MAX_DDK_SECONDS,
    isInteger: false,
    message: ddkStrings.invalidSeconds(MAX_DDK_SECONDS),
  }),
  ageText: createOptionalNumberSchema({
    minimum: 0,
    maximum: MAX_AGE_YEARS,
    message: ddkStrings.comparison.invalidAge(MAX_AGE_YEARS),
  }),
};

export const EMPTY_MEASUREMENT = {countText: '', secondsText: ''};

/** A new draft keeps the client, the task and the age of `getPreviousDraft()`. */
export function createDdkDraftKind(
  getPreviousDraft: () => DdkDraft | undefined,
): DraftKind<DdkDraft> {
  return {
    name: 'ddk',
    createDraft(fields) {
      const {
        clientId = fields.clientId,
        task = 'AMR_pa',
        ageText = '',
      } = getPreviousDraft() ?? {};
      return {...fields, ...EMPTY_MEASUREMENT, clientId, task, ageText};
    },
    isEmpty: ({countText, secondsText}) => !countText && !secondsText,
  };
}

/** `value` is null for empty and for invalid text. */
export function parseDraftField(
  draft: DdkDraft,
  field: TextField,
): {value: number | null; errorMessage?: string} {
  const {data, error} = FIELD_SCHEMAS[field].safeParse(draft[field]);
  return {value: data ?? null, errorMessage: error?.issues[0]?.message};
}

/** Null until the count and the time are both valid. */
export function parseMeasurement(draft: DdkDraft): DdkMeasurement | null {
  const count = parseDraftField(draft, 'countText').value;
  const seconds = parseDraftField(draft, 'secondsText').value;
  return count === null || seconds === null
    ? null
    : {task: draft.task, count, seconds};
}

export function createDdkResult(
  fields: Pick<DdkResult, 'id' | 'clientId' | 'date'>,
  measurement: DdkMeasurement,
): DdkResult {
  return {...fields, ...measurement, rate: calculateDdkRate(measurement)};
}
