import {useCallback, useMemo} from 'react';
import {
  toCalendarDate,
  toLocalNoon,
  type CalendarDate,
} from '@helpers/calendarDate';
import {useDatabaseQuery, type Query} from '@hooks/useDatabaseQuery';
import {useAppSelector} from '@hooks/useStore';
import {selectClientsById} from '@modules/clients';
import {selectOpenSheet, selectSheetMembers} from '@modules/dataSheet';
import {buildAgenda} from '../helpers/buildAgenda';
import {
  hasScheduleEntries,
  listScheduleEntries,
  listVisits,
} from '../repository';
import type {AgendaItem, Visit} from '../types';

interface Agenda {
  items: AgendaItem[];
  /** Whether any weekday has an entry. */
  hasSchedule: boolean;
}

/** Leaves out a make-up, as `listVisits` does. */
function useOpenSheetVisits(date: CalendarDate): Visit[] {
  const members = useAppSelector(selectSheetMembers);
  const startedAt = useAppSelector(state => selectOpenSheet(state)?.startedAt);
  const scheduleEntryId = useAppSelector(
    state => selectOpenSheet(state)?.scheduleEntryId ?? null,
  );
  return useMemo(
    () =>
      startedAt !== undefined && toCalendarDate(startedAt) === date
        ? members.flatMap(({clientId, makeUpForSessionId}) =>
            clientId === null ||
            (makeUpForSessionId !== null && scheduleEntryId === null)
              ? []
              : {
                  sessionId: null,
                  clientId,
                  scheduleEntryId,
                  date: startedAt,
                  status: 'in_progress',
                },
          )
        : [],
    [date, members, scheduleEntryId, startedAt],
  );
}

export function useAgenda(date: CalendarDate): Query<Agenda> {
  const clientsById = useAppSelector(selectClientsById);
  const openSheetVisits = useOpenSheetVisits(date);
  const query = useDatabaseQuery(
    useCallback(
      database =>
        Promise.all([
          listScheduleEntries(database, toLocalNoon(date).getDay()),
          listVisits(database, date),
          hasScheduleEntries(database),
        ]),
      [date],
    ),
  );
  return useMemo(() => {
    if (query.status !== 'ready') {
      return query;
    }
    const [entries, savedVisits, hasSchedule] = query.data;
    const visits = [...savedVisits, ...openSheetVisits];
    const items = buildAgenda({date, entries, visits, clientsById});
    return {status: 'ready', data: {items, hasSchedule}};
  }, [clientsById, date, openSheetVisits, query]);
}
