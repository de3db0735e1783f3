import {format} from 'date-fns/format';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Touchable} from '@components/Touchable';
import {toLocalNoon} from '@helpers/calendarDate';
import {dashboardStrings as strings} from '@locales/dashboard';
import {useAppTheme} from '@styles/theme';
import {spacing} from '@styles/tokens';
import {useChartMarks} from '../hooks/useChartMarks';
import type {MonthTotal} from '../types';

const PLOT_HEIGHT = 96;
const VALUE_LABEL_HEIGHT = 24;
/** Twelve labels must fit on one line. */
const MAX_FONT_SCALE = 1.3;

interface MonthBarsProps {
  totals: MonthTotal[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** At least one of `totals` must be above zero. */
export function MonthBars({
  totals,
  selectedIndex,
  onSelect,
}: MonthBarsProps): ReactNode {
  const {colors} = useAppTheme();
  const marks = useChartMarks();
  const [width, setWidth] = useState(0);
  const maxCount = Math.max(...totals.map(total => total.sessionCount));
  const getBarHeight = ({sessionCount}: MonthTotal): number =>
    (sessionCount / maxCount) * PLOT_HEIGHT;
  return (
    <View
      role="radiogroup"
      aria-label={strings.sessionsPerMonth}
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
      style={styles.chart}>
      <View aria-hidden style={styles.drawing}>
        {width > 0 &&
          marks?.renderBars({
            barHeights: totals.map(getBarHeight),
            barColors: totals.map((_, index) =>
              index === selectedIndex
                ? colors.primary
                : colors.primaryContainer,
            ),
            width,
            height: PLOT_HEIGHT,
          })}
      </View>
      {totals.map((total, index) => {
        const isSelected = index === selectedIndex;
        const month = toLocalNoon(total.month);
        return (
          <Touchable
            key={total.month}
            role="radio"
            aria-checked={isSelected}
            aria-label={strings.monthSummary(
              format(month, 'MMMM yyyy'),
              total.sessionCount,
            )}
            onPress={() => onSelect(index)}
            style={styles.column}>
            <View style={styles.plot}>
              {isSelected && (
                <AppText
                  variant="captionStrong"
                  color="primary"
                  isCentered
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  style={[styles.value, {bottom: getBarHeight(total)}]}>
                  {total.sessionCount}
                </AppText>
              )}
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {format(month, 'MMMMM')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', marginTop: -spacing.sm},
  drawing: {position: 'absolute', top: VALUE_LABEL_HEIGHT},
  column: {flex: 1, gap: spacing.xs},
  plot: {height: VALUE_LABEL_HEIGHT + PLOT_HEIGHT},
  value: {
    position: 'absolute',
    left: -spacing.md,
    right: -spacing.md,
    marginBottom: spacing.xs,
  },
});
