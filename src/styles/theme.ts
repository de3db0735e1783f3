import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {darkColors, lightColors, type Colors} from './colors';

export interface AppTheme {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: AppTheme = {isDark: false, colors: lightColors};
export const DARK_THEME: AppTheme = {isDark: true, colors: darkColors};

export const ThemeContext = createContext(LIGHT_THEME);

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is created once per theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByTheme = new Map<AppTheme, Styles>();
  return function useStyles() {
    const theme = useAppTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme.colors));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
