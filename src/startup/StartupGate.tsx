import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {Provider} from 'react-redux';
import {BrandIllustration} from '@components/BrandIllustration';
import {DatabaseContext} from '@database/DatabaseContext';
import {useServices} from '@services/ServicesContext';
import {createThemedStyles} from '@styles/theme';
import {startApp, type StartupResult} from './startApp';
import {StartupFailureView} from './StartupFailureView';

/** Renders its children once the database is open and the store is loaded. */
export function StartupGate({children}: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const [result, setResult] = useState<StartupResult | null>(null);

  const runStartup = useCallback(async () => {
    setResult(null);
    setResult(await startApp(services));
  }, [services]);

  useEffect(() => {
    runStartup();
  }, [runStartup]);

  // Android can destroy the activity and later mount the app again in the same process.
  useEffect(
    () => () => {
      if (result?.status === 'ready') {
        result.database.close();
      }
    },
    [result],
  );

  if (result === null) {
    return (
      <View style={styles.launchScreen}>
        <BrandIllustration />
      </View>
    );
  }
  if (result.status !== 'ready') {
    return <StartupFailureView failure={result.status} onRetry={runStartup} />;
  }
  return (
    <DatabaseContext value={result.database}>
      <Provider store={result.store}>{children}</Provider>
    </DatabaseContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  launchScreen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
