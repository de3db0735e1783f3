export const lightColors = {
  background: '#F3F3F5',
  surface: '#FFFFFF',
  onSurface: '#17151F',
  onSurfaceVariant: '#595764',
  outline: '#8A8796',
  outlineVariant: '#E9E8EE',
  primary: '#5B34D9',
  onPrimary: '#FFFFFF',
  primaryContainer: '#ECE6FD',
  success: '#0A7336',
  successContainer: '#DFF5E6',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE6E3',
  warning: '#835000',
  warningContainer: '#FDF0D5',
  inverseSurface: '#252330',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#CBBBFF',
  teal: '#0A6B7D',
  tealContainer: '#DDEBEE',
  orange: '#A34709',
  orangeContainer: '#F5E7DD',
  pink: '#B0256B',
  pinkContainer: '#F4E0EA',
  backdrop: 'rgba(18, 17, 22, 0.5)',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#121116',
  surface: '#1E1C25',
  onSurface: '#F4F2FA',
  onSurfaceVariant: '#ABA8B8',
  outline: '#747184',
  outlineVariant: '#322F3C',
  primary: '#BBA6FF',
  onPrimary: '#22105C',
  primaryContainer: '#2F2850',
  success: '#7BDC9C',
  successContainer: '#173523',
  error: '#FFB0A8',
  onError: '#43100B',
  errorContainer: '#43201D',
  warning: '#F5C56B',
  warningContainer: '#3A2C10',
  inverseSurface: '#E9E6F3',
  inverseOnSurface: '#17151F',
  inversePrimary: '#5B34D9',
  teal: '#6FD3E4',
  tealContainer: '#29363F',
  orange: '#FFB27A',
  orangeContainer: '#3E3131',
  pink: '#FF9CC9',
  pinkContainer: '#3E2E3C',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  transparent: 'transparent',
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** Tinted pairs. Each keeps a contrast of at least 4.5 in both themes. */
export const TONES = {
  neutral: {foreground: 'onSurfaceVariant', background: 'outlineVariant'},
  primary: {foreground: 'primary', background: 'primaryContainer'},
  success: {foreground: 'success', background: 'successContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
  teal: {foreground: 'teal', background: 'tealContainer'},
  orange: {foreground: 'orange', background: 'orangeContainer'},
  pink: {foreground: 'pink', background: 'pinkContainer'},
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;

/** The order of chart series and avatar tints. */
export const SERIES_TONES = ['primary', 'teal', 'orange', 'pink'] as const;
