import type {ReactNode} from 'react';
import {View} from 'react-native';
import {clampNumber} from '@helpers/numbers';
import {createThemedStyles} from '@styles/theme';
import {radius} from '@styles/tokens';

const MAX_Z_SCORE = 3;
const MARKER_SIZE = 20;

function getOffset(zScore: number): `${number}%` {
  return `${clampNumber(50 + (50 * zScore) / MAX_Z_SCORE, 3, 97)}%`;
}

/** A decorative scale of ± 3 SD with ± 1 SD shaded. A null `zScore` draws no marker. */
export function NormScale({zScore}: {zScore: number | null}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.track}>
        <View style={styles.range} />
      </View>
      {zScore !== null && (
        <View style={[styles.marker, {left: getOffset(zScore)}]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {height: MARKER_SIZE, justifyContent: 'center'},
  track: {borderRadius: radius.pill, backgroundColor: colors.outlineVariant},
  range: {
    height: 10,
    marginHorizontal: getOffset(-1),
    borderRadius: radius.pill,
    backgroundColor: colors.success,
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
