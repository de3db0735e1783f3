import type {ReactNode} from 'react';
import type {TextStyle} from 'react-native';
import {clampNumber} from '@helpers/numbers';
import {TONES} from '@styles/colors';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import {AppText} from '../AppText';
import {MAX_AXIS_FONT_SCALE, type TrendLayout} from './trendLayout';
import {listDateTicks} from './trendTicks';
import type {TrendBand, TrendReferenceLine} from './trendTypes';

const LABEL_HEIGHT = 16;
const DATE_LABEL_WIDTH = 64;
const AXIS_TEXT_PROPS = {
  variant: 'caption',
  color: 'onSurfaceVariant',
  maxFontSizeMultiplier: MAX_AXIS_FONT_SCALE,
} as const;

interface TrendLabelsProps {
  valueTicks: number[];
  referenceLines: readonly TrendReferenceLine[];
  band: TrendBand | undefined;
  layout: TrendLayout;
}

/** Native text over the drawing, so that it uses the app's font and text size. */
export function TrendLabels({
  valueTicks,
  referenceLines,
  band,
  layout,
}: TrendLabelsProps): ReactNode {
  const styles = useStyles();
  const {getX, getY, left, width} = layout;
  const dateTicks = listDateTicks(
    layout.startDate,
    layout.endDate,
    Math.max(2, Math.floor((width - left) / DATE_LABEL_WIDTH)),
  );
  const bandRange = band?.ranges[0];

  /** Alternates sides, so that the labels of close lines stay apart and clear of a rising series. */
  function getReferenceLabelPosition(value: number, index: number): TextStyle {
    const y = getY(value);
    const abovePosition = {bottom: layout.height - y + 1};
    if (index % 2 === 0) {
      return {left: left + spacing.xs, ...abovePosition};
    }
    const hasSpaceBelow = y + LABEL_HEIGHT < layout.bottom;
    return {
      right: spacing.md,
      ...(hasSpaceBelow ? {top: y + 1} : abovePosition),
    };
  }

  return (
    <>
      {valueTicks.map(value => (
        <AppText
          key={value}
          {...AXIS_TEXT_PROPS}
          style={[
            styles.valueTick,
            {
              top: getY(value) - LABEL_HEIGHT / 2,
              right: width - left + spacing.sm,
            },
          ]}>
          {value}
        </AppText>
      ))}
      {dateTicks.map(({date, label}) => (
        <AppText
          key={date}
          {...AXIS_TEXT_PROPS}
          isCentered
          style={[
            styles.dateTick,
            {
              top: layout.dateAxisTop + spacing.sm,
              left: clampNumber(
                getX(date) - DATE_LABEL_WIDTH / 2,
                0,
                width - DATE_LABEL_WIDTH + spacing.md,
              ),
            },
          ]}>
          {label}
        </AppText>
      ))}
      {referenceLines.map(({value, label, tone}, index) => (
        <AppText
          key={label}
          {...AXIS_TEXT_PROPS}
          variant="captionStrong"
          color={TONES[tone].foreground}
          style={[
            styles.label,
            styles.referenceLabel,
            getReferenceLabelPosition(value, index),
          ]}>
          {label}
        </AppText>
      ))}
      {band && bandRange && (
        <AppText
          {...AXIS_TEXT_PROPS}
          variant="captionStrong"
          color="success"
          style={[
            styles.label,
            {
              left: left + spacing.sm,
              top: Math.max(getY(bandRange.maximum), layout.top) + spacing.xxs,
            },
          ]}>
          {band.label}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The series can pass behind the label.
  referenceLabel: {
    paddingHorizontal: spacing.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.surface,
    opacity: 0.92,
  },
  label: {position: 'absolute'},
  valueTick: {position: 'absolute', left: -spacing.xl, textAlign: 'right'},
  dateTick: {position: 'absolute', width: DATE_LABEL_WIDTH},
}));
