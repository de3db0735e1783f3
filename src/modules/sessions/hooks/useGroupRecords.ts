import {useCallback} from 'react';
import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import {listGroupRecords} from '../repository';
import type {SessionRecord} from '../types';

export function useGroupRecords(sessionId: string): Query<SessionRecord[]> {
  return useDatabaseQuery(
    useCallback(database => listGroupRecords(database, sessionId), [sessionId]),
  );
}
