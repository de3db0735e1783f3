import type {Unsubscribe} from '@services/types';

/** State outside React, so that a change re-renders only the components that select it. */
export interface ReadableStore<State> {
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
}

interface StateStore<State> extends ReadableStore<State> {
  setState(changes: Partial<State>): void;
}

export function createStateStore<State>(
  initialState: State,
): StateStore<State> {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    setState(changes) {
      state = {...state, ...changes};
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
