import type {ReactNode} from 'react';
import {FormChoiceChips} from '@components/fields/FormChoiceChips';
import {FormDateField} from '@components/fields/FormDateField';
import {FormTextField} from '@components/fields/FormTextField';
import {Panel} from '@components/Panel';
import {clientStrings} from '@locales/clients';
import {clinicalTerms} from '@locales/clinicalTerms';
import {
  CLIENT_SETTINGS,
  CLIENT_STATUSES,
  SERVICE_PERIODS,
} from '@modules/clients';
import type {ClientFieldsProps} from './types';

const {fields, edit: strings} = clientStrings;

export function ServiceFields({
  form: {control, setFocus},
}: ClientFieldsProps): ReactNode {
  return (
    <Panel title={strings.servicesHeading}>
      <FormChoiceChips
        control={control}
        name="setting"
        label={fields.setting}
        options={CLIENT_SETTINGS}
        getOptionLabel={setting => clinicalTerms.settings[setting]}
        isClearable
      />
      <FormTextField
        control={control}
        name="siteName"
        label={fields.siteName}
        placeholder={strings.sitePlaceholder}
        autoCapitalize="words"
        onNext={() => setFocus('serviceMinutes')}
      />
      <FormTextField
        control={control}
        name="serviceMinutes"
        label={fields.serviceMinutes}
        suffix={strings.minutesSuffix}
        keyboardType="number-pad"
        onNext={() => setFocus('planReviewDate')}
      />
      <FormChoiceChips
        control={control}
        name="servicePeriod"
        label={fields.servicePeriod}
        isLabelHidden
        options={SERVICE_PERIODS}
        getOptionLabel={period => clientStrings.servicePeriods[period]}
      />
      <FormDateField
        control={control}
        name="planReviewDate"
        label={fields.planReviewDate}
        onNext={() => setFocus('reevaluationDate')}
      />
      <FormDateField
        control={control}
        name="reevaluationDate"
        label={fields.reevaluationDate}
      />
      <FormChoiceChips
        control={control}
        name="status"
        label={fields.status}
        options={CLIENT_STATUSES}
        getOptionLabel={status => clientStrings.statuses[status]}
      />
    </Panel>
  );
}
