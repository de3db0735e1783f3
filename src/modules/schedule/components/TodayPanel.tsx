import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {Panel} from '@components/Panel';
import {QueryView} from '@components/states/QueryView';
import {useToday} from '@hooks/useToday';
import {scheduleStrings as strings} from '@locales/schedule';
import {useAgenda} from '../hooks/useAgenda';
import {AgendaList} from './AgendaList';

export function TodayPanel(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const query = useAgenda(today);
  return (
    <QueryView query={query}>
      {({items, hasSchedule}) => (
        <Panel
          title={strings.today}
          subtitle={items.length > 0 ? strings.todayHint : undefined}
          isList={items.length > 0}
          trailing={
            <Button
              label={strings.title}
              variant="text"
              isCompact
              onPress={() => navigation.navigate('Schedule')}
            />
          }>
          {items.length > 0 ? (
            <AgendaList key={today} items={items} date={today} />
          ) : (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {hasSchedule ? strings.nothingToday : strings.noSchedule}
            </AppText>
          )}
        </Panel>
      )}
    </QueryView>
  );
}
