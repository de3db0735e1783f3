import {memo, type ReactNode} from 'react';
import {shallowEqual} from 'react-redux';
import {Badge, type BadgeProps} from '@components/Badge';
import {Button} from '@components/Button';
import {joinDetails} from '@helpers/text';
import {clinicalTerms} from '@locales/clinicalTerms';
import {scheduleStrings as strings} from '@locales/schedule';
import {formatNameInGroup} from '@modules/clients';
import {areItemsEqual} from '../helpers/areItemsEqual';
import {describeEntryClients, formatEntryTitle} from '../helpers/entryLabels';
import {formatStartTime} from '../helpers/entryTimes';
import type {AgendaItem, AgendaStatus} from '../types';
import {EntryRow} from './EntryRow';

const STATUS_BADGES: Record<Exclude<AgendaStatus, 'pending'>, BadgeProps> = {
  inProgress: {label: strings.statuses.inProgress, tone: 'primary'},
  done: {label: strings.statuses.done, tone: 'success', icon: 'check'},
  partlyDone: {label: strings.statuses.partlyDone, tone: 'teal'},
  missed: {label: strings.statuses.missed, tone: 'warning', icon: 'close'},
};

interface AgendaRowProps {
  item: AgendaItem;
  isNext: boolean;
  onStart: (item: AgendaItem) => void;
  onPress: (item: AgendaItem) => void;
}

/** Says what the status badge cannot: why a client missed, or who differs from the group. */
function describeExceptions({members, status}: AgendaItem): string {
  const clients = members.map(member => member.client);
  return joinDetails(
    members.map(({client, visit}) => {
      if (!visit || visit.status === 'in_progress') {
        return null;
      }
      const name = formatNameInGroup(client, clients);
      if (visit.status === 'attended') {
        return status === 'pending' && strings.memberSeen(name);
      }
      return members.length === 1
        ? clinicalTerms.attendanceStatuses[visit.status]
        : status !== 'missed' && strings.memberMissed(name);
    }),
  );
}

function AgendaRowContent({
  item,
  isNext,
  onStart,
  onPress,
}: AgendaRowProps): ReactNode {
  const {entry, members, status} = item;
  const clients = members.map(member => member.client);
  const title = formatEntryTitle(clients);
  const subtitle = describeExceptions(item) || describeEntryClients(clients);
  const time = formatStartTime(entry);
  const badge = status === 'pending' ? undefined : STATUS_BADGES[status];
  return (
    <EntryRow
      entry={entry}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={joinDetails([time, title, subtitle, badge?.label])}
      trailing={badge && <Badge {...badge} />}
      action={
        !badge && (
          <Button
            label={strings.start}
            accessibilityLabel={strings.startEntry(title, time)}
            variant={isNext ? 'filled' : 'tonal'}
            isCompact
            onPress={() => onStart(item)}
          />
        )
      }
      onPress={() => onPress(item)}
    />
  );
}

/** Every commit rebuilds the items, so they are compared by value. */
export const AgendaRow = memo(
  AgendaRowContent,
  ({item: previousItem, ...previousProps}, {item, ...props}) =>
    shallowEqual(previousProps, props) && areItemsEqual(previousItem, item),
);
