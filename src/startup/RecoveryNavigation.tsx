import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {FeedbackProvider} from '@components/feedback/FeedbackProvider';
import {RestoreFlow} from '@modules/backup';
import {useServices} from '@services/ServicesContext';
import {KeyLostView} from './KeyLostView';
import {replaceUnreadableDatabase} from './replaceUnreadableDatabase';

const Stack = createNativeStackNavigator<{
  KeyLost: undefined;
  Restore: undefined;
}>();

/** The screens for a database whose key is lost. They run without a store. */
export function RecoveryNavigation({
  onRestart,
}: {
  onRestart: () => void;
}): ReactNode {
  const services = useServices();
  return (
    <NavigationContainer documentTitle={{enabled: false}}>
      <FeedbackProvider>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="KeyLost">
            {({navigation}) => (
              <KeyLostView
                onChooseRestore={() => navigation.navigate('Restore')}
                onRestart={onRestart}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="Restore">
            {() => (
              <RestoreFlow
                onRestore={(backup, onProgress) =>
                  replaceUnreadableDatabase(services, backup, onProgress)
                }
                onFinish={onRestart}
              />
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </FeedbackProvider>
    </NavigationContainer>
  );
}
