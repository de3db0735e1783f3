import {useIsFocused} from '@react-navigation/native';
import {useEffect, useReducer} from 'react';
import {useIsForeground} from '@hooks/useIsForeground';
import {getElapsedMs, type Stopwatch} from '../helpers/stopwatch';

/**
 * Re-renders the caller whenever the elapsed time crosses a multiple of
 * `intervalMs`. Nothing is scheduled while paused, in the background or on an
 * unfocused screen.
 */
export function useElapsedMs(stopwatch: Stopwatch, intervalMs = 1000): number {
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground;
  const [tickCount, incrementTickCount] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useEffect(() => {
    if (!stopwatch.isRunning || !isVisible) {
      return undefined;
    }
    const delayMs =
      intervalMs - (getElapsedMs(stopwatch, Date.now()) % intervalMs);
    const timeoutId = setTimeout(incrementTickCount, delayMs);
    return () => clearTimeout(timeoutId);
  }, [intervalMs, isVisible, stopwatch, tickCount]);

  return getElapsedMs(stopwatch, Date.now());
}
