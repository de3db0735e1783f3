import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {ComponentType, ReactNode} from 'react';
import {DataSheetScreen} from '@screens/DataSheet/DataSheetScreen';
import {ClientTabs} from './ClientTabs';
import {RootTabs} from './RootTabs';
import {caseloadScreens} from './screenGroups/caseloadScreens';
import {documentScreens} from './screenGroups/documentScreens';
import {libraryScreens} from './screenGroups/libraryScreens';
import {measureScreens} from './screenGroups/measureScreens';
import {scheduleScreens} from './screenGroups/scheduleScreens';
import {sessionScreens} from './screenGroups/sessionScreens';
import {settingsScreens} from './screenGroups/settingsScreens';
import {spreadsheetScreens} from './screenGroups/spreadsheetScreens';
import {timerScreens} from './screenGroups/timerScreens';
import type {RootStackRoutes, ScreenGroup} from './types';

const Stack = createNativeStackNavigator<RootStackRoutes>();

const SCREENS: ScreenGroup = {
  Tabs: {component: RootTabs},
  ClientDetail: {component: ClientTabs},
  DataSheet: {
    component: DataSheetScreen,
    options: {animation: 'slide_from_bottom'},
  },
  ...caseloadScreens,
  ...sessionScreens,
  ...scheduleScreens,
  ...spreadsheetScreens,
  ...timerScreens,
  ...measureScreens,
  ...documentScreens,
  ...libraryScreens,
  ...settingsScreens,
};

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait',
  // From iOS 26 a rightward drag anywhere would go back, also on a seek bar.
  fullScreenGestureEnabled: false,
};

// No screen uses a modal presentation: on iOS it would cover the portals and the app lock.
export function RootStack(): ReactNode {
  return (
    <Stack.Navigator initialRouteName="Tabs" screenOptions={SCREEN_OPTIONS}>
      {Object.entries(SCREENS).map(([name, {component, options}]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootStackRoutes}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
