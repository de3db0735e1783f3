import type {UseFormReturn} from 'react-hook-form';
import type {
  SessionFormOutput,
  SessionFormValues,
} from '../../helpers/sessionFormSchema';

export type SessionFormMethods = UseFormReturn<
  SessionFormValues,
  unknown,
  SessionFormOutput
>;
