import type {ReactNode} from 'react';
import type {AppTextProps} from '@components/AppText';
import {countdownStrings as strings} from '@locales/timers';
import {TONES} from '@styles/colors';
import {describeCountdown} from '../helpers/describeCountdown';
import {useCountdown} from '../hooks/useCountdown';
import {CountdownDigits} from './CountdownDigits';
import {TimerPill} from './TimerPill';

/** Renders nothing while the countdown is idle. After expiry, a press clears it. */
export function CountdownPill({onOpen}: {onOpen: () => void}): ReactNode {
  const {countdown, stop} = useCountdown();
  if (countdown.status === 'idle') {
    return null;
  }
  const pillProps = {
    accessibilityText: describeCountdown(countdown),
    renderDigits: (textProps: AppTextProps) => (
      <CountdownDigits countdown={countdown} {...textProps} />
    ),
  };
  return countdown.status === 'finished' ? (
    <TimerPill
      {...pillProps}
      icon="bell-ring-outline"
      colorPair={TONES.success}
      caption={strings.clearHint}
      accessibilityLabel={strings.clear}
      onPress={stop}
    />
  ) : (
    <TimerPill
      {...pillProps}
      icon="timer-sand"
      colorPair={TONES.primary}
      caption={countdown.status === 'paused' ? strings.paused : undefined}
      accessibilityLabel={strings.open}
      onPress={onOpen}
    />
  );
}
