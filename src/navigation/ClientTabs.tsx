import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {ClientFluencyScreen} from '@screens/ClientFluency/ClientFluencyScreen';
import {ClientGoalsScreen} from '@screens/ClientGoals/ClientGoalsScreen';
import {ClientMluScreen} from '@screens/ClientMlu/ClientMluScreen';
import {ClientProgressScreen} from '@screens/ClientProgress/ClientProgressScreen';
import {ClientSessionsScreen} from '@screens/ClientSessions/ClientSessionsScreen';
import {renderTabBar} from './TabBar';
import type {ClientTabRoutes, StackScreenProps} from './types';

const Tabs = createBottomTabNavigator<ClientTabRoutes>();

export function ClientTabs({
  route,
}: StackScreenProps<'ClientDetail'>): ReactNode {
  const {clientId, initialTab} = route.params;
  const params = {clientId};
  return (
    <Tabs.Navigator
      key={clientId}
      initialRouteName={initialTab}
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name="Goals"
        component={ClientGoalsScreen}
        initialParams={params}
      />
      <Tabs.Screen
        name="Sessions"
        component={ClientSessionsScreen}
        initialParams={params}
      />
      <Tabs.Screen
        name="Fluency"
        component={ClientFluencyScreen}
        initialParams={params}
      />
      <Tabs.Screen
        name="Mlu"
        component={ClientMluScreen}
        initialParams={params}
      />
      <Tabs.Screen
        name="Progress"
        component={ClientProgressScreen}
        initialParams={params}
      />
    </Tabs.Navigator>
  );
}
