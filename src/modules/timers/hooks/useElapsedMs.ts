import {useEffect, useReducer} from 'react';
import {useIsForeground} from '@hooks/useIsForeground';
import {getElapsedMs, type Stopwatch} from '../helpers/stopwatch';

/**
 * Re-renders the caller whenever the elapsed time crosses a multiple of
 * `intervalMs`. Nothing is scheduled while paused or in the background.
 */
export function useElapsedMs(stopwatch: Stopwatch, intervalMs = 1000): number {
  const isForeground = useIsForeground();
  const [tickCount, incrementTickCount] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useEffect(() => {
    if (!stopwatch.isRunning || !isForeground) {
      return undefined;
    }
    const delayMs =
      intervalMs - (getElapsedMs(stopwatch, Date.now()) % intervalMs);
    const timeoutId = setTimeout(incrementTickCount, delayMs);
    return () => clearTimeout(timeoutId);
  }, [intervalMs, isForeground, stopwatch, tickCount]);

  return getElapsedMs(stopwatch, Date.now());
}
