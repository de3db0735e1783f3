import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '@components/AppText';
import {ListRow, type ListRowProps} from '@components/ListRow';
import {joinDetails} from '@helpers/text';
import {commonStrings} from '@locales/common';
import {formatStartTime} from '../helpers/entryTimes';
import type {ScheduleEntry} from '../types';

/** In points at the default text size. A narrower window has no room for a time column. */
const MIN_COLUMN_LAYOUT_WIDTH = 340;

interface EntryRowProps extends Omit<ListRowProps, 'leading'> {
  entry: ScheduleEntry;
}

export function EntryRow({
  entry,
  subtitle,
  ...rowProps
}: EntryRowProps): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  const time = formatStartTime(entry);
  const duration = commonStrings.minutes(entry.durationMinutes);
  if (width / fontScale < MIN_COLUMN_LAYOUT_WIDTH) {
    return (
      <ListRow
        {...rowProps}
        subtitle={joinDetails([time, duration, subtitle])}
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
