import {TONES, type ColorPair} from '@styles/colors';

export const BUTTON_VARIANTS = {
  filled: {foreground: 'onPrimary', background: 'primary'},
  tonal: TONES.primary,
  /** For the grey page. */
  surface: {foreground: 'onSurface', background: 'surface'},
  /** For a white panel. */
  subtle: {foreground: 'onSurface', background: 'background'},
  plain: {foreground: 'onSurface', background: 'transparent'},
  text: {foreground: 'primary', background: 'transparent'},
  destructive: {foreground: 'onError', background: 'error'},
  destructiveTonal: TONES.error,
  destructiveText: {foreground: 'error', background: 'transparent'},
} as const satisfies Record<string, ColorPair>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
