import {combineReducers} from '@reduxjs/toolkit';
import {clientsSlice} from '@modules/clients';
import {dataSheetSlice} from '@modules/dataSheet';
import {goalsSlice} from '@modules/goals';
import {settingsSlice} from '@modules/settings';
import {timersSlice} from '@modules/timers';

export const rootReducer = combineReducers({
  clients: clientsSlice.reducer,
  dataSheet: dataSheetSlice.reducer,
  goals: goalsSlice.reducer,
  settings: settingsSlice.reducer,
  timers: timersSlice.reducer,
});
