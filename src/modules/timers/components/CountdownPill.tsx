import type {ReactNode} from 'react';
import {useAppSelector} from '@hooks/useStore';
import {countdownStrings as strings} from '@locales/timers';
import {TONES} from '@styles/colors';
import {describeCountdown} from '../helpers/describeCountdown';
import {selectCountdown} from '../slice';
import {CountdownDigits} from './CountdownDigits';
import {TimerPill} from './TimerPill';

/** Renders nothing while the countdown is idle. */
export function CountdownPill({onPress}: {onPress: () => void}): ReactNode {
  const countdown = useAppSelector(selectCountdown);
  if (countdown.status === 'idle') {
    return null;
  }
  const isFinished = countdown.status === 'finished';
  return (
    <TimerPill
      icon={isFinished ? 'bell-ring-outline' : 'timer-sand'}
      colorPair={isFinished ? TONES.success : TONES.primary}
      caption={countdown.status === 'paused' ? strings.paused : undefined}
      accessibilityLabel={strings.open}
      accessibilityText={describeCountdown(countdown)}
      renderDigits={textProps => (
        <CountdownDigits countdown={countdown} {...textProps} />
      )}
      onPress={onPress}
    />
  );
}
