import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {AppNavigation} from '@navigation/AppNavigation';
import {ServicesContext} from '@services/ServicesContext';
import type {Services} from '@services/types';
import {AppThemeProvider} from '@styles/AppThemeProvider';
import {layoutStyles} from '@styles/layoutStyles';
import {ErrorBoundary} from './startup/ErrorBoundary';
import {StartupGate} from './startup/StartupGate';

export function App({services}: {services: Services}): ReactNode {
  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <AppThemeProvider>
            <ServicesContext value={services}>
              <StartupGate>
                <ErrorBoundary>
                  <AppNavigation />
                </ErrorBoundary>
              </StartupGate>
            </ServicesContext>
          </AppThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
