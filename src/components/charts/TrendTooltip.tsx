import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatShortDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {useToday} from '@hooks/useToday';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import {AppText} from '../AppText';
import {MAX_AXIS_FONT_SCALE, type TrendLayout} from './trendLayout';
import type {TrendPoint} from './trendTypes';

const POINT_CLEARANCE = 14;

interface TrendTooltipProps {
  point: TrendPoint;
  layout: TrendLayout;
}

export function TrendTooltip({point, layout}: TrendTooltipProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const x = layout.getX(point.date);
  const y = layout.getY(point.value);
  const verticalPosition =
    y < (layout.top + layout.bottom) / 2
      ? {top: y + POINT_CLEARANCE}
      : {bottom: layout.height - y + POINT_CLEARANCE};
  // The spacers put the box over the point and inside the chart without measuring it.
  return (
    <View style={[styles.row, verticalPosition]}>
      <View style={{flexGrow: x}} />
      <View style={styles.tooltip}>
        <AppText
          variant="label"
          color="inverseOnSurface"
          maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
          {point.valueText}
        </AppText>
        <AppText
          variant="caption"
          color="inverseOnSurface"
          maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
          {joinDetails([formatShortDate(point.date, today), point.detailText])}
        </AppText>
      </View>
      <View style={{flexGrow: layout.width - x}} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {position: 'absolute', left: 0, right: 0, flexDirection: 'row'},
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.field,
    backgroundColor: colors.inverseSurface,
  },
}));
