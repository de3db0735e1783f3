import {useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import Svg, {Circle} from 'react-native-svg';
import {formatFullDate} from '@helpers/dateFormats';
import {chartStrings} from '@locales/charts';
import type {ColorName} from '@styles/colors';
import {useAppTheme} from '@styles/theme';
import {sizes, spacing} from '@styles/tokens';
import {Button} from '../Button';
import {Row} from '../Row';
import {TrendDataList} from './TrendDataList';
import {TrendGuides} from './TrendGuides';
import {TrendLabels} from './TrendLabels';
import {createTrendLayout, findNearestPoint} from './trendLayout';
import {TrendLegend} from './TrendLegend';
import {listValueTicks} from './trendTicks';
import {TrendTooltip} from './TrendTooltip';
import type {
  TrendBand,
  TrendPoint,
  TrendReferenceLine,
  ValueDomain,
} from './trendTypes';
import {useTrendSeries} from './useTrendSeries';

export type {TrendBand, TrendPoint, TrendReferenceLine};

/** The padding of a screen and of a panel, on both sides. */
const HORIZONTAL_PADDING = 4 * spacing.lg;

interface TrendChartProps {
  /** Names the chart for screen readers, and titles its data list. */
  label: string;
  /** Oldest first. Nothing is drawn without points. */
  points: readonly TrendPoint[];
  /** Must contain every value, with `minimum` less than `maximum`. */
  yDomain: ValueDomain;
  referenceLines?: readonly TrendReferenceLine[];
  band?: TrendBand;
  /** Names the ordered levels of the strip below the plot, such as cue levels. */
  levelLabels?: readonly string[];
  color?: ColorName;
}

/** A line over a date axis, for use in a `Panel`. A tap selects the nearest point. */
export function TrendChart({
  label,
  points,
  yDomain,
  referenceLines = [],
  band,
  levelLabels = [],
  color = 'primary',
}: TrendChartProps): ReactNode {
  const {colors} = useAppTheme();
  const TrendSeries = useTrendSeries();
  const windowWidth = useWindowDimensions().width;
  // The estimate is exact in a panel, which saves a second render.
  const [width, setWidth] = useState(
    Math.min(windowWidth, sizes.maxContentWidth) - HORIZONTAL_PADDING,
  );
  const [tappedPoint, setTappedPoint] = useState<TrendPoint>();
  const [isListOpen, setIsListOpen] = useState(false);
  const [minimum, maximum] = yDomain;
  const layout = useMemo(
    () => createTrendLayout(points, [minimum, maximum], width),
    [points, minimum, maximum, width],
  );
  const valueTicks = listValueTicks(yDomain);
  const selectedPoint = points.find(
    ({date, valueText}) =>
      date === tappedPoint?.date && valueText === tappedPoint.valueText,
  );

  function togglePoint(position: {x: number; y: number}): void {
    const point = findNearestPoint(points, layout, position);
    setTappedPoint(point === selectedPoint ? undefined : point);
  }
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: spacing.md,
    onActivate: togglePoint,
  });

  const latestPoint = points.at(-1);
  if (!latestPoint) {
    return null;
  }
  return (
    <View>
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={chartStrings.describeChart(
            label,
            points.length,
            latestPoint.valueText,
            formatFullDate(latestPoint.date),
          )}
          onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
          style={{height: layout.height}}>
          <Svg width={width} height={layout.height} style={styles.drawing}>
            <TrendGuides {...{points, valueTicks, referenceLines, layout}} />
            {TrendSeries && <TrendSeries {...{points, band, layout, color}} />}
            {selectedPoint && (
              <Circle
                cx={layout.getX(selectedPoint.date)}
                cy={layout.getY(selectedPoint.value)}
                r={8}
                fill={colors[color]}
                stroke={colors.surface}
                strokeWidth={2}
              />
            )}
          </Svg>
          <TrendLabels {...{valueTicks, referenceLines, band, layout}} />
          {selectedPoint && (
            <TrendTooltip point={selectedPoint} layout={layout} />
          )}
        </View>
      </GestureDetector>
      <Row style={styles.footer}>
        <TrendLegend points={points} levelLabels={levelLabels} />
        <Button
          label={chartStrings.viewData}
          accessibilityLabel={chartStrings.viewDataOf(label)}
          variant="text"
          isCompact
          onPress={() => setIsListOpen(true)}
        />
      </Row>
      {isListOpen && (
        <TrendDataList
          title={label}
          points={points}
          onDismiss={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {position: 'absolute'},
  footer: {marginBottom: -spacing.md},
});
