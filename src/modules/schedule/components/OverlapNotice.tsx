import type {ReactNode} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {Banner} from '@components/Banner';
import {parseTypedNumber} from '@helpers/numbers';
import {useAppSelector} from '@hooks/useStore';
import {scheduleStrings as strings} from '@locales/schedule';
import {selectClientsById} from '@modules/clients';
import {listActiveClients} from '../helpers/entryClients';
import {formatEntryTitle, getWeekdayName} from '../helpers/entryLabels';
import {areSlotsOverlapping, formatStartTime} from '../helpers/entryTimes';
import type {
  ScheduleFormOutput,
  ScheduleFormValues,
} from '../helpers/scheduleForm';
import type {ScheduleEntry} from '../types';

interface OverlapNoticeProps {
  control: Control<ScheduleFormValues, unknown, ScheduleFormOutput>;
  otherEntries: ScheduleEntry[];
}

/** Names the first entry that the form's times overlap. */
export function OverlapNotice({
  control,
  otherEntries,
}: OverlapNoticeProps): ReactNode {
  const clientsById = useAppSelector(selectClientsById);
  const [weekdayIndexes, startTime, minutesText] = useWatch({
    control,
    name: ['weekdayIndexes', 'startTime', 'durationMinutes'],
  });
  const slot = {startTime, durationMinutes: parseTypedNumber(minutesText) ?? 0};
  const entry = otherEntries.find(
    other =>
      weekdayIndexes.includes(other.weekdayIndex) &&
      areSlotsOverlapping(slot, other) &&
      listActiveClients(other.clientIds, clientsById).length > 0,
  );
  return (
    entry && (
      <Banner
        tone="warning"
        icon="calendar-alert-outline"
        title={strings.overlapTitle}
        message={strings.overlapMessage(
          getWeekdayName(entry.weekdayIndex),
          formatStartTime(entry),
          formatEntryTitle(listActiveClients(entry.clientIds, clientsById)),
        )}
      />
    )
  );
}
