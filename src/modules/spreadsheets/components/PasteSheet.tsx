import type {ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Button} from '@components/Button';
import {FormTextField} from '@components/fields/FormTextField';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {importStrings as strings} from '@locales/spreadsheets';

interface PasteSheetProps {
  control: Control<{pastedText: string}>;
  onSubmit: () => void;
  onDismiss: () => void;
}

export function PasteSheet({
  control,
  onSubmit,
  onDismiss,
}: PasteSheetProps): ReactNode {
  return (
    <BottomSheet
      title={strings.pasteRows}
      onDismiss={onDismiss}
      footer={<Button label={strings.previewRows} onPress={onSubmit} />}>
      <FormTextField
        control={control}
        name="pastedText"
        label={strings.pasteLabel}
        hint={strings.pasteHint}
        autoFocus
        autoCapitalize="none"
        multiline
        inputStyle={styles.input}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: {height: 160},
});
