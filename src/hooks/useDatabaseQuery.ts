import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useDatabase} from '@database/DatabaseContext';
import type {Database} from '@database/types';

export type Query<Data> =
  | {status: 'loading'; data?: undefined}
  | {status: 'error'; data?: undefined; retry: () => void}
  | {status: 'ready'; data: Data};

type Loader<Data> = (database: Database) => Promise<Data>;

const LOADING = {status: 'loading'} as const;

/**
 * Runs `load`, which must be memoised, and runs it again after each committed
 * change. A screen that is not focused catches up when it regains focus.
 */
export function useDatabaseQuery<Data>(load: Loader<Data>): Query<Data> {
  const database = useDatabase();
  const [result, setResult] = useState<{
    load: Loader<Data>;
    query: Query<Data>;
  }>();
  const lastRequest = useRef<{load: Loader<Data>; revision: number}>(undefined);

  const runQuery = useCallback(async (): Promise<void> => {
    const request = {load, revision: database.getRevision()};
    lastRequest.current = request;
    const query = await load(database).then<Query<Data>, Query<Data>>(
      data => ({status: 'ready', data}),
      () => ({status: 'error', retry: runQuery}),
    );
    if (lastRequest.current === request) {
      setResult({load, query});
    }
  }, [database, load]);

  useFocusEffect(
    useCallback(() => {
      const request = lastRequest.current;
      if (
        request?.load !== load ||
        request.revision !== database.getRevision()
      ) {
        runQuery();
      }
      return database.subscribe(runQuery);
    }, [database, load, runQuery]),
  );

  return result?.load === load ? result.query : LOADING;
}
