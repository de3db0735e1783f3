import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {z} from 'zod';
import {
  formatTypedDate,
  toCalendarDate,
  type CalendarDate,
} from '@helpers/calendarDate';
import {requiredDateSchema} from '@helpers/formSchemas';
import type {Client} from '@modules/clients';
import {getDefaultRange, getRangeStart} from '../helpers/ranges';
import {
  PROGRESS_RANGES,
  type ClientHistory,
  type ProgressRange,
  type ReportPeriod,
} from '../types';

const periodSchema = z
  .object({startDate: requiredDateSchema, endDate: requiredDateSchema})
  .refine(({startDate, endDate}) => startDate <= endDate);

type PeriodValues = z.input<typeof periodSchema>;

export interface ReportPeriodForm {
  control: Control<PeriodValues, unknown, ReportPeriod>;
  /** Undefined while the typed dates are incomplete or out of order. */
  period: ReportPeriod | undefined;
  /** The preset that the typed dates equal, if any. */
  range: ProgressRange | null;
  applyRange(range: ProgressRange): void;
}

export function useReportPeriod(
  client: Client,
  {attendance}: ClientHistory,
  today: CalendarDate,
): ReportPeriodForm {
  function getRangeValues(range: ProgressRange): PeriodValues {
    const start =
      getRangeStart(range, today) ??
      attendance.at(-1)?.date ??
      client.createdAt;
    return {
      startDate: formatTypedDate(toCalendarDate(start)),
      endDate: formatTypedDate(today),
    };
  }

  const {control, reset} = useForm({
    defaultValues: getRangeValues(getDefaultRange(client)),
    resolver: zodResolver(periodSchema),
    mode: 'onTouched',
  });
  const values = useWatch({control});
  const range = PROGRESS_RANGES.find(option => {
    const {startDate, endDate} = getRangeValues(option);
    return startDate === values.startDate && endDate === values.endDate;
  });

  return {
    control,
    period: periodSchema.safeParse(values).data,
    range: range ?? null,
    applyRange: option => reset(getRangeValues(option)),
  };
}
