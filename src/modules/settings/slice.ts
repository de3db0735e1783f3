import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from '@store/types';
import {DEFAULT_SETTINGS, type Settings} from './types';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsLoaded: (_state, {payload}: PayloadAction<Settings>) => payload,
  },
});

export const {settingsLoaded} = settingsSlice.actions;

export function selectSettings(state: RootState): Settings {
  return state.settings;
}
