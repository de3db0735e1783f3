import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText} from '@components/AppText';
import {CheckboxRow} from '@components/fields/CheckboxRow';
import {FormTextField} from '@components/fields/FormTextField';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {RowList} from '@components/RowList';
import {toggleItem} from '@helpers/collections';
import {clinicalTerms} from '@locales/clinicalTerms';
import {commonStrings} from '@locales/common';
import {homeProgramStrings as strings} from '@locales/homeProgram';
import {getGoalLabel, type Goal} from '@modules/goals';
import {spacing} from '@styles/tokens';
import {hasSwallowingGoal} from './createDetailsSchema';
import type {HomeProgramForm} from './useHomeProgramForm';

const MIN_COUNT_WIDTH = 110;

interface HomeProgramFieldsProps {
  form: HomeProgramForm;
  goals: Goal[];
}

export function HomeProgramFields({
  form: {control, setFocus},
  goals,
}: HomeProgramFieldsProps): ReactNode {
  const {field: goalIds, fieldState} = useController({
    control,
    name: 'goalIds',
  });
  const {fontScale} = useWindowDimensions();
  const countProps = {
    control,
    keyboardType: 'number-pad',
    selectTextOnFocus: true,
    style: {flexGrow: 1, flexShrink: 1, flexBasis: MIN_COUNT_WIDTH * fontScale},
  } as const;
  return (
    <>
      <Panel title={strings.goals} isList>
        <RowList>
          {goals.map(goal => (
            <CheckboxRow
              key={goal.id}
              title={getGoalLabel(goal)}
              subtitle={clinicalTerms.domains[goal.domain]}
              numberOfLines={3}
              isChecked={goalIds.value.includes(goal.id)}
              onToggle={() =>
                goalIds.onChange(toggleItem(goalIds.value, goal.id))
              }
            />
          ))}
        </RowList>
        {fieldState.error && (
          <AppText
            role="alert"
            variant="bodySmall"
            color="error"
            style={styles.error}>
            {fieldState.error.message}
          </AppText>
        )}
      </Panel>
      <Panel title={strings.practice}>
        <Row gap="md" isWrapping style={styles.counts}>
          <FormTextField
            {...countProps}
            name="timesPerWeek"
            label={strings.timesPerWeek}
            onNext={() => setFocus('minutes')}
          />
          <FormTextField
            {...countProps}
            name="minutes"
            label={strings.minutes}
            onNext={() => setFocus('clinicianName')}
          />
        </Row>
        {hasSwallowingGoal(goals, goalIds.value) && (
          <FormTextField
            control={control}
            name="swallowingInstructions"
            label={strings.swallowingInstructions}
            hint={strings.swallowingHint}
            multiline
          />
        )}
        <FormTextField
          control={control}
          name="clinicianName"
          label={strings.clinicianName}
          autoCapitalize="words"
          onNext={() => setFocus('caregiverNote')}
        />
        <FormTextField
          control={control}
          name="caregiverNote"
          label={strings.caregiverNote}
          placeholder={commonStrings.optional}
          multiline
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  error: {marginBottom: spacing.md},
  counts: {alignItems: 'flex-start'},
});
