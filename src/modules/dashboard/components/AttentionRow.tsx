import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {formatShortDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import type {CalendarDate} from '@helpers/calendarDate';
import {dashboardStrings as strings} from '@locales/dashboard';
import {formatClientName, useClient} from '@modules/clients';
import {getGoalLabel} from '@modules/goals';
import type {AttentionItem} from '../types';

const TILE_SIZE = 40;

interface AttentionRowProps {
  item: AttentionItem;
  today: CalendarDate;
}

export function AttentionRow({item, today}: AttentionRowProps): ReactNode {
  const navigation = useNavigation();
  const client = useClient(item.clientId);
  if (!client) {
    return null;
  }
  const rowProps = {
    title: formatClientName(client),
    numberOfLines: 2,
    hasChevron: true,
  };
  if (item.kind === 'readyGoal') {
    return (
      <ListRow
        {...rowProps}
        subtitle={joinDetails([
          strings.readyToMarkMet,
          getGoalLabel(item.goal),
        ])}
        leading={
          <IconTile icon="flag-checkered" tone="success" size={TILE_SIZE} />
        }
        onPress={() =>
          navigation.navigate('GoalDetail', {goalId: item.goal.id})
        }
      />
    );
  }
  const {label, date, isOverdue} = item.dueDate;
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails([label, formatShortDate(date, today)])}
      leading={
        <IconTile
          icon={isOverdue ? 'calendar-alert-outline' : 'calendar-clock-outline'}
          tone={isOverdue ? 'error' : 'warning'}
          size={TILE_SIZE}
        />
      }
      onPress={() => navigation.navigate('ClientDetail', {clientId: client.id})}
    />
  );
}
