import {useContext, useState, type ReactNode, type Ref} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import {useAppTheme} from '@styles/theme';
import {spacing} from '@styles/tokens';
import {AppText} from '../AppText';
import {SurfaceContext} from '../SurfaceContext';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {PRIVATE_INPUT_PROPS} from './privateInputProps';
import {useFieldStyles} from './useFieldStyles';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** A unit, such as "%". */
  suffix?: string;
  /** An icon button inside the box. */
  trailing?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  style,
  suffix,
  trailing,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const {colors} = useAppTheme();
  const isOnSurface = useContext(SurfaceContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{label, isLabelHidden, hint, errorMessage, style}}>
      <View
        style={[
          fieldStyles.box,
          isOnSurface && fieldStyles.boxOnSurface,
          isFocused && fieldStyles.focusedBox,
          errorMessage ? fieldStyles.invalidBox : undefined,
        ]}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          {...PRIVATE_INPUT_PROPS}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            fieldStyles.input,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
        />
        {suffix ? (
          <AppText color="onSurfaceVariant" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {minHeight: 104, lineHeight: 22, textAlignVertical: 'top'},
  suffix: {paddingRight: spacing.md},
});
