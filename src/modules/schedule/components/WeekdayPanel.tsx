import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '@components/Badge';
import {OverflowMenu} from '@components/overlays/OverflowMenu';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {RowList} from '@components/RowList';
import {EmptyState} from '@components/states/EmptyState';
import {sumBy} from '@helpers/collections';
import {joinDetails} from '@helpers/text';
import {useAppSelector} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {scheduleStrings as strings} from '@locales/schedule';
import {selectClientsById} from '@modules/clients';
import {useStartSession} from '@modules/dataSheet';
import {spacing} from '@styles/tokens';
import {listActiveClients, listClients} from '../helpers/entryClients';
import {
  describeEntryClients,
  formatEntryTitle,
  getWeekdayName,
} from '../helpers/entryLabels';
import {areSlotsOverlapping, formatStartTime} from '../helpers/entryTimes';
import {useDeleteEntry} from '../hooks/useDeleteEntry';
import type {ScheduleEntry} from '../types';
import {EntryRow} from './EntryRow';

interface WeekdayPanelProps {
  weekdayIndex: number;
  /** The whole week. */
  entries: ScheduleEntry[];
}

export function WeekdayPanel({
  weekdayIndex,
  entries,
}: WeekdayPanelProps): ReactNode {
  const navigation = useNavigation();
  const clientsById = useAppSelector(selectClientsById);
  const startSession = useStartSession();
  const deleteEntry = useDeleteEntry();
  const weekday = getWeekdayName(weekdayIndex);
  const dayEntries = entries.filter(
    entry => entry.weekdayIndex === weekdayIndex,
  );
  const activeEntries = dayEntries.filter(
    entry => listActiveClients(entry.clientIds, clientsById).length > 0,
  );

  function renderEntry(entry: ScheduleEntry): ReactNode {
    const clients = listActiveClients(entry.clientIds, clientsById);
    const isActive = clients.length > 0;
    const title = formatEntryTitle(
      isActive ? clients : listClients(entry.clientIds, clientsById),
    );
    const time = formatStartTime(entry);
    const isOverlapping =
      isActive &&
      activeEntries.some(
        other => other !== entry && areSlotsOverlapping(entry, other),
      );
    const editEntry = (): void =>
      navigation.navigate('ScheduleEdit', {scheduleEntryId: entry.id});
    return (
      <EntryRow
        key={entry.id}
        entry={entry}
        title={title}
        titleColor={isActive ? 'onSurface' : 'onSurfaceVariant'}
        subtitle={
          isActive ? describeEntryClients(clients) : strings.allDischarged
        }
        onPress={editEntry}
        action={
          <OverflowMenu
            label={strings.entryOptions(title, time)}
            title={title}
            subtitle={joinDetails([weekday, time])}
            actions={[
              isActive && {
                label: strings.startNow,
                icon: 'play-outline',
                onPress: () =>
                  startSession({
                    clientIds: clients.map(client => client.id),
                    scheduleEntryId: entry.id,
                    plannedMinutes: entry.durationMinutes,
                  }),
              },
              {
                label: commonStrings.edit,
                icon: 'pencil-outline',
                onPress: editEntry,
              },
              {
                label: strings.remove,
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: () => deleteEntry(entry),
              },
            ]}
          />
        }>
        {isOverlapping && (
          <Row style={styles.badge}>
            <Badge label={strings.overlaps} tone="warning" />
          </Row>
        )}
      </EntryRow>
    );
  }

  if (dayEntries.length === 0) {
    const isWeekEmpty = entries.length === 0;
    return (
      <EmptyState
        icon="calendar-week-outline"
        title={
          isWeekEmpty ? strings.emptyTitle : strings.emptyDayTitle(weekday)
        }
        message={isWeekEmpty ? strings.emptyMessage : strings.emptyDayMessage}
      />
    );
  }
  return (
    <Panel
      title={weekday}
      subtitle={joinDetails([
        strings.sessionCount(activeEntries.length),
        commonStrings.minutes(
          sumBy(activeEntries, entry => entry.durationMinutes),
        ),
      ])}
      isList>
      <RowList>{dayEntries.map(renderEntry)}</RowList>
    </Panel>
  );
}

const styles = StyleSheet.create({
  badge: {marginTop: spacing.xs},
});
