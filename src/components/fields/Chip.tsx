import {useContext, type ReactNode} from 'react';
import {View} from 'react-native';
import {layoutStyles} from '@styles/layoutStyles';
import {createThemedStyles} from '@styles/theme';
import {radius, sizes, spacing} from '@styles/tokens';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {SurfaceContext} from '../SurfaceContext';
import {Touchable} from '../Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

/** Drawn 36 high inside a 48-high touch target. */
export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  icon = role === 'checkbox' && isSelected ? 'check' : undefined,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isOnSurface = useContext(SurfaceContext);
  const color = isSelected ? 'inverseOnSurface' : 'onSurface';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}>
      <View
        style={[
          styles.chip,
          isOnSurface && styles.chipOnSurface,
          isSelected && styles.selectedChip,
        ]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} style={layoutStyles.shrink}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: 6,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  chipOnSurface: {backgroundColor: colors.background},
  selectedChip: {backgroundColor: colors.inverseSurface},
}));
