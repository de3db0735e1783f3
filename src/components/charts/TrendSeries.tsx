import {memo, type ReactNode} from 'react';
import {Path} from 'react-native-svg';
import {Area, Curve} from 'victory-native';
import type {ColorName} from '@styles/colors';
import {useAppTheme} from '@styles/theme';
import {DATE_INSET, type TrendLayout} from './trendLayout';
import type {TrendBand, TrendPoint} from './trendTypes';

const MARKER_RADIUS = 4;
const MIN_MARKER_SPACING = 10;
/** The data passed to victory's primitives is already in pixels. */
const PIXEL_SCALE = {x: (x: number) => x, y: (y: number) => y};

interface TrendSeriesProps {
  points: readonly TrendPoint[];
  band: TrendBand | undefined;
  layout: TrendLayout;
  color: ColorName;
}

interface Vertex {
  _x: number;
  _y: number;
  _y0: number;
}

/** Extends the band past its outer ranges, so that a single range has a width. */
function listBandVertices({ranges}: TrendBand, layout: TrendLayout): Vertex[] {
  const vertices = ranges.map(({date, minimum, maximum}) => ({
    _x: layout.getX(date),
    _y: Math.max(layout.getY(maximum), layout.top),
    _y0: Math.min(layout.getY(minimum), layout.bottom),
  }));
  const first = vertices[0];
  const last = vertices.at(-1);
  const extension =
    layout.startDate === layout.endDate
      ? (layout.width - layout.left) / 2
      : DATE_INSET;
  return first && last
    ? [
        {...first, _x: first._x - extension},
        ...vertices,
        {...last, _x: last._x + extension},
      ]
    : [];
}

function createMarkerPath({_x, _y}: Vertex): string {
  const arc = `a${MARKER_RADIUS},${MARKER_RADIUS} 0 1 0`;
  const diameter = 2 * MARKER_RADIUS;
  return `M${_x - MARKER_RADIUS},${_y}${arc} ${diameter},0${arc} -${diameter},0`;
}

/** Draws a fixed number of SVG elements, whatever the number of points. */
export const TrendSeries = memo(function TrendSeriesView({
  points,
  band,
  layout,
  color,
}: TrendSeriesProps): ReactNode {
  const {colors} = useAppTheme();
  const vertices = points.map(({date, value}) => ({
    _x: layout.getX(date),
    _y: layout.getY(value),
    _y0: layout.bottom,
  }));
  const isDense =
    points.length * MIN_MARKER_SPACING > layout.width - layout.left;
  const areaStyle = band?.ranges.length
    ? {fill: colors.success, fillOpacity: 0.13, stroke: 'none'}
    : {fill: colors[color], fillOpacity: 0.09, stroke: 'none'};
  const lineStyle = {
    stroke: colors[color],
    strokeWidth: isDense ? 1.5 : 2.5,
    strokeLinejoin: 'round',
  };
  return (
    <>
      <Area
        data={band?.ranges.length ? listBandVertices(band, layout) : vertices}
        scale={PIXEL_SCALE}
        interpolation="linear"
        style={areaStyle}
      />
      <Curve
        data={vertices}
        scale={PIXEL_SCALE}
        interpolation="linear"
        style={lineStyle}
      />
      <Path
        d={(isDense ? vertices.slice(-1) : vertices)
          .map(createMarkerPath)
          .join('')}
        fill={colors.surface}
        stroke={colors[color]}
        strokeWidth={2}
      />
    </>
  );
});
