import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {useMemo, useState, type ReactNode} from 'react';
import {FeedbackProvider} from '@components/feedback/FeedbackProvider';
import {HeaderAccessoryContext} from '@components/screen/HeaderAccessoryContext';
import {commonStrings} from '@locales/common';
import {useAppTheme} from '@styles/theme';
import {HeaderTimers} from './HeaderTimers';
import {RootStack} from './RootStack';
import type {RootStackRoutes} from './types';
import {useCountdownOpenRequest} from './useCountdownOpenRequest';

const DOCUMENT_TITLE = {formatter: () => commonStrings.appName};
const HEADER_ACCESSORY = <HeaderTimers />;

export function AppNavigation(): ReactNode {
  const {isDark, colors} = useAppTheme();
  const navigationRef = useNavigationContainerRef<RootStackRoutes>();
  const [isReady, setIsReady] = useState(false);
  useCountdownOpenRequest(navigationRef, isReady);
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
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={navigationTheme}
      documentTitle={DOCUMENT_TITLE}>
      <FeedbackProvider>
        <HeaderAccessoryContext value={HEADER_ACCESSORY}>
          <RootStack />
        </HeaderAccessoryContext>
      </FeedbackProvider>
    </NavigationContainer>
  );
}
