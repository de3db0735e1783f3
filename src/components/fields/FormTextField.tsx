import type {ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

export interface FormTextFieldProps<
  Values extends FieldValues,
  Output,
> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'errorMessage' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Moves the focus when the return key is pressed. */
  onNext?: () => void;
  transformText?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onNext,
  transformText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...(onNext && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: onNext,
      })}
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={text => field.onChange(transformText?.(text) ?? text)}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
