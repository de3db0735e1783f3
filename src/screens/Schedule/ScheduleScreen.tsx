import {useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {Screen} from '@components/screen/Screen';
import {QueryView} from '@components/states/QueryView';
import {useDatabaseQuery} from '@hooks/useDatabaseQuery';
import {scheduleStrings as strings} from '@locales/schedule';
import {
  listScheduleEntries,
  PendingMakeUpsPanel,
  WeekdayPanel,
  WeekdayStrip,
} from '@modules/schedule';
import type {StackScreenProps} from '@navigation/types';

export function ScheduleScreen({
  navigation,
}: StackScreenProps<'Schedule'>): ReactNode {
  const query = useDatabaseQuery(listScheduleEntries);
  const [weekdayIndex, setWeekdayIndex] = useState(() => new Date().getDay());
  return (
    <Screen
      title={strings.title}
      subtitle={strings.subtitle}
      footer={
        <Button
          label={strings.add}
          icon="plus"
          onPress={() => navigation.navigate('ScheduleEdit', {weekdayIndex})}
        />
      }>
      <QueryView query={query}>
        {entries => (
          <>
            <WeekdayStrip
              entries={entries}
              selectedIndex={weekdayIndex}
              onSelect={setWeekdayIndex}
            />
            <WeekdayPanel entries={entries} weekdayIndex={weekdayIndex} />
            <PendingMakeUpsPanel />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
