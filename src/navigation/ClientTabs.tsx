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
        getComponent={() => ClientGoalsScreen}
        initialParams={params}
      />
      <Tabs.Screen
        name="Sessions"
        getComponent={() => ClientSessionsScreen}
        initialParams={params}
      />
      <Tabs.Screen
        name="Fluency"
        getComponent={() => ClientFluencyScreen}
        initialParams={params}
      />
      <Tabs.Screen
        name="Mlu"
        getComponent={() => ClientMluScreen}
        initialParams={params}
      />
      <Tabs.Screen
        name="Progress"
        getComponent={() => ClientProgressScreen}
        initialParams={params}
      />
    </Tabs.Navigator>
  );
}
