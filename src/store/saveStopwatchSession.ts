import {createSession, saveSessions} from '@modules/sessions';
import {
  getElapsedMs,
  IDLE_STOPWATCH,
  SECOND_MS,
  selectTimers,
  storedTimers,
  updateTimers,
} from '@modules/timers';
import type {AppThunk} from './types';

/** Saves the standalone stopwatch as a session and resets it. Resolves with the session id. */
export function saveStopwatchSession(
  clientId: string,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, {database}) => {
    const {standaloneStopwatch} = selectTimers(getState());
    const session = createSession({
      id: database.createId(),
      clientId,
      // The start time, which is late by the length of any earlier pause.
      date: standaloneStopwatch.changedAt - standaloneStopwatch.accumulatedMs,
      durationSec: Math.floor(
        getElapsedMs(standaloneStopwatch, Date.now()) / SECOND_MS,
      ),
    });
    const reset = {standaloneStopwatch: IDLE_STOPWATCH};
    await dispatch(
      saveSessions([{session, targets: []}], transaction =>
        storedTimers.write(transaction, {
          ...selectTimers(getState()),
          ...reset,
        }),
      ),
    );
    await dispatch(updateTimers(reset));
    return session.id;
  };
}
