import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useAppTheme} from '@styles/theme';
import {useRemainingFraction} from '../hooks/useRemainingFraction';
import type {Countdown} from '../types';

const FACE_RADIUS = 100;
const SECTOR_RADIUS = 83;
const TICK_COUNT = 60;
const TICKS_PER_MAJOR_TICK = 5;

/** `turnFraction` runs clockwise from the top. */
function formatPoint(radius: number, turnFraction: number): string {
  const angle = 2 * Math.PI * turnFraction;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

function traceTicks(isMajor: boolean): string {
  return Array.from({length: TICK_COUNT}, (_, index) => index)
    .filter(index => (index % TICKS_PER_MAJOR_TICK === 0) === isMajor)
    .map(
      index =>
        `M${formatPoint(96, index / TICK_COUNT)}L${formatPoint(isMajor ? 89 : 92.5, index / TICK_COUNT)}`,
    )
    .join('');
}

/** Two arcs, because one arc cannot draw a full circle. */
function traceSector(turnFraction: number): string {
  const arcs = [turnFraction / 2, turnFraction].map(
    end =>
      `A${SECTOR_RADIUS} ${SECTOR_RADIUS} 0 0 1 ${formatPoint(SECTOR_RADIUS, end)}`,
  );
  return `M0 0V${-SECTOR_RADIUS}${arcs.join('')}Z`;
}

const MAJOR_TICKS = traceTicks(true);
const MINOR_TICKS = traceTicks(false);
const CHECK_MARK = 'M-34 2L-10 26L36 -24';

interface CountdownDiskProps {
  countdown: Countdown;
  diameter: number;
}

/** A full disk at the start, which shrinks to nothing whatever the duration. */
export function CountdownDisk({
  countdown,
  diameter,
}: CountdownDiskProps): ReactNode {
  const {colors} = useAppTheme();
  const remainingFraction = useRemainingFraction(countdown);
  return (
    <View aria-hidden>
      <Svg
        width={diameter}
        height={diameter}
        viewBox={[-1, -1, 2, 2].map(factor => factor * FACE_RADIUS).join(' ')}>
        <Circle r={FACE_RADIUS} fill={colors.surface} />
        <Path
          d={MINOR_TICKS}
          stroke={colors.outline}
          strokeOpacity={0.6}
          strokeLinecap="round"
        />
        <Path
          d={MAJOR_TICKS}
          stroke={colors.onSurfaceVariant}
          strokeLinecap="round"
        />
        {countdown.status === 'finished' ? (
          <>
            <Circle r={SECTOR_RADIUS} fill={colors.successContainer} />
            <Path
              d={CHECK_MARK}
              fill="none"
              stroke={colors.success}
              strokeWidth={13}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </>
        ) : (
          <>
            <Path
              d={traceSector(remainingFraction)}
              fill={
                countdown.status === 'paused' ? colors.outline : colors.primary
              }
            />
            <Circle r={9} fill={colors.onSurface} />
          </>
        )}
      </Svg>
    </View>
  );
}
