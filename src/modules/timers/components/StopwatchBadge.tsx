import type {ReactNode} from 'react';
import {Badge} from '@components/Badge';
import {stopwatchStrings as strings} from '@locales/timers';
import {MINUTE_MS} from '../helpers/duration';
import {getPlanPhase, PLAN_PHASE_TONES} from '../helpers/planPhase';
import {isStopwatchStarted, type Stopwatch} from '../helpers/stopwatch';
import {useElapsedMs} from '../hooks/useElapsedMs';

interface StopwatchBadgeProps {
  stopwatch: Stopwatch;
  plannedMinutes?: number | null;
}

export function StopwatchBadge({
  stopwatch,
  plannedMinutes,
}: StopwatchBadgeProps): ReactNode {
  const phase = getPlanPhase(
    useElapsedMs(stopwatch, MINUTE_MS),
    plannedMinutes,
  );
  if (!isStopwatchStarted(stopwatch)) {
    return null;
  }
  if (!stopwatch.isRunning) {
    return <Badge label={strings.paused} tone="warning" icon="pause" />;
  }
  return phase ? (
    <Badge
      label={strings.planPhases[phase]}
      tone={PLAN_PHASE_TONES[phase]}
      icon="clock-alert-outline"
    />
  ) : (
    <Badge label={strings.running} tone="success" icon="play" />
  );
}
