import {selectOpenSheet, setSheetStopwatch} from '@modules/dataSheet';
import {checkpointStopwatch} from '@modules/timers';
import type {AppThunk} from './types';

export function checkpointSheetStopwatch(): AppThunk<void> {
  return (dispatch, getState) => {
    const stopwatch = selectOpenSheet(getState())?.stopwatch;
    if (stopwatch?.isRunning) {
      dispatch(setSheetStopwatch(checkpointStopwatch(stopwatch, Date.now())));
    }
  };
}
