import {openDatabase, type OpenFailure} from '@database/openDatabase';
import type {Database} from '@database/types';
import type {Services} from '@services/types';
import {createAppStore} from '@store/createAppStore';
import {loadAppState} from '@store/loadAppState';
import type {AppStore} from '@store/types';

export type StartupFailure = OpenFailure | 'unexpected';
export type StartupResult =
  | {status: 'ready'; database: Database; store: AppStore}
  | {status: StartupFailure};

export async function startApp(services: Services): Promise<StartupResult> {
  const {files} = services;
  let database: Database | undefined;
  try {
    await files.remove(files.temporaryDirectory);
    await files.makeDirectory(files.temporaryDirectory);
    await files.makeDirectory(files.audioDirectory);
    const result = await openDatabase(services);
    if (result.status !== 'open') {
      return result;
    }
    database = result.database;
    const store = createAppStore({database, services});
    await store.dispatch(loadAppState());
    return {status: 'ready', database, store};
  } catch {
    // nitro-sqlite refuses to open a database twice, which a retry would do.
    await Promise.allSettled([database?.close()]);
    return {status: 'unexpected'};
  }
}
