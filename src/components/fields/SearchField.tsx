import type {ReactNode} from 'react';
import {TextInput, View} from 'react-native';
import {useContext} from 'react';
import {commonStrings} from '@locales/common';
import {createThemedStyles, useAppTheme} from '@styles/theme';
import {radius, sizes, spacing} from '@styles/tokens';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {SurfaceContext} from '../SurfaceContext';
import {PRIVATE_INPUT_PROPS} from './privateInputProps';
import {useFieldStyles} from './useFieldStyles';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function SearchField({
  label,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const {colors} = useAppTheme();
  const isOnSurface = useContext(SurfaceContext);
  return (
    <View style={[styles.box, isOnSurface && fieldStyles.boxOnSurface]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        returnKeyType="search"
        {...PRIVATE_INPUT_PROPS}
        {...inputProps}
        style={fieldStyles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label={commonStrings.clearSearch}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
}));
