import type {ReactNode} from 'react';
import {FormTextField} from '@components/fields/FormTextField';
import {Panel} from '@components/Panel';
import {clientStrings} from '@locales/clients';
import {commonStrings} from '@locales/common';
import type {ClientFieldsProps} from './types';

const {fields, edit: strings} = clientStrings;

export function NoteFields({form: {control}}: ClientFieldsProps): ReactNode {
  return (
    <Panel title={strings.recordHeading}>
      <FormTextField
        control={control}
        name="precautions"
        label={fields.precautions}
        placeholder={strings.precautionsPlaceholder}
        hint={strings.precautionsHint}
        multiline
      />
      <FormTextField
        control={control}
        name="notes"
        label={commonStrings.notes}
        multiline
      />
    </Panel>
  );
}
