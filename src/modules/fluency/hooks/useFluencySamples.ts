import {useCallback} from 'react';
import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import {fluencySampleTable, listFluencySamples} from '../repository';
import type {FluencySample} from '../types';

/** Oldest first. */
export function useFluencySamples(clientId: string): Query<FluencySample[]> {
  return useDatabaseQuery(
    useCallback(database => listFluencySamples(database, clientId), [clientId]),
  );
}

/** The data is null after the sample was deleted. */
export function useFluencySample(
  sampleId: string,
): Query<FluencySample | null> {
  return useDatabaseQuery(
    useCallback(
      database => fluencySampleTable.find(database, sampleId),
      [sampleId],
    ),
  );
}
