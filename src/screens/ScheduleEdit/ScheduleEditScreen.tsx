import type {ReactNode} from 'react';
import {Screen} from '@components/screen/Screen';
import {QueryView} from '@components/states/QueryView';
import {useDatabaseQuery} from '@hooks/useDatabaseQuery';
import {scheduleStrings as strings} from '@locales/schedule';
import {listScheduleEntries} from '@modules/schedule';
import type {StackScreenProps} from '@navigation/types';
import {ScheduleEntryForm} from './ScheduleEntryForm';

export function ScheduleEditScreen({
  route: {params},
}: StackScreenProps<'ScheduleEdit'>): ReactNode {
  const query = useDatabaseQuery(listScheduleEntries);
  const title = params?.scheduleEntryId ? strings.editTitle : strings.add;
  if (query.status !== 'ready') {
    return (
      <Screen title={title}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <ScheduleEntryForm
      title={title}
      entries={query.data}
      editedEntry={query.data.find(({id}) => id === params?.scheduleEntryId)}
      weekdayIndex={params?.weekdayIndex}
    />
  );
}
