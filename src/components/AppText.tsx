import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '@styles/colors';
import {useAppTheme} from '@styles/theme';
import {typography, type TextVariant} from '@styles/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Equal-width digits, for a number that changes. */
  isTabular?: boolean;
  isCentered?: boolean;
}

// Large type grows less than body text, as it does in the system's own apps.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  clock: 1.1,
  clockSmall: 1.2,
  largeTitle: 1.3,
  figure: 1.4,
  title: 1.5,
};

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isTabular,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const {colors} = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        variantStyles[variant],
        {color: colors[color]},
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
  centered: {textAlign: 'center'},
});
