import type {ReactNode} from 'react';
import {HeaderAccessoryContext} from '@components/screen/HeaderAccessoryContext';
import {Screen} from '@components/screen/Screen';
import {useAppSelector} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {selectOpenSheet} from '@modules/dataSheet';
import {
  CountdownNotice,
  CountdownOptions,
  CountdownPanel,
} from '@modules/timers';
import {SheetStopwatchPanel} from './SheetStopwatchPanel';
import {StandaloneStopwatchPanel} from './StandaloneStopwatchPanel';

export function TimersScreen(): ReactNode {
  const sheet = useAppSelector(selectOpenSheet);
  return (
    <HeaderAccessoryContext value={null}>
      <Screen isRoot title={commonStrings.tabs.Timers}>
        <CountdownPanel />
        <CountdownNotice />
        {sheet && (
          <SheetStopwatchPanel
            stopwatch={sheet.stopwatch}
            plannedMinutes={sheet.plannedMinutes}
          />
        )}
        <StandaloneStopwatchPanel isSheetOpen={sheet !== null} />
        <CountdownOptions />
      </Screen>
    </HeaderAccessoryContext>
  );
}
