import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {CaseloadScreen} from '@screens/Caseload/CaseloadScreen';
import {HomeScreen} from '@screens/Home/HomeScreen';
import {LibraryScreen} from '@screens/Library/LibraryScreen';
import {TimersScreen} from '@screens/Timers/TimersScreen';
import {ToolsScreen} from '@screens/Tools/ToolsScreen';
import {renderTabBar} from './TabBar';
import type {RootTabRoutes} from './types';

const Tabs = createBottomTabNavigator<RootTabRoutes>();

export function RootTabs(): ReactNode {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Caseload" getComponent={() => CaseloadScreen} />
      <Tabs.Screen name="Timers" getComponent={() => TimersScreen} />
      <Tabs.Screen name="Tools" getComponent={() => ToolsScreen} />
      <Tabs.Screen name="Library" getComponent={() => LibraryScreen} />
    </Tabs.Navigator>
  );
}
