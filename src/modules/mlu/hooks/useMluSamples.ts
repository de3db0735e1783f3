import {useCallback} from 'react';
import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import {listMluSamples} from '../repository';
import type {MluSample} from '../types';

/** Oldest first. */
export function useMluSamples(clientId: string): Query<MluSample[]> {
  return useDatabaseQuery(
    useCallback(database => listMluSamples(database, clientId), [clientId]),
  );
}
