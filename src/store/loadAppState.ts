import {loadClients} from '@modules/clients';
import {loadDraft} from '@modules/dataSheet';
import {loadGoals} from '@modules/goals';
import {loadSettings} from '@modules/settings';
import {loadTimers} from '@modules/timers';
import type {AppThunk} from './types';

/** Replaces the whole state with what the database holds. */
export function loadAppState(): AppThunk {
  return async dispatch => {
    await dispatch(loadSettings());
    await dispatch(loadClients());
    await dispatch(loadGoals());
    await dispatch(loadDraft());
    await dispatch(loadTimers());
  };
}
