import type {ReactNode} from 'react';
import type {IconName} from '@components/Icon';
import {joinDetails} from '@helpers/text';
import {commonStrings} from '@locales/common';
import {stopwatchStrings as strings} from '@locales/timers';
import {TONES, type ColorPair} from '@styles/colors';
import {MINUTE_MS} from '../helpers/duration';
import {getPlanPhase, PLAN_PHASE_TONES} from '../helpers/planPhase';
import type {Stopwatch} from '../helpers/stopwatch';
import {useElapsedMs} from '../hooks/useElapsedMs';
import {StopwatchDigits} from './StopwatchDigits';
import {TimerPill} from './TimerPill';

const INVERSE_COLORS: ColorPair = {
  foreground: 'inverseOnSurface',
  background: 'inverseSurface',
};

interface StopwatchPillProps {
  stopwatch: Stopwatch;
  plannedMinutes?: number | null;
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

/** The digits re-render each second, and the pill around them each minute. */
export function StopwatchPill({
  stopwatch,
  plannedMinutes,
  ...pillProps
}: StopwatchPillProps): ReactNode {
  const elapsedMs = useElapsedMs(stopwatch, MINUTE_MS);
  const phase = getPlanPhase(elapsedMs, plannedMinutes);
  const phaseLabel = phase ? strings.planPhases[phase] : undefined;
  const caption = stopwatch.isRunning ? phaseLabel : strings.paused;
  return (
    <TimerPill
      {...pillProps}
      colorPair={
        phase && stopwatch.isRunning
          ? TONES[PLAN_PHASE_TONES[phase]]
          : INVERSE_COLORS
      }
      caption={caption}
      accessibilityText={joinDetails([
        commonStrings.minutes(Math.floor(elapsedMs / MINUTE_MS)),
        caption,
      ])}
      renderDigits={textProps => (
        <StopwatchDigits stopwatch={stopwatch} {...textProps} />
      )}
    />
  );
}
