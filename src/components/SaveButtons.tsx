import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {commonStrings} from '@locales/common';
import {formStrings} from '@locales/forms';
import {Button} from './Button';
import {Row} from './Row';

interface SaveButtonsProps {
  onSave: () => void;
  /** Adds the second button, for a form that creates a record. */
  onSaveAndAddAnother?: () => void;
}

export function SaveButtons({
  onSave,
  onSaveAndAddAnother,
}: SaveButtonsProps): ReactNode {
  return (
    <Row>
      {onSaveAndAddAnother && (
        <Button
          label={formStrings.saveAndAddAnother}
          variant="tonal"
          onPress={onSaveAndAddAnother}
          style={styles.secondary}
        />
      )}
      <Button
        label={commonStrings.save}
        onPress={onSave}
        style={styles.primary}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: {flexShrink: 1},
  primary: {flexGrow: 1},
});
