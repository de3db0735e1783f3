import {combineReducers} from '@reduxjs/toolkit';
import {clientsSlice} from '@modules/clients';
import {goalsSlice} from '@modules/goals';
import {settingsSlice} from '@modules/settings';

export const rootReducer = combineReducers({
  clients: clientsSlice.reducer,
  goals: goalsSlice.reducer,
  settings: settingsSlice.reducer,
});
