import type {ReactNode} from 'react';
import {useWindowDimensions, View, type DimensionValue} from 'react-native';
import {AppText} from '@components/AppText';
import {libraryStrings} from '@locales/library';
import {formatAgeMonths} from '@modules/clients';
import {SERIES_TONES, TONES, type ColorPair} from '@styles/colors';
import {createThemedStyles, useAppTheme} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import type {FigureProps} from '../../types';

const strings = libraryStrings.acquisition;
const AXIS_START_MONTHS = 22;
const AXIS_LENGTH_MONTHS = 65;
const TICK_YEARS = [2, 3, 4, 5, 6, 7] as const;
const LABEL_WIDTH = 32;
const DOT_SIZE = 12;

function toLength(months: number): DimensionValue {
  return `${(months / AXIS_LENGTH_MONTHS) * 100}%`;
}

function toOffset(ageMonths: number): DimensionValue {
  return toLength(ageMonths - AXIS_START_MONTHS);
}

/** Consonants acquired in the same year of age share a color. */
function getYearColors(ageMonths: number): ColorPair {
  const yearIndex = Math.floor(ageMonths / 12) - TICK_YEARS[0];
  return TONES[SERIES_TONES[yearIndex] ?? 'success'];
}

export function AcquisitionChart({
  figure,
}: FigureProps<'acquisition'>): ReactNode {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const width = LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.chart}>
      <AppText variant="captionStrong" color="onSurfaceVariant" isCentered>
        {strings.axis}
      </AppText>
      <View>
        <View aria-hidden style={[styles.grid, {left: width, right: width}]}>
          {TICK_YEARS.map(years => (
            <View
              key={years}
              style={[styles.tick, {left: toOffset(years * 12)}]}>
              <AppText variant="captionStrong" color="onSurfaceVariant">
                {years}
              </AppText>
              <View style={styles.gridLine} />
            </View>
          ))}
        </View>
        <View style={{height: width * 0.6}} />
        {figure.consonants.map(({symbol, meanAgeMonths, sdMonths}) => {
          const ageMonths = Math.floor(meanAgeMonths);
          const {foreground} = getYearColors(ageMonths);
          const backgroundColor = colors[foreground];
          return (
            <View
              key={symbol}
              accessible
              role="img"
              aria-label={strings.describeRow(symbol, ageMonths)}
              style={styles.row}>
              <AppText variant="rowTitle" color={foreground} style={{width}}>
                {symbol}
              </AppText>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    {
                      left: toOffset(meanAgeMonths - sdMonths),
                      width: toLength(2 * sdMonths),
                      backgroundColor,
                    },
                  ]}
                />
                <View
                  style={[
                    styles.dot,
                    {left: toOffset(meanAgeMonths), backgroundColor},
                  ]}
                />
              </View>
              <AppText
                variant="caption"
                isTabular
                style={[styles.age, {width}]}>
                {formatAgeMonths(ageMonths)}
              </AppText>
            </View>
          );
        })}
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {strings.legend}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: {gap: spacing.xs},
  grid: {position: 'absolute', top: 0, bottom: 0},
  tick: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: spacing.xl,
    marginLeft: -spacing.md,
    alignItems: 'center',
  },
  gridLine: {flex: 1, width: 1, backgroundColor: colors.outlineVariant},
  row: {flexDirection: 'row', alignItems: 'center'},
  track: {flex: 1, height: DOT_SIZE},
  bar: {
    position: 'absolute',
    height: DOT_SIZE,
    borderRadius: radius.pill,
    opacity: 0.24,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: radius.pill,
  },
  age: {textAlign: 'right'},
}));
