import {useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {
  FormTextField,
  type FormTextFieldProps,
} from '@components/fields/FormTextField';
import {IconButton} from '@components/IconButton';
import {backupStrings} from '@locales/backup';

export function PasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      autoCapitalize="none"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={
            isVisible ? backupStrings.hidePassword : backupStrings.showPassword
          }
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
