import {useCallback} from 'react';
import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import {listAttendance} from '../repository';
import type {Attendance} from '../types';

/** The data is empty when `clientId` is null. */
export function useAttendance(clientId: string | null): Query<Attendance[]> {
  return useDatabaseQuery(
    useCallback(database => listAttendance(database, clientId), [clientId]),
  );
}
