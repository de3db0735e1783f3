import {endOfDay} from 'date-fns/endOfDay';
import {endOfMonth} from 'date-fns/endOfMonth';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfMonth} from 'date-fns/startOfMonth';
import {subMonths} from 'date-fns/subMonths';
import {z} from 'zod';
import {parseTypedDate, toLocalNoon} from '@helpers/calendarDate';
import {commonStrings} from '@locales/common';
import {exportStrings as strings} from '@locales/spreadsheets';

export const EXPORT_KINDS = ['sessions', 'trials', 'clients'] as const;
export const EXPORT_SCOPES = ['caseload', 'client'] as const;
export const EXPORT_PERIODS = [
  'thisMonth',
  'lastMonth',
  'all',
  'custom',
] as const;

type ExportKind = (typeof EXPORT_KINDS)[number];

/** Inclusive epoch milliseconds. */
export type InstantRange = [start: number, end: number];

export interface ExportRequest {
  kind: ExportKind;
  /** Null exports the whole caseload, with its unassigned sessions. */
  clientId: string | null;
  range: InstantRange;
}

/** A field is validated only while the form shows it. */
export const exportFormSchema = z
  .object({
    kind: z.enum(EXPORT_KINDS),
    scope: z.enum(EXPORT_SCOPES),
    clientId: z.string().nullable(),
    period: z.enum(EXPORT_PERIODS),
    startDate: z.string(),
    endDate: z.string(),
  })
  .superRefine((values, context) => {
    const addIssue = (field: keyof typeof values, message: string): void =>
      context.addIssue({code: 'custom', path: [field], message});
    if (values.kind === 'clients') {
      return;
    }
    if (values.scope === 'client' && values.clientId === null) {
      addIssue('clientId', strings.clientRequired);
    }
    if (values.period !== 'custom') {
      return;
    }
    const startDate = parseTypedDate(values.startDate);
    const endDate = parseTypedDate(values.endDate);
    if (startDate === null) {
      addIssue('startDate', commonStrings.invalidDate);
    }
    if (endDate === null) {
      addIssue('endDate', commonStrings.invalidDate);
    } else if (startDate !== null && endDate < startDate) {
      addIssue('endDate', strings.reversedRange);
    }
  });

export type ExportFormValues = z.infer<typeof exportFormSchema>;

function getRange(values: ExportFormValues, now: number): InstantRange {
  if (values.period === 'thisMonth' || values.period === 'lastMonth') {
    const month = subMonths(now, values.period === 'lastMonth' ? 1 : 0);
    return [startOfMonth(month).getTime(), endOfMonth(month).getTime()];
  }
  const startDate = parseTypedDate(values.startDate);
  const endDate = parseTypedDate(values.endDate);
  return values.period === 'custom' && startDate && endDate
    ? [
        startOfDay(toLocalNoon(startDate)).getTime(),
        endOfDay(toLocalNoon(endDate)).getTime(),
      ]
    : [Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER];
}

export function toExportRequest(
  values: ExportFormValues,
  now: number,
): ExportRequest {
  return {
    kind: values.kind,
    clientId: values.scope === 'client' ? values.clientId : null,
    range: getRange(values, now),
  };
}
