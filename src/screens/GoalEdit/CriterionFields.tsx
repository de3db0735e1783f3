import type {ReactNode} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {FormChoiceChips} from '@components/fields/FormChoiceChips';
import {FormDateField} from '@components/fields/FormDateField';
import {FormTextField} from '@components/fields/FormTextField';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {clinicalTerms} from '@locales/clinicalTerms';
import {goalStrings} from '@locales/goals';
import {
  CUE_LEVELS,
  type GoalFormOutput,
  type GoalFormValues,
} from '@modules/goals';
import {layoutStyles} from '@styles/layoutStyles';

const {fields, edit: strings} = goalStrings;

interface CriterionFieldsProps {
  form: UseFormReturn<GoalFormValues, unknown, GoalFormOutput>;
}

export function CriterionFields({
  form: {control, setFocus},
}: CriterionFieldsProps): ReactNode {
  return (
    <Panel title={strings.criterionHeading}>
      <Row gap="md" style={styles.percentages}>
        <FormTextField
          control={control}
          name="baselinePct"
          label={fields.baselinePct}
          suffix="%"
          keyboardType="decimal-pad"
          onNext={() => setFocus('targetPct')}
          style={layoutStyles.fill}
        />
        <FormTextField
          control={control}
          name="targetPct"
          label={fields.targetPct}
          suffix="%"
          keyboardType="decimal-pad"
          selectTextOnFocus
          onNext={() => setFocus('baselineDescription')}
          style={layoutStyles.fill}
        />
      </Row>
      <FormTextField
        control={control}
        name="baselineDescription"
        label={fields.baselineDescription}
        placeholder={strings.baselinePlaceholder}
        multiline
      />
      <FormChoiceChips
        control={control}
        name="targetCueLevel"
        label={fields.targetCueLevel}
        hint={strings.cueLevelHint}
        options={CUE_LEVELS}
        getOptionLabel={cueLevel => clinicalTerms.cueLevels[cueLevel]}
        isClearable
      />
      <FormTextField
        control={control}
        name="requiredSessionCount"
        label={fields.requiredSessionCount}
        hint={strings.sessionCountHint}
        keyboardType="number-pad"
        selectTextOnFocus
        onNext={() => setFocus('targetDate')}
      />
      <FormDateField
        control={control}
        name="targetDate"
        label={fields.targetDate}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  percentages: {alignItems: 'flex-start'},
});
