import {useRef, useState, type ReactNode} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import {Meter} from '@components/Meter';
import {formatClock} from '@helpers/dateFormats';
import {clampNumber} from '@helpers/numbers';
import {createThemedStyles} from '@styles/theme';
import {radius, sizes, spacing} from '@styles/tokens';

export const SEEK_STEP_MS = 5000;
const THUMB_SIZE = 16;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface SeekBarProps {
  label: string;
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

/** Seeks on a tap, at the end of a drag, and by a screen reader's adjust gesture. */
export function SeekBar({
  label,
  positionMs,
  durationMs,
  onSeek,
}: SeekBarProps): ReactNode {
  const styles = useStyles();
  const bounds = useRef({pageX: 0, width: 1});
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const valuePct = 100 * (dragFraction ?? positionMs / Math.max(1, durationMs));

  function getFraction({nativeEvent}: GestureResponderEvent): number {
    const {pageX, width} = bounds.current;
    return clampNumber((nativeEvent.pageX - pageX) / width, 0, 1);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationMs / 1000)}
      aria-valuenow={Math.floor(positionMs / 1000)}
      aria-valuetext={formatClock(positionMs)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        onSeek(
          positionMs + (actionName === 'increment' ? 1 : -1) * SEEK_STEP_MS,
        )
      }
      onLayout={event => {
        bounds.current.width = event.nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={event => {
        const {pageX, locationX} = event.nativeEvent;
        bounds.current.pageX = pageX - locationX;
        setDragFraction(getFraction(event));
      }}
      onResponderMove={event => setDragFraction(getFraction(event))}
      onResponderRelease={event => {
        onSeek(getFraction(event) * durationMs);
        setDragFraction(null);
      }}
      onResponderTerminate={() => setDragFraction(null)}
      style={styles.touchTarget}>
      <View style={styles.track}>
        <Meter valuePct={valuePct} />
        <View style={[styles.thumb, {left: `${valuePct}%`}]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: {
    flex: 1,
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: spacing.sm,
  },
  // Keeps locationX relative to the touch target.
  track: {justifyContent: 'center', pointerEvents: 'none'},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
