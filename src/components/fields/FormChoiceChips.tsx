import type {ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {ChoiceChips, type ChoiceChipsProps} from './ChoiceChips';

interface FormChoiceChipsProps<
  Values extends FieldValues,
  Output,
  Value,
> extends Omit<
  ChoiceChipsProps<Value>,
  'value' | 'onChange' | 'onClear' | 'errorMessage'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Pressing the selected chip sets the value to null. */
  isClearable?: boolean;
}

export function FormChoiceChips<
  Values extends FieldValues,
  Output,
  Value extends string | number,
>({
  control,
  name,
  isClearable,
  ...chipsProps
}: FormChoiceChipsProps<Values, Output, Value>): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <ChoiceChips<Value>
      {...chipsProps}
      value={field.value}
      onChange={field.onChange}
      onClear={isClearable ? () => field.onChange(null) : undefined}
      errorMessage={fieldState.error?.message}
    />
  );
}
