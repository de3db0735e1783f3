import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {joinDetails} from '@helpers/text';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {stopwatchStrings as strings} from '@locales/timers';
import {selectSheetTitle, setSheetStopwatch} from '@modules/dataSheet';
import {StopwatchPanel, type Stopwatch} from '@modules/timers';

interface SheetStopwatchPanelProps {
  stopwatch: Stopwatch;
  plannedMinutes: number | null;
}

export function SheetStopwatchPanel({
  stopwatch,
  plannedMinutes,
}: SheetStopwatchPanelProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const sheetTitle = useAppSelector(selectSheetTitle);
  return (
    <StopwatchPanel
      title={strings.sessionTitle}
      subtitle={joinDetails([
        sheetTitle,
        plannedMinutes !== null && strings.planned(plannedMinutes),
      ])}
      stopwatch={stopwatch}
      plannedMinutes={plannedMinutes}
      onChange={changedStopwatch =>
        dispatch(setSheetStopwatch(changedStopwatch))
      }>
      <Button
        label={strings.returnToSession}
        variant="tonal"
        isCompact
        onPress={() => navigation.navigate('DataSheet', undefined, {pop: true})}
      />
    </StopwatchPanel>
  );
}
