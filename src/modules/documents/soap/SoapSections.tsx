import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Chip} from '@components/fields/Chip';
import {ChipRow} from '@components/fields/ChipRow';
import {FormChoiceChips} from '@components/fields/FormChoiceChips';
import {FormTextField} from '@components/fields/FormTextField';
import {Panel} from '@components/Panel';
import {toggleItem} from '@helpers/collections';
import {soapStrings as strings, soapText} from '@locales/soap';
import {sizes} from '@styles/tokens';
import {
  PLAN_CHOICES,
  PROGRESS_STATEMENTS,
  SUBJECTIVE_PHRASES,
} from './soapForm';
import type {SoapForm} from './useSoapForm';

interface SoapSectionsProps {
  form: SoapForm;
  hasSession: boolean;
}

export function SoapSections({
  form: {control, formState},
  hasSession,
}: SoapSectionsProps): ReactNode {
  const {field: phrases} = useController({control, name: 'phrases'});
  const isSuggested =
    hasSession && Boolean(formState.defaultValues?.progressStatement);

  function renderTextField(
    name: 'subjective' | 'objective' | 'assessment' | 'plan',
  ): ReactNode {
    return (
      <FormTextField
        control={control}
        name={name}
        label={soapText[name]}
        isLabelHidden
        placeholder={strings[`${name}Placeholder`]}
        multiline
        scrollEnabled={false}
        inputStyle={styles.input}
      />
    );
  }

  return (
    <>
      <Panel title={soapText.subjective}>
        <ChipRow role="group" aria-label={strings.observations}>
          {SUBJECTIVE_PHRASES.map(phrase => (
            <Chip
              key={phrase}
              role="checkbox"
              label={strings.phrases[phrase]}
              isSelected={phrases.value.includes(phrase)}
              onPress={() =>
                phrases.onChange(toggleItem(phrases.value, phrase))
              }
            />
          ))}
        </ChipRow>
        {renderTextField('subjective')}
      </Panel>
      <Panel
        title={soapText.objective}
        subtitle={hasSession ? strings.objectiveHint : undefined}>
        {renderTextField('objective')}
      </Panel>
      <Panel
        title={soapText.assessment}
        subtitle={isSuggested ? strings.suggestionHint : undefined}>
        <FormChoiceChips
          control={control}
          name="progressStatement"
          label={strings.progressStatement}
          isLabelHidden
          isClearable
          options={PROGRESS_STATEMENTS}
          getOptionLabel={statement => strings.statements[statement]}
        />
        {renderTextField('assessment')}
      </Panel>
      <Panel title={soapText.plan}>
        <FormChoiceChips
          control={control}
          name="planChoice"
          label={strings.nextStep}
          isLabelHidden
          isClearable
          options={PLAN_CHOICES}
          getOptionLabel={choice => strings.plans[choice]}
        />
        {renderTextField('plan')}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: sizes.row},
});
