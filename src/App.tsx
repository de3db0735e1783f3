import {useMemo, type ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {AppLockGate, trackSystemPrompts} from '@modules/appLock';
import {AppNavigation} from '@navigation/AppNavigation';
import {ServicesContext} from '@services/ServicesContext';
import type {Services} from '@services/types';
import {AppThemeProvider} from '@styles/AppThemeProvider';
import {layoutStyles} from '@styles/layoutStyles';
import {ErrorBoundary} from './startup/ErrorBoundary';
import {StartupGate} from './startup/StartupGate';

export function App({services}: {services: Services}): ReactNode {
  const tracked = useMemo(() => trackSystemPrompts(services), [services]);
  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <AppThemeProvider>
            <ServicesContext value={tracked.services}>
              <StartupGate>
                <AppLockGate isSystemPromptOpen={tracked.isSystemPromptOpen}>
                  <ErrorBoundary>
                    <AppNavigation />
                  </ErrorBoundary>
                </AppLockGate>
              </StartupGate>
            </ServicesContext>
          </AppThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
