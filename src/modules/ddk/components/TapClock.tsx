import type {ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {ddkStrings} from '@locales/ddk';
import {SECOND_MS, useElapsedMs, type Stopwatch} from '@modules/timers';

const TICK_INTERVAL_MS = 100;

export function TapClock({stopwatch}: {stopwatch: Stopwatch}): ReactNode {
  const elapsedMs = useElapsedMs(stopwatch, TICK_INTERVAL_MS);
  return (
    <AppText
      variant="heading"
      color="onPrimary"
      isTabular
      maxFontSizeMultiplier={1.2}>
      {ddkStrings.secondsValue((elapsedMs / SECOND_MS).toFixed(1))}
    </AppText>
  );
}
