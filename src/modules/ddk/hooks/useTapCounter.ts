import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {roundQuotient} from '@helpers/numbers';
import {useIsForeground} from '@hooks/useIsForeground';
import {useScreenAwake} from '@hooks/useScreenAwake';
import {ddkStrings} from '@locales/ddk';
import type {DraftStore} from '@modules/samples';
import {
  getElapsedMs,
  IDLE_STOPWATCH,
  SECOND_MS,
  startStopwatch,
  type Stopwatch,
} from '@modules/timers';
import {EMPTY_MEASUREMENT} from '../helpers/draft';
import {MAX_DDK_SECONDS, type DdkDraft} from '../types';

const MAX_RUN_MS = MAX_DDK_SECONDS * SECOND_MS;

export interface TapCounter {
  stopwatch: Stopwatch;
  start(): void;
  stop(): void;
  addTap(): void;
  removeTap(): void;
}

/** "4.8". At least 0.1, so that a rate exists. */
function formatSecondsText(elapsedMs: number): string {
  return Math.max(0.1, roundQuotient(elapsedMs, SECOND_MS, 1)).toFixed(1);
}

/**
 * Writes taps into the draft. `stop` records the time at which it is called; a
 * run that is interrupted or reaches the limit keeps the time of its last tap.
 */
export function useTapCounter(store: DraftStore<DdkDraft>): TapCounter {
  const showSnackbar = useSnackbar();
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground;
  const [stopwatch, setStopwatch] = useState(IDLE_STOPWATCH);
  const tapTimesMs = useRef<number[]>([]);
  useScreenAwake(stopwatch.isRunning);

  useEffect(() => {
    if (!stopwatch.isRunning) {
      return undefined;
    }
    if (!isVisible) {
      setStopwatch(IDLE_STOPWATCH);
      return undefined;
    }
    const timeoutId = setTimeout(
      () => {
        setStopwatch(IDLE_STOPWATCH);
        showSnackbar({
          message: ddkStrings.tapping.limitReached(MAX_DDK_SECONDS),
        });
      },
      MAX_RUN_MS - getElapsedMs(stopwatch, Date.now()),
    );
    return () => clearTimeout(timeoutId);
  }, [isVisible, showSnackbar, stopwatch]);

  function getRunMs(): number {
    return Math.min(getElapsedMs(stopwatch, Date.now()), MAX_RUN_MS);
  }

  function setTapTimes(timesMs: number[]): void {
    tapTimesMs.current = timesMs;
    const lastTapMs = timesMs.at(-1);
    store.update(
      lastTapMs === undefined
        ? EMPTY_MEASUREMENT
        : {
            countText: String(timesMs.length),
            secondsText: formatSecondsText(lastTapMs),
          },
    );
  }

  return {
    stopwatch,
    start() {
      Keyboard.dismiss();
      setStopwatch(startStopwatch(IDLE_STOPWATCH, Date.now()));
      setTapTimes([]);
    },
    stop() {
      store.update({secondsText: formatSecondsText(getRunMs())});
      setStopwatch(IDLE_STOPWATCH);
    },
    addTap: () => setTapTimes([...tapTimesMs.current, getRunMs()]),
    removeTap: () => setTapTimes(tapTimesMs.current.slice(0, -1)),
  };
}
