import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {formatTypedDate, toCalendarDate} from '@helpers/calendarDate';
import {useAppSelector} from '@hooks/useStore';
import {useToday} from '@hooks/useToday';
import type {Client} from '@modules/clients';
import {selectClientGoals, selectGoalsById} from '@modules/goals';
import {formatObjective} from './formatObjective';
import {getSubjectName} from './formatSoapNote';
import {
  createSoapSchema,
  type SoapFields,
  type SoapFormValues,
} from './soapForm';
import {suggestAssessment} from './suggestAssessment';
import type {SoapSource} from './useSoapSource';

export type SoapForm = UseFormReturn<SoapFormValues, unknown, SoapFields>;

/** Prefills the date, the objective and the assessment from `source`. */
export function useSoapForm(
  source: SoapSource | null,
  client: Client | undefined,
): SoapForm {
  const today = useToday();
  const goalsById = useAppSelector(selectGoalsById);
  const goals = useAppSelector(state => selectClientGoals(state, client?.id));
  const date = source ? toCalendarDate(source.record.session.date) : today;

  const defaultValues = useMemo<SoapFormValues>(() => {
    const suggestion =
      source &&
      suggestAssessment(
        source.record.session.id,
        goals,
        source.resultsByGoalId,
      );
    return {
      date: formatTypedDate(date),
      phrases: [],
      subjective: '',
      objective: source
        ? formatObjective(source.record, goalsById, getSubjectName(client))
        : '',
      progressStatement: suggestion?.statement ?? null,
      assessment: suggestion?.evidence ?? '',
      planChoice: null,
      plan: '',
    };
  }, [client, date, goals, goalsById, source]);

  return useForm({
    defaultValues,
    resolver: zodResolver(createSoapSchema(date)),
  });
}
