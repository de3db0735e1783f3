import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {ComponentType, ReactNode} from 'react';
import {STACK_SCREENS} from './stackScreens';
import type {RootStackRoutes} from './types';

const Stack = createNativeStackNavigator<RootStackRoutes>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait',
  // From iOS 26 a rightward drag anywhere would go back, also on a seek bar.
  fullScreenGestureEnabled: false,
};

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator initialRouteName="Tabs" screenOptions={SCREEN_OPTIONS}>
      {Object.entries(STACK_SCREENS).map(([name, {getComponent, options}]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootStackRoutes}
          getComponent={getComponent as () => ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
