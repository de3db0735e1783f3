import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {FeedbackProvider} from '@components/feedback/FeedbackProvider';
import {commonStrings} from '@locales/common';
import {useAppTheme} from '@styles/theme';
import {RootStack} from './RootStack';

const DOCUMENT_TITLE = {formatter: () => commonStrings.appName};

export function AppNavigation(): ReactNode {
  const {isDark, colors} = useAppTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.surface,
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      <FeedbackProvider>
        <RootStack />
      </FeedbackProvider>
    </NavigationContainer>
  );
}
