import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useAppTheme} from '@styles/theme';

/** The speech bubble with tally marks. */
export function BrandIllustration({width = 150}: {width?: number}): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 128) / 150} viewBox="0 0 150 128">
        <Circle cx={75} cy={64} r={62} fill={colors.primaryContainer} />
        <Rect
          x={11}
          y={24}
          width={112}
          height={64}
          rx={18}
          fill={colors.primary}
        />
        <Path d="M37 86v20l25-20z" fill={colors.primary} />
        <Path
          d="M45 41v30M59 41v30M73 41v30M87 41v30M35 65l66-18"
          stroke={colors.onPrimary}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle
          cx={125}
          cy={88}
          r={19}
          fill={colors.successContainer}
          stroke={colors.surface}
          strokeWidth={4}
        />
        <Path
          d="M117 88l6 6 11-12"
          fill="none"
          stroke={colors.success}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
