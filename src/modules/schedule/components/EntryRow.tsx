import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {ListRow, type ListRowProps} from '@components/ListRow';
import {joinDetails} from '@helpers/text';
import {useIsNarrow} from '@hooks/useIsNarrow';
import {commonStrings} from '@locales/common';
import {formatStartTime} from '../helpers/entryTimes';
import type {ScheduleEntry} from '../types';

interface EntryRowProps extends Omit<ListRowProps, 'leading'> {
  entry: ScheduleEntry;
}

/** A narrow layout has no room for the time column, so the time goes below the title. */
export function EntryRow({
  entry,
  subtitle,
  ...rowProps
}: EntryRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const time = formatStartTime(entry);
  const duration = commonStrings.minutes(entry.durationMinutes);
  if (isNarrow) {
    return (
      <ListRow
        {...rowProps}
        subtitle={[joinDetails([time, duration]), subtitle]
          .filter(Boolean)
          .join('\n')}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={subtitle}
      numberOfLines={2}
      leading={
        <View style={styles.timeColumn}>
          <AppText variant="label">{time}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {duration}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  timeColumn: {minWidth: 68, gap: 2},
});
