import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from '@store/types';
import {DEFAULT_TIMERS, type Countdown, type Timers} from './types';

/** State that is not stored. */
interface TimerFlags {
  hasSaveFailed: boolean;
  hasSoundFailed: boolean;
  /** The notification was pressed, and navigation has not yet opened the countdown. */
  isOpenRequested: boolean;
}

interface TimersState {
  timers: Timers;
  flags: TimerFlags;
  /** How often `timers` was replaced from the database. */
  loadCount: number;
}

const initialState: TimersState = {
  timers: DEFAULT_TIMERS,
  flags: {hasSaveFailed: false, hasSoundFailed: false, isOpenRequested: false},
  loadCount: 0,
};

export const timersSlice = createSlice({
  name: 'timers',
  initialState,
  reducers: {
    timersLoaded(state, {payload}: PayloadAction<Timers>) {
      state.timers = payload;
      state.loadCount += 1;
    },
    timersChanged(state, {payload}: PayloadAction<Partial<Timers>>) {
      Object.assign(state.timers, payload);
    },
    timerFlagsChanged(state, {payload}: PayloadAction<Partial<TimerFlags>>) {
      Object.assign(state.flags, payload);
    },
  },
});

export const {timersLoaded, timersChanged, timerFlagsChanged} =
  timersSlice.actions;

export function selectTimers(state: RootState): Timers {
  return state.timers.timers;
}

export function selectTimerFlags(state: RootState): TimerFlags {
  return state.timers.flags;
}

export function selectTimersLoadCount(state: RootState): number {
  return state.timers.loadCount;
}

export function selectCountdown(state: RootState): Countdown {
  return selectTimers(state).countdown;
}

/** True while the countdown is running or paused, and until its expiry is dismissed. */
export function selectIsCountdownActive(state: RootState): boolean {
  return selectCountdown(state).status !== 'idle';
}

export function selectHasTimerProblem(state: RootState): boolean {
  return (
    selectTimers(state).notificationProblem !== null ||
    selectTimerFlags(state).hasSaveFailed
  );
}
