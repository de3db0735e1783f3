import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {HeaderAccessoryContext} from '@components/screen/HeaderAccessoryContext';
import {Screen} from '@components/screen/Screen';
import {useAppSelector} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {selectOpenSheet} from '@modules/dataSheet';
import {
  CountdownNotice,
  CountdownOptions,
  CountdownPanel,
  CountdownProblemButton,
  useIsShortWindow,
} from '@modules/timers';
import {SheetStopwatchPanel} from './SheetStopwatchPanel';
import {StandaloneStopwatchPanel} from './StandaloneStopwatchPanel';

const MAX_REGULAR_FONT_SCALE = 1.3;

export function TimersScreen(): ReactNode {
  const sheet = useAppSelector(selectOpenSheet);
  const hasLargeText = useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
  const isNoticeBelowFold = useIsShortWindow() || hasLargeText;
  return (
    <HeaderAccessoryContext value={null}>
      <Screen
        isRoot
        title={commonStrings.tabs.Timers}
        actions={
          isNoticeBelowFold && (
            <CountdownProblemButton hasLabel={!hasLargeText} />
          )
        }>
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
