import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ReactNode} from 'react';
import type {ColorName} from '@styles/colors';
import {useAppTheme} from '@styles/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it carries the accessible name. */
export const Icon = memo(function IconView({
  name,
  size = 24,
  color = 'onSurface',
}: IconProps): ReactNode {
  const {colors} = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
});
