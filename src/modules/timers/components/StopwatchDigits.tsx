import type {ReactNode} from 'react';
import {AppText, type AppTextProps} from '@components/AppText';
import {formatClock} from '@helpers/dateFormats';
import type {Stopwatch} from '../helpers/stopwatch';
import {useElapsedMs} from '../hooks/useElapsedMs';

interface StopwatchDigitsProps extends AppTextProps {
  stopwatch: Stopwatch;
}

export function StopwatchDigits({
  stopwatch,
  ...textProps
}: StopwatchDigitsProps): ReactNode {
  return (
    <AppText isTabular {...textProps}>
      {formatClock(useElapsedMs(stopwatch))}
    </AppText>
  );
}
