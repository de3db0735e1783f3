import type {ReactNode} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {FormChoiceChips} from '@components/fields/FormChoiceChips';
import {FormDateField} from '@components/fields/FormDateField';
import {Panel} from '@components/Panel';
import {exportStrings as strings} from '@locales/spreadsheets';
import {ClientField} from '@modules/clients';
import {
  EXPORT_KINDS,
  EXPORT_PERIODS,
  EXPORT_SCOPES,
  type ExportFormValues,
} from '../exporting/exportForm';

interface ExportFieldsProps {
  control: Control<ExportFormValues>;
}

export function ExportFields({control}: ExportFieldsProps): ReactNode {
  const [kind, scope, period] = useWatch({
    control,
    name: ['kind', 'scope', 'period'],
  });
  const clientId = useController({control, name: 'clientId'});
  return (
    <Panel style={styles.panel}>
      <FormChoiceChips
        control={control}
        name="kind"
        label={strings.kindLabel}
        hint={strings.kindHints[kind]}
        options={EXPORT_KINDS}
        getOptionLabel={option => strings.kinds[option]}
      />
      {kind !== 'clients' && (
        <>
          <FormChoiceChips
            control={control}
            name="scope"
            label={strings.scopeLabel}
            options={EXPORT_SCOPES}
            getOptionLabel={option => strings.scopes[option]}
          />
          {scope === 'client' && (
            <ClientField
              clientId={clientId.field.value}
              errorMessage={clientId.fieldState.error?.message}
              onChange={client => clientId.field.onChange(client.id)}
            />
          )}
          <FormChoiceChips
            control={control}
            name="period"
            label={strings.periodLabel}
            options={EXPORT_PERIODS}
            getOptionLabel={option => strings.periods[option]}
          />
          {period === 'custom' && (
            <>
              <FormDateField
                control={control}
                name="startDate"
                label={strings.startDate}
              />
              <FormDateField
                control={control}
                name="endDate"
                label={strings.endDate}
              />
            </>
          )}
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 20},
});
