import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {Touchable} from '@components/Touchable';
import {createThemedStyles} from '@styles/theme';
import {radius, sizes, spacing} from '@styles/tokens';

interface PresetChipProps {
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
}

/** Narrower than `Chip`, so that six fit on one line, and a button, since a press can restart the countdown. */
export function PresetChip({
  label,
  accessibilityLabel,
  isSelected,
  onPress,
}: PresetChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityState={{selected: isSelected}}
      onPress={onPress}
      style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          variant="label"
          color={isSelected ? 'inverseOnSurface' : 'onSurface'}
          isCentered>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
    paddingVertical: 6,
  },
  chip: {
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  selectedChip: {backgroundColor: colors.inverseSurface},
}));
