import {configureStore} from '@reduxjs/toolkit';
import {rootReducer} from './rootReducer';
import type {AppStore, ThunkContext} from './types';

export function createAppStore(context: ThunkContext): AppStore {
  return configureStore({
    reducer: rootReducer,
    // The state holds decrypted client data.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Both checks walk the whole caseload on every tap.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
