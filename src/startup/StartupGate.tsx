import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Provider} from 'react-redux';
import {LaunchView} from '@components/LaunchView';
import {DatabaseContext} from '@database/DatabaseContext';
import {deleteOrphanedAudio} from '@modules/fluency';
import {stopTimerController} from '@modules/timers';
import {useServices} from '@services/ServicesContext';
import {RecoveryNavigation} from './RecoveryNavigation';
import {startApp, type StartupResult} from './startApp';
import {StartupFailureView} from './StartupFailureView';

/** Renders its children once the database is open and the store is loaded. */
export function StartupGate({children}: PropsWithChildren): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<StartupResult | null>(null);

  const runStartup = useCallback(async () => {
    setResult(null);
    const startupResult = await startApp(services);
    setResult(startupResult);
    if (startupResult.status === 'ready') {
      // Nothing waits for this, and the next launch repeats it after a failure.
      await Promise.allSettled([
        startupResult.store.dispatch(deleteOrphanedAudio()),
      ]);
    }
  }, [services]);

  useEffect(() => {
    runStartup();
  }, [runStartup]);

  // Android can destroy the activity and later mount the app again in the same process.
  useEffect(
    () => () => {
      if (result?.status === 'ready') {
        stopTimerController();
        result.database.close();
      }
    },
    [result],
  );

  if (result === null) {
    return <LaunchView />;
  }
  if (result.status === 'keyLost') {
    return <RecoveryNavigation onRestart={runStartup} />;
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
