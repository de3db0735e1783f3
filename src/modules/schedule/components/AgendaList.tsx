import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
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

  function openVisit({sessionId}: Visit): void {
    if (sessionId === null) {
      navigation.navigate('DataSheet', undefined, {pop: true});
    } else {
      navigation.navigate('SessionSummary', {sessionId});
    }
  }

  function openItem({entry, members}: AgendaItem): void {
    const onlyVisit = members.length === 1 && members[0]?.visit;
    if (onlyVisit) {
      openVisit(onlyVisit);
    } else {
      setSelectedEntryId(entry.id);
    }
  }

  return (
    <>
      <RowList>
        {items.slice(startIndex, startIndex + rowCount).map(item => (
          <AgendaRow
            key={item.entry.id}
            item={item}
            isNext={item === nextItem}
            onStart={() =>
              startSession({
                clientIds: item.pendingClients.map(client => client.id),
                scheduleEntryId: item.entry.id,
                plannedMinutes: item.entry.durationMinutes,
              })
            }
            onPress={() => openItem(item)}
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
