import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {RowList} from '@components/RowList';
import type {CalendarDate} from '@helpers/calendarDate';
import {clampNumber} from '@helpers/numbers';
import {scheduleStrings as strings} from '@locales/schedule';
import {useStartSession} from '@modules/dataSheet';
import {findNextItem} from '../helpers/buildAgenda';
import type {AgendaItem, Visit} from '../types';
import {AgendaRow} from './AgendaRow';
import {AttendanceSheet} from './AttendanceSheet';
import {MissedDayButton} from './MissedDayButton';

const COLLAPSED_ROW_COUNT = 8;

interface AgendaListProps {
  items: AgendaItem[];
  date: CalendarDate;
}

/** A long day is collapsed to the rows around the next session. */
export function AgendaList({items, date}: AgendaListProps): ReactNode {
  const navigation = useNavigation();
  const startSession = useStartSession();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedEntryId, setSelectedEntryId] = useState<string>();
  const selectedItem = items.find(item => item.entry.id === selectedEntryId);
  const pendingItems = items.filter(item => item.status === 'pending');
  const nextItem = findNextItem(items, date, Date.now());
  const rowCount = isExpanded
    ? items.length
    : Math.min(items.length, COLLAPSED_ROW_COUNT);
  const startIndex = clampNumber(
    nextItem ? items.indexOf(nextItem) - 2 : items.length,
    0,
    items.length - rowCount,
  );

  const openVisit = useCallback(
    ({sessionId}: Visit) => {
      if (sessionId === null) {
        navigation.navigate('DataSheet', undefined, {pop: true});
      } else {
        navigation.navigate('SessionSummary', {sessionId});
      }
    },
    [navigation],
  );

  const openItem = useCallback(
    ({entry, members}: AgendaItem) => {
      const onlyVisit = members.length === 1 && members[0]?.visit;
      if (onlyVisit) {
        openVisit(onlyVisit);
      } else {
        setSelectedEntryId(entry.id);
      }
    },
    [openVisit],
  );

  const startItem = useCallback(
    ({entry, pendingClients}: AgendaItem) =>
      startSession({
        clientIds: pendingClients.map(client => client.id),
        scheduleEntryId: entry.id,
        plannedMinutes: entry.durationMinutes,
      }),
    [startSession],
  );

  return (
    <>
      <RowList>
        {items.slice(startIndex, startIndex + rowCount).map(item => (
          <AgendaRow
            key={item.entry.id}
            item={item}
            isNext={item === nextItem}
            onStart={startItem}
            onPress={openItem}
          />
        ))}
        {rowCount < items.length && (
          <Button
            label={strings.showAll(items.length)}
            variant="text"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
        {pendingItems.length > 1 && <MissedDayButton items={pendingItems} />}
      </RowList>
      {selectedItem && (
        <AttendanceSheet
          item={selectedItem}
          onOpenVisit={openVisit}
          onDismiss={() => setSelectedEntryId(undefined)}
        />
      )}
    </>
  );
}
