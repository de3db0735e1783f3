import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {formatSignature} from '@helpers/formatSignature';
import {useAppSelector} from '@hooks/useStore';
import type {Goal} from '@modules/goals';
import {selectSettings} from '@modules/settings';
import type {HomeProgram, HomeProgramDetails} from '../types';
import {
  createDetailsSchema,
  type DetailsFormValues,
} from './createDetailsSchema';

const DEFAULT_TIMES_PER_WEEK = 3;
const DEFAULT_MINUTES = 10;

export type HomeProgramForm = UseFormReturn<
  DetailsFormValues,
  unknown,
  HomeProgramDetails
>;

/** A new program starts with every one of `goals` ticked. */
export function useHomeProgramForm(
  goals: Goal[],
  program: HomeProgram | null,
): HomeProgramForm {
  const signature = formatSignature(useAppSelector(selectSettings));
  return useForm({
    resolver: zodResolver(createDetailsSchema(goals)),
    defaultValues: {
      goalIds: goals
        .map(goal => goal.id)
        .filter(id => program?.goalIds.includes(id) ?? true),
      timesPerWeek: String(program?.timesPerWeek ?? DEFAULT_TIMES_PER_WEEK),
      minutes: String(program?.minutes ?? DEFAULT_MINUTES),
      clinicianName: program?.clinicianName ?? signature,
      caregiverNote: program?.caregiverNote ?? '',
      swallowingInstructions: program?.swallowingInstructions ?? '',
    },
  });
}
