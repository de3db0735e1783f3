import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText} from '@components/AppText';
import {FormTextField} from '@components/fields/FormTextField';
import {IconButton} from '@components/IconButton';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {clinicalTerms} from '@locales/clinicalTerms';
import {sessionFormStrings as strings} from '@locales/sessionForm';
import {sessionStrings} from '@locales/sessions';
import {CUE_LEVELS, getGoalLabel, type Goal} from '@modules/goals';
import {spacing} from '@styles/tokens';
import {formatAccuracy, poolTrialCounts} from '../../helpers/accuracy';
import {getLinkedLabel} from '../../helpers/targetLinks';
import {targetFormSchema} from '../../helpers/sessionFormSchema';
import {BLANK_TARGET} from '../../helpers/sessionFormValues';
import {OptionPicker} from './OptionPicker';
import type {SessionFormMethods} from './types';

const CUE_OPTIONS = [
  ...CUE_LEVELS.map(value => ({value, label: clinicalTerms.cueLevels[value]})),
  {value: null, label: strings.noCueLevel},
];
const MIN_COUNT_WIDTH = 72;
const CHANGE_OPTIONS = {shouldDirty: true};

interface TargetFieldsProps {
  form: SessionFormMethods;
  index: number;
  goals: Goal[];
  onRemove: () => void;
}

export function TargetFields({
  form: {control, setValue, setFocus, clearErrors},
  index,
  goals,
  onRemove,
}: TargetFieldsProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  const path = `targets.${index}` as const;
  // The watched value is undefined for one render while the target is being removed.
  const target = useWatch({control, name: path}) ?? BLANK_TARGET;
  const positionName = strings.targetName(index + 1);
  const name = target.label.trim() || positionName;
  const counts = poolTrialCounts(
    targetFormSchema.safeParse({...target, label: name}).data ?? [],
  );
  const goalOptions = goals.map(goal => ({
    value: goal.id,
    label: getGoalLabel(goal),
  }));

  function changeGoal(goalId: string | null): void {
    setValue(`${path}.goalId`, goalId, CHANGE_OPTIONS);
    setValue(
      `${path}.label`,
      getLinkedLabel(target.label, goalId, goals),
      CHANGE_OPTIONS,
    );
    clearErrors(`${path}.label`);
  }

  function renderCountField(
    countName: 'correct' | 'incorrect',
    onNext?: () => void,
  ): ReactNode {
    return (
      <FormTextField
        control={control}
        name={`${path}.${countName}`}
        label={strings[countName]}
        aria-label={`${strings[countName]}, ${name}`}
        keyboardType="number-pad"
        selectTextOnFocus
        onNext={onNext}
        style={[styles.count, {flexBasis: MIN_COUNT_WIDTH * fontScale}]}
      />
    );
  }

  return (
    <Panel style={styles.panel}>
      <FormTextField
        control={control}
        name={`${path}.label`}
        label={positionName}
        isLabelHidden
        placeholder={strings.targetPlaceholder}
        onNext={() => setFocus(`${path}.correct`)}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`${strings.remove}, ${name}`}
            onPress={onRemove}
          />
        }
      />
      <Row gap="md" isWrapping style={styles.counts}>
        {renderCountField('correct', () => setFocus(`${path}.incorrect`))}
        {renderCountField('incorrect')}
        <AppText variant="title" isTabular style={styles.accuracy}>
          {formatAccuracy(counts)}
        </AppText>
      </Row>
      <Row isWrapping style={styles.options}>
        <OptionPicker
          label={`${strings.cueLevel}, ${name}`}
          chipIcon="hand-heart-outline"
          options={CUE_OPTIONS}
          value={target.cueLevel}
          onChange={cueLevel =>
            setValue(`${path}.cueLevel`, cueLevel, CHANGE_OPTIONS)
          }
        />
        {goals.length > 0 && (
          <OptionPicker
            label={`${strings.goal}, ${name}`}
            chipIcon="target"
            options={[
              ...goalOptions,
              {value: null, label: sessionStrings.noGoal},
            ]}
            value={target.goalId}
            onChange={changeGoal}
          />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {paddingBottom: spacing.sm},
  counts: {alignItems: 'flex-start'},
  count: {flexGrow: 1},
  accuracy: {
    alignSelf: 'flex-end',
    minWidth: 68,
    marginBottom: spacing.md,
    textAlign: 'right',
  },
  options: {rowGap: 0, marginTop: -spacing.xs},
});
