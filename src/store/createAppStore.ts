import {configureStore} from '@reduxjs/toolkit';
import {startTimerController} from '@modules/timers';
import {checkpointSheetStopwatch} from './checkpointSheetStopwatch';
import {rootReducer} from './rootReducer';
import type {AppStore, ThunkContext} from './types';

/** The store signals countdown expiry until `stopTimerController` is called. */
export function createAppStore(context: ThunkContext): AppStore {
  const store = configureStore({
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
  startTimerController(store, context.services, () =>
    store.dispatch(checkpointSheetStopwatch()),
  );
  return store;
}
