import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatFullDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {chartStrings} from '@locales/charts';
import {ListRow} from '../ListRow';
import {BottomSheet} from '../overlays/BottomSheet';
import {Separator} from '../Separator';
import type {TrendPoint} from './trendTypes';

interface TrendDataListProps {
  title: string;
  points: readonly TrendPoint[];
  onDismiss: () => void;
}

/** The chart's points as a list, newest first. Screen readers use it in place of taps. */
export function TrendDataList({
  title,
  points,
  onDismiss,
}: TrendDataListProps): ReactNode {
  return (
    <BottomSheet
      title={title}
      subtitle={chartStrings.resultCount(points.length)}
      isFixed
      onDismiss={onDismiss}>
      <FlashList
        data={[...points].reverse()}
        tabIndex={0}
        ItemSeparatorComponent={Separator}
        renderItem={({item: {date, valueText, detailText}}) => (
          <View accessible>
            <ListRow
              title={valueText}
              subtitle={joinDetails([formatFullDate(date), detailText])}
            />
          </View>
        )}
      />
    </BottomSheet>
  );
}
