import type {AppThunk} from '@store/types';
import {storedSettings} from './repository';
import {settingsLoaded} from './slice';
import type {Settings} from './types';

export function loadSettings(): AppThunk {
  return async (dispatch, _getState, {database}) => {
    dispatch(settingsLoaded(await storedSettings.read(database)));
  };
}

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, _getState, {database}) => {
    const settings = await database.runSilentTransaction(async transaction => {
      const updatedSettings = {
        ...(await storedSettings.read(transaction)),
        ...changes,
      };
      await storedSettings.write(transaction, updatedSettings);
      return updatedSettings;
    });
    dispatch(settingsLoaded(settings));
  };
}
