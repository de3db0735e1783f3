import {useMemo, type PropsWithChildren, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {ThemeProvider, useTheme} from 'react-native-paper';
import {DARK_THEME, LIGHT_THEME, ThemeContext} from './theme';

/** Follows the system colour scheme, and gives Paper the same colours. */
export function AppThemeProvider({children}: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const baseTheme = useTheme();
  const paperTheme = useMemo(
    () => ({
      ...baseTheme,
      dark: theme.isDark,
      colors: {...baseTheme.colors, ...theme.colors},
    }),
    [baseTheme, theme],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
