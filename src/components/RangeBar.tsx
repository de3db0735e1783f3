import type {ReactNode} from 'react';
import {View} from 'react-native';
import {clampNumber} from '@helpers/numbers';
import {createThemedStyles} from '@styles/theme';
import {radius} from '@styles/tokens';

const MARKER_SIZE = 20;
const TRACK_HEIGHT = 10;
/** The range fills the middle of the track, between this margin on each side. */
const RANGE_MARGIN_PCT = 30;

interface RangeBarProps {
  minimum: number;
  maximum: number;
  /** Null draws no marker. A value beyond the track is drawn at its end. */
  value: number | null;
}

/** A decorative marker on a typical range; the caller shows the same values as text. */
export function RangeBar({minimum, maximum, value}: RangeBarProps): ReactNode {
  const styles = useStyles();
  const rangeFraction = ((value ?? minimum) - minimum) / (maximum - minimum);
  const markerPct = clampNumber(
    RANGE_MARGIN_PCT + rangeFraction * (100 - 2 * RANGE_MARGIN_PCT),
    3,
    97,
  );
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.track}>
        <View style={styles.range} />
      </View>
      {value !== null && (
        <View style={[styles.marker, {left: `${markerPct}%`}]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {height: MARKER_SIZE, justifyContent: 'center'},
  track: {borderRadius: radius.pill, backgroundColor: colors.outlineVariant},
  range: {
    height: TRACK_HEIGHT,
    marginHorizontal: `${RANGE_MARGIN_PCT}%`,
    borderRadius: radius.pill,
    backgroundColor: colors.success,
    opacity: 0.45,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: radius.pill,
    borderColor: colors.surface,
    backgroundColor: colors.onSurface,
  },
}));
