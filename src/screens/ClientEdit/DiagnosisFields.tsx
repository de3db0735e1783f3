import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {Chip} from '@components/fields/Chip';
import {ChipRow} from '@components/fields/ChipRow';
import {ChoiceChips} from '@components/fields/ChoiceChips';
import {FormTextField} from '@components/fields/FormTextField';
import {IconButton} from '@components/IconButton';
import {Panel} from '@components/Panel';
import {toggleItem} from '@helpers/collections';
import {clientStrings} from '@locales/clients';
import {addDiagnosis, COMMON_DIAGNOSES} from '@modules/clients';
import type {ClientFieldsProps} from './types';

const INITIAL_OPTION_COUNT = 7;
const {fields, edit: strings} = clientStrings;

export function DiagnosisFields({form}: ClientFieldsProps): ReactNode {
  const {field} = useController({control: form.control, name: 'diagnoses'});
  const diagnoses = field.value;
  // Options are only appended, so that no chip moves when one is toggled.
  const [options, setOptions] = useState(() => [
    ...new Set([
      ...COMMON_DIAGNOSES.slice(0, INITIAL_OPTION_COUNT),
      ...diagnoses,
    ]),
  ]);

  function addOptions(newOptions: readonly string[]): void {
    setOptions([...new Set([...options, ...newOptions])]);
  }

  async function addOtherDiagnosis(): Promise<void> {
    if (await form.trigger('otherDiagnosis')) {
      const updatedDiagnoses = addDiagnosis(
        diagnoses,
        form.getValues('otherDiagnosis'),
      );
      addOptions(updatedDiagnoses);
      field.onChange(updatedDiagnoses);
      form.resetField('otherDiagnosis');
    }
  }

  return (
    <Panel title={fields.diagnoses}>
      <ChipRow role="group" aria-label={fields.diagnoses}>
        {options.map(option => (
          <Chip
            key={option}
            role="checkbox"
            label={option}
            icon={diagnoses.includes(option) ? 'check' : 'plus'}
            isSelected={diagnoses.includes(option)}
            onPress={() => field.onChange(toggleItem(diagnoses, option))}
          />
        ))}
        {COMMON_DIAGNOSES.some(option => !options.includes(option)) && (
          <Chip
            role="button"
            icon="chevron-down"
            label={strings.moreDiagnoses}
            accessibilityLabel={strings.moreDiagnosesLabel}
            onPress={() => addOptions(COMMON_DIAGNOSES)}
          />
        )}
      </ChipRow>
      <FormTextField
        control={form.control}
        name="otherDiagnosis"
        label={fields.otherDiagnosis}
        returnKeyType="done"
        onSubmitEditing={addOtherDiagnosis}
        trailing={
          <IconButton
            icon="plus"
            variant="text"
            label={strings.addDiagnosis}
            onPress={addOtherDiagnosis}
          />
        }
      />
      {diagnoses.length > 1 && (
        <ChoiceChips
          label={fields.primaryDiagnosis}
          options={options.filter(option => diagnoses.includes(option))}
          getOptionLabel={String}
          value={diagnoses[0] ?? null}
          onChange={primary =>
            field.onChange([...new Set([primary, ...diagnoses])])
          }
        />
      )}
    </Panel>
  );
}
