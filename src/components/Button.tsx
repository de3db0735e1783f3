import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAppTheme} from '@styles/theme';
import {radius, sizes, spacing} from '@styles/tokens';
import {AppText} from './AppText';
import {BUTTON_VARIANTS, type ButtonVariant} from './buttonVariants';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** A compact button is drawn 38 high inside a 48-high touch target. */
  isCompact?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  isCompact,
  icon,
  trailingIcon,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const {colors} = useAppTheme();
  const {foreground, background} = BUTTON_VARIANTS[variant];
  const iconSize = isCompact ? 18 : 22;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.touchTarget, style]}>
      <View
        style={[
          styles.pill,
          isCompact && styles.compactPill,
          isCompact && background === 'transparent' && styles.link,
          {backgroundColor: colors[background]},
        ]}>
        {icon && <Icon name={icon} size={iconSize} color={foreground} />}
        <AppText
          variant={isCompact ? 'label' : 'rowTitle'}
          color={foreground}
          isCentered
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon name={trailingIcon} size={iconSize} color={foreground} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  compactPill: {minHeight: 38, gap: spacing.xs, paddingHorizontal: 14},
  link: {paddingHorizontal: 0},
  label: {flexShrink: 1},
});
