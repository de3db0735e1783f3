import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {Row} from '@components/Row';
import {clampNumber} from '@helpers/numbers';
import {ddkStrings} from '@locales/ddk';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';

const MAX_Z_SCORE = 3;
const MARKER_SIZE = 20;

function getOffsetPct(zScore: number): `${number}%` {
  return `${50 + (50 * clampNumber(zScore, -MAX_Z_SCORE, MAX_Z_SCORE)) / MAX_Z_SCORE}%`;
}

/** A decorative scale of ± 3 SD with the typical range shaded; the caller shows the same as text. */
export function SpeedScale({zScore}: {zScore: number}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <View style={styles.track}>
        <View style={styles.typicalRange} />
        <View style={[styles.marker, {left: getOffsetPct(zScore)}]} />
      </View>
      <Row isSpaceBetween>
        <AppText variant="caption" color="onSurfaceVariant">
          {ddkStrings.comparison.slower}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {ddkStrings.comparison.faster}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 10,
    justifyContent: 'center',
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineVariant,
  },
  typicalRange: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: getOffsetPct(-1),
    right: getOffsetPct(-1),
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
