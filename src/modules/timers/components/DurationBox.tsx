import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {TextField} from '@components/fields/TextField';
import {durationStrings} from '@locales/timers';
import {fontFamilies, spacing, typography} from '@styles/tokens';
import type {DurationFormValues} from '../helpers/durationForm';

interface DurationBoxProps {
  control: Control<DurationFormValues, unknown, {durationMs: number}>;
  unit: keyof DurationFormValues;
  onSubmit: () => void;
}

export function DurationBox({
  control,
  unit,
  onSubmit,
}: DurationBoxProps): ReactNode {
  const {field} = useController({control, name: unit});
  const {label} = durationStrings.units[unit];
  return (
    <View style={styles.box}>
      <TextField
        ref={field.ref}
        label={label}
        isLabelHidden
        value={field.value}
        placeholder="00"
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.1}
        // Typing into a full box shifts its digits left.
        onChangeText={text => field.onChange(text.replace(/\D/g, '').slice(-2))}
        onSubmitEditing={onSubmit}
        inputStyle={styles.input}
      />
      <AppText
        aria-hidden
        variant="label"
        color="onSurfaceVariant"
        isCentered
        maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {flex: 1, gap: spacing.xs},
  input: {
    minHeight: 88,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.bold,
    fontSize: typography.clockSmall.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
