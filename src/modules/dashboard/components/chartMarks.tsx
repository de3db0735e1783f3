import type {ReactNode} from 'react';
import Svg from 'react-native-svg';
import {VictoryBar, VictoryPie} from 'victory-native';

const BAR_WIDTH_RATIO = 0.72;
const MAX_BAR_WIDTH = 32;
/** A month without sessions keeps a visible stub. */
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 6;
const RING_WIDTH = 20;

interface BarMarksProps {
  /** In pixels, at most `height`. */
  barHeights: number[];
  barColors: string[];
  width: number;
  height: number;
}

interface DonutMarksProps {
  values: number[];
  sliceColors: string[];
  size: number;
}

/** Centres each bar in an equal share of `width`. */
export function renderBars({
  barHeights,
  barColors,
  width,
  height,
}: BarMarksProps): ReactNode {
  const data = barHeights.map((barHeight, index) => ({
    x: index + 0.5,
    y: Math.max(barHeight, MIN_BAR_HEIGHT),
    color: barColors[index],
  }));
  return (
    <Svg width={width} height={height}>
      <VictoryBar
        standalone={false}
        data={data}
        width={width}
        height={height}
        padding={0}
        domain={{x: [0, data.length], y: [0, height]}}
        barWidth={Math.min(
          (width / data.length) * BAR_WIDTH_RATIO,
          MAX_BAR_WIDTH,
        )}
        cornerRadius={{
          top: ({datum}) => Math.min(BAR_RADIUS, datum.y / 2),
          bottom: ({datum}) => Math.min(BAR_RADIUS, datum.y / 2),
        }}
        style={{data: {fill: ({datum}) => datum.color}}}
      />
    </Svg>
  );
}

export function renderDonut({
  values,
  sliceColors,
  size,
}: DonutMarksProps): ReactNode {
  return (
    <Svg width={size} height={size}>
      <VictoryPie
        standalone={false}
        data={values.map((value, index) => ({x: index, y: value}))}
        colorScale={sliceColors}
        width={size}
        height={size}
        padding={0}
        innerRadius={size / 2 - RING_WIDTH}
        padAngle={values.length > 1 ? 2 : 0}
        labels={[]}
        style={{data: {strokeWidth: 0}}}
      />
    </Svg>
  );
}
