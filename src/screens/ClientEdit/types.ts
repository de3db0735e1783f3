import type {UseFormReturn} from 'react-hook-form';
import type {ClientFormOutput, ClientFormValues} from '@modules/clients';

export interface ClientFieldsProps {
  form: UseFormReturn<ClientFormValues, unknown, ClientFormOutput>;
}
