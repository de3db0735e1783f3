import {startOfDay} from 'date-fns/startOfDay';
import type {TrendPoint, ValueDomain} from './trendTypes';

const PLOT_TOP = 18;
const PLOT_HEIGHT = 132;
const VALUE_AXIS_WIDTH = 34;
const DATE_AXIS_HEIGHT = 26;
const LEVEL_STRIP_HEIGHT = 18;
/** A tap selects mainly by date; height separates the points of one day. */
const VERTICAL_DISTANCE_WEIGHT = 0.2;

/** Keeps the first and last markers inside the plot. */
export const DATE_INSET = 10;
export const MAX_AXIS_FONT_SCALE = 1.3;

export interface TrendLayout {
  width: number;
  height: number;
  left: number;
  top: number;
  bottom: number;
  dateAxisTop: number;
  startDate: number;
  endDate: number;
  getX(date: number): number;
  getY(value: number): number;
}

/** The date axis has one position per day. A single day is centred. */
export function createTrendLayout(
  points: readonly TrendPoint[],
  [minimum, maximum]: ValueDomain,
  width: number,
): TrendLayout {
  const startDate = startOfDay(points[0]?.date ?? 0).getTime();
  const endDate = startOfDay(points.at(-1)?.date ?? 0).getTime();
  const bottom = PLOT_TOP + PLOT_HEIGHT;
  const hasLevels = points.some(point => point.levelIndex !== undefined);
  const dateAxisTop = bottom + (hasLevels ? LEVEL_STRIP_HEIGHT : 0);
  const dateAxisWidth = width - VALUE_AXIS_WIDTH - 2 * DATE_INSET;
  return {
    width,
    height: dateAxisTop + DATE_AXIS_HEIGHT,
    left: VALUE_AXIS_WIDTH,
    top: PLOT_TOP,
    bottom,
    dateAxisTop,
    startDate,
    endDate,
    getX(date) {
      const fraction =
        startDate === endDate
          ? 0.5
          : (startOfDay(date).getTime() - startDate) / (endDate - startDate);
      return VALUE_AXIS_WIDTH + DATE_INSET + fraction * dateAxisWidth;
    },
    getY: value =>
      bottom - ((value - minimum) / (maximum - minimum)) * PLOT_HEIGHT,
  };
}

export function findNearestPoint(
  points: readonly TrendPoint[],
  {getX, getY}: TrendLayout,
  position: {x: number; y: number},
): TrendPoint | undefined {
  const distances = points.map(point =>
    Math.hypot(
      getX(point.date) - position.x,
      (getY(point.value) - position.y) * VERTICAL_DISTANCE_WEIGHT,
    ),
  );
  return points[distances.lastIndexOf(Math.min(...distances))];
}

/** A higher level is drawn both taller and darker. */
export function getLevelAppearance(levelIndex: number): {
  height: number;
  opacity: number;
} {
  return {height: 3 + levelIndex * 3, opacity: 0.35 + levelIndex * 0.2};
}
