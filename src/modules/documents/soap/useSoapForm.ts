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
import {restoreFormValues} from './savedNote';
import {
  createSoapSchema,
  type SoapFields,
  type SoapFormValues,
} from './soapForm';
import {suggestAssessment} from './suggestAssessment';
import type {SoapSource} from './useSoapSource';

export type SoapForm = UseFormReturn<SoapFormValues, unknown, SoapFields>;

/** Prefills the date, the objective and the assessment from `source`, and the rest from its saved note. */
export function useSoapForm(
  source: SoapSource | null,
  client: Client | undefined,
  signature: string,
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
    const name = getSubjectName(client);
    const values: SoapFormValues = {
      date: formatTypedDate(date),
      phrases: [],
      subjective: '',
      objective: source ? formatObjective(source.record, goalsById, name) : '',
      progressStatement: suggestion?.statement ?? null,
      assessment: suggestion?.evidence ?? '',
      planChoice: null,
      plan: '',
    };
    const noteText = source?.record.session.soapText;
    return noteText
      ? restoreFormValues(values, noteText, name, signature)
      : values;
  }, [client, date, goals, goalsById, signature, source]);

  return useForm({
    defaultValues,
    resolver: zodResolver(createSoapSchema(date)),
  });
}
