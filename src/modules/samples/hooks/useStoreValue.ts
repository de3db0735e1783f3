import {useSyncExternalStore} from 'react';
import type {ReadableStore} from '../helpers/createStateStore';

/** `selectValue` must return a primitive or a stable reference. */
export function useStoreValue<State, Value>(
  store: ReadableStore<State>,
  selectValue: (state: State) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () =>
    selectValue(store.getState()),
  );
}
