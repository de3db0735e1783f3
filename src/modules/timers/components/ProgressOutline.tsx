import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useAppTheme} from '@styles/theme';
import {useRemainingFraction} from '../hooks/useRemainingFraction';
import type {Countdown} from '../types';

interface ProgressOutlineProps {
  countdown: Countdown;
  /** Half the side of a square parent gives a ring. */
  cornerRadius: number;
  strokeWidth: number;
}

/** A rounded rectangle that runs clockwise from the middle of its top edge. */
function traceOutline(
  width: number,
  height: number,
  cornerRadius: number,
  inset: number,
): {path: string; length: number} {
  const radius = cornerRadius - inset;
  const horizontal = width - 2 * cornerRadius;
  const vertical = height - 2 * cornerRadius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return {
    path: [
      `M${width / 2} ${inset} h${horizontal / 2}`,
      `${arc} ${radius} ${radius} v${vertical}`,
      `${arc} ${-radius} ${radius} h${-horizontal}`,
      `${arc} ${-radius} ${-radius} v${-vertical}`,
      `${arc} ${radius} ${-radius} z`,
    ].join(' '),
    length: 2 * (horizontal + vertical + Math.PI * radius),
  };
}

/** Outlines its parent with a line whose length is the remaining fraction. */
export function ProgressOutline({
  countdown,
  cornerRadius,
  strokeWidth,
}: ProgressOutlineProps): ReactNode {
  const {colors} = useAppTheme();
  const remainingFraction = useRemainingFraction(countdown);
  // Until layout, the smallest shape is assumed; for a ring that is already exact.
  const [size, setSize] = useState({
    width: 2 * cornerRadius,
    height: 2 * cornerRadius,
  });
  const {path, length} = traceOutline(
    size.width,
    size.height,
    cornerRadius,
    strokeWidth / 2,
  );
  const lineProps = {d: path, fill: 'none', strokeWidth};
  return (
    <View
      aria-hidden
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.outline]}>
      <Svg width={size.width} height={size.height}>
        <Path
          {...lineProps}
          stroke={
            countdown.status === 'finished'
              ? colors.success
              : colors.primaryContainer
          }
        />
        {remainingFraction > 0 && (
          <Path
            {...lineProps}
            stroke={
              countdown.status === 'paused' ? colors.outline : colors.primary
            }
            strokeLinecap="round"
            strokeDasharray={[length * remainingFraction, length]}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {pointerEvents: 'none'},
});
