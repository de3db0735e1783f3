import {useCallback, useState} from 'react';
import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import {listDdkResults, type DdkResult} from '@modules/ddk';
import {
  buildTimeline,
  listAttendance,
  listRecentRecords,
  type Timeline,
} from '@modules/sessions';

const FIRST_PAGE_SIZE = 24;

interface PagedTimeline {
  query: Query<Timeline<DdkResult>>;
  loadOlder(): void;
}

/** Decrypts only the latest sessions; each `loadOlder` doubles their number. */
export function useTimeline(clientId: string): PagedTimeline {
  const [page, setPage] = useState<{
    limit: number;
    previousQuery?: Query<Timeline<DdkResult>>;
  }>({limit: FIRST_PAGE_SIZE});
  const {limit, previousQuery} = page;
  const query = useDatabaseQuery(
    useCallback(
      async database =>
        buildTimeline(
          await listRecentRecords(database, clientId, limit),
          await listAttendance(database, clientId),
          await listDdkResults(database, clientId),
        ),
      [clientId, limit],
    ),
  );
  return {
    query: query.status === 'loading' && previousQuery ? previousQuery : query,
    loadOlder() {
      if (query.data?.hasOlderSessions) {
        setPage({limit: limit * 2, previousQuery: query});
      }
    },
  };
}
