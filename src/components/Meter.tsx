import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {clampNumber} from '@helpers/numbers';
import type {ColorName} from '@styles/colors';
import {createThemedStyles, useAppTheme} from '@styles/theme';
import {radius} from '@styles/tokens';

interface MeterProps {
  valuePct: number;
  markerPct?: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A decorative bar; the caller shows the same value as text. */
export function Meter({
  valuePct,
  markerPct,
  color = 'primary',
  style,
}: MeterProps): ReactNode {
  const styles = useStyles();
  const {colors} = useAppTheme();
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View
        style={[
          styles.bar,
          {
            width: `${clampNumber(valuePct, 0, 100)}%`,
            backgroundColor: colors[color],
          },
        ]}
      />
      {markerPct !== undefined && (
        <View style={[styles.marker, {left: `${markerPct}%`}]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineVariant,
  },
  bar: {height: 8, borderRadius: radius.pill},
  marker: {
    position: 'absolute',
    top: -4,
    width: 2,
    height: 16,
    marginLeft: -1,
    borderRadius: radius.pill,
    backgroundColor: colors.onSurface,
  },
}));
