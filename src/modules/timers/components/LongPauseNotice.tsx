import {useMemo, type ReactNode} from 'react';
import {Banner} from '@components/Banner';
import {stopwatchStrings as strings} from '@locales/timers';
import {formatDuration, MINUTE_MS} from '../helpers/duration';
import type {Stopwatch} from '../helpers/stopwatch';
import {useElapsedMs} from '../hooks/useElapsedMs';

const LONG_PAUSE_MS = 2 * MINUTE_MS;

interface LongPauseNoticeProps {
  stopwatch: Stopwatch;
  onResume: () => void;
}

/** Renders nothing until a stopwatch with elapsed time has been paused for 2 minutes. */
export function LongPauseNotice({
  stopwatch: {accumulatedMs, isRunning, changedAt},
  onResume,
}: LongPauseNoticeProps): ReactNode {
  const isPaused = !isRunning && accumulatedMs > 0;
  const pauseTimer = useMemo(
    () => ({accumulatedMs: 0, isRunning: isPaused, changedAt}),
    [changedAt, isPaused],
  );
  const pauseMs = useElapsedMs(pauseTimer, MINUTE_MS);
  if (pauseMs < LONG_PAUSE_MS) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="pause-circle-outline"
      title={strings.longPauseTitle(
        formatDuration(pauseMs - (pauseMs % MINUTE_MS), 'abbreviation'),
      )}
      message={strings.longPauseMessage}
      action={{
        label: strings.resume,
        accessibilityLabel: strings.resumeAfterPause,
        onPress: onResume,
      }}
    />
  );
}
