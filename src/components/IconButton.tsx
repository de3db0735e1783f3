import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useAppTheme} from '@styles/theme';
import {radius, sizes} from '@styles/tokens';
import {BUTTON_VARIANTS, type ButtonVariant} from './buttonVariants';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** 64 by 56, to stand beside a full-size button. */
  isLarge?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isLarge,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const {colors} = useAppTheme();
  const {foreground, background} = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isLarge && styles.large,
        {backgroundColor: colors[background]},
        style,
      ]}>
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  large: {width: 64, height: sizes.button},
});
