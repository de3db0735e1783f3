import type {ReactNode} from 'react';
import {FormDateField} from '@components/fields/FormDateField';
import {FormTextField} from '@components/fields/FormTextField';
import {Panel} from '@components/Panel';
import {clientStrings} from '@locales/clients';
import type {ClientFieldsProps} from './types';

const {fields} = clientStrings;

export function IdentityFields({
  form: {control, setFocus},
  autoFocus,
}: ClientFieldsProps & {autoFocus: boolean}): ReactNode {
  return (
    <Panel>
      <FormTextField
        control={control}
        name="firstName"
        label={fields.firstName}
        autoCapitalize="words"
        autoFocus={autoFocus}
        onNext={() => setFocus('lastInitialOrName')}
      />
      <FormTextField
        control={control}
        name="lastInitialOrName"
        label={fields.lastInitialOrName}
        autoCapitalize="words"
        onNext={() => setFocus('dob')}
      />
      <FormDateField
        control={control}
        name="dob"
        label={fields.dob}
        isPastOnly
      />
    </Panel>
  );
}
