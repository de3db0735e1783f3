import {useCallback, useMemo} from 'react';
import type {CalendarDate} from '@helpers/calendarDate';
import {useDatabaseQuery} from '@hooks/useDatabaseQuery';
import {useAppSelector} from '@hooks/useStore';
import {selectClients} from '@modules/clients';
import {selectGoalsByClientId} from '@modules/goals';
import {sortCaseload, type CaseloadEntry} from '../helpers/caseloadEntries';
import {listClientActivity} from '../repository';
import type {CaseloadSortOrder} from '../types';

interface CaseloadEntries {
  entries: CaseloadEntry[];
  /** Set when the activity query failed; the entries are usable without it. */
  retryActivity: (() => void) | undefined;
}

export function useCaseloadEntries(
  sortOrder: CaseloadSortOrder,
  today: CalendarDate,
): CaseloadEntries {
  const clients = useAppSelector(selectClients);
  const goalsByClientId = useAppSelector(selectGoalsByClientId);
  const activityQuery = useDatabaseQuery(
    useCallback(database => listClientActivity(database, today), [today]),
  );
  const entries = useMemo(
    () =>
      sortCaseload(
        clients.map(client => ({
          client,
          goals: goalsByClientId.get(client.id) ?? [],
          activity: activityQuery.data?.[client.id],
        })),
        sortOrder,
      ),
    [activityQuery.data, clients, goalsByClientId, sortOrder],
  );
  return {
    entries,
    retryActivity:
      activityQuery.status === 'error' ? activityQuery.retry : undefined,
  };
}
