import type {ReactNode} from 'react';
import {AppText, type AppTextProps} from '@components/AppText';
import {formatClock} from '@helpers/dateFormats';
import {countdownStrings} from '@locales/timers';
import {SECOND_MS} from '../helpers/duration';
import {useRemainingMs} from '../hooks/useRemainingMs';
import type {Countdown} from '../types';

interface CountdownDigitsProps extends AppTextProps {
  countdown: Countdown;
}

/** Rounds up, so the digits reach zero at the moment of expiry. */
export function CountdownDigits({
  countdown,
  ...textProps
}: CountdownDigitsProps): ReactNode {
  const remainingMs = useRemainingMs(countdown);
  return (
    <AppText isTabular numberOfLines={1} {...textProps}>
      {countdown.status === 'finished'
        ? countdownStrings.finished
        : formatClock(Math.ceil(remainingMs / SECOND_MS) * SECOND_MS)}
    </AppText>
  );
}
