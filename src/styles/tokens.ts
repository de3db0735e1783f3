import type {TextStyle} from 'react-native';

export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const radius = {badge: 6, field: 12, panel: 16, sheet: 24, pill: 999};
export const sizes = {
  touchTarget: 48,
  button: 56,
  row: 64,
  tallyButton: 64,
  maxContentWidth: 680,
};

/** PostScript names on iOS, and asset file names on Android. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

function defineTextStyle(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

export const typography = {
  clock: defineTextStyle('bold', 60, 68, -1.5),
  clockSmall: defineTextStyle('bold', 44, 52, -1),
  largeTitle: defineTextStyle('bold', 32, 40, -0.6),
  figure: defineTextStyle('bold', 28, 34, -0.4),
  title: defineTextStyle('bold', 24, 30, -0.4),
  heading: defineTextStyle('bold', 18, 24, -0.2),
  rowTitle: defineTextStyle('semibold', 16, 22, -0.1),
  body: defineTextStyle('regular', 16, 24),
  label: defineTextStyle('semibold', 14, 20),
  bodySmall: defineTextStyle('regular', 14, 20),
  captionStrong: defineTextStyle('semibold', 12, 16),
  caption: defineTextStyle('regular', 12, 16),
};

export type TextVariant = keyof typeof typography;
