import {addDays} from 'date-fns';
import fc from 'fast-check';
import {
  createTrendLayout,
  findNearestPoint,
} from '@components/charts/trendLayout';
import {listDateTicks, listValueTicks} from '@components/charts/trendTicks';

const START = new Date(2026, 0, 5);
const WIDTH = 326;

function buildPoint(dayOffset: number, value = 50) {
  return {
    date: addDays(START, dayOffset).getTime(),
    value,
    valueText: `${value}%`,
  };
}

it.each([
  [
    [0, 100],
    [0, 50, 100],
  ],
  [
    [0, 12],
    [0, 5, 10],
  ],
  [
    [2.5, 5.2],
    [3, 4, 5],
  ],
  [
    [1, 2.5],
    [1, 1.5, 2, 2.5],
  ],
] as const)('gives the domain %j the ticks %j', (domain, expectedTicks) => {
  expect(listValueTicks(domain)).toEqual(expectedTicks);
});

it('spaces points by date, not by index', () => {
  const points = [0, 1, 10].map(dayOffset => buildPoint(dayOffset));
  const {getX} = createTrendLayout(points, [0, 100], WIDTH);

  const [first = 0, second = 0, last = 0] = points.map(point =>
    getX(point.date),
  );

  expect((second - first) / (last - first)).toBeCloseTo(0.1);
});

it('centres a single point', () => {
  const point = buildPoint(0);
  const {getX, left} = createTrendLayout([point], [0, 100], WIDTH);

  expect(getX(point.date)).toBe((left + WIDTH) / 2);
});

it('selects each of 300 points when it is tapped', () => {
  const points = Array.from({length: 300}, (_, index) =>
    buildPoint(index * 3, (index * 37) % 101),
  );
  const layout = createTrendLayout(points, [0, 100], WIDTH);

  const selectedPoints = points.map(({date, value}) =>
    findNearestPoint(points, layout, {
      x: layout.getX(date),
      y: layout.getY(value),
    }),
  );

  expect(selectedPoints).toEqual(points);
});

it('separates two points of one day by height', () => {
  const points = [buildPoint(0, 20), buildPoint(0, 90)];
  const layout = createTrendLayout(points, [0, 100], WIDTH);

  expect(findNearestPoint(points, layout, {x: 0, y: layout.bottom})).toBe(
    points[0],
  );
});

it('gives any span 1 to maxTickCount distinct date labels within it', () => {
  fc.assert(
    fc.property(fc.nat(400), fc.nat(4000), (startOffset, dayCount) => {
      const start = addDays(START, startOffset).getTime();
      const end = addDays(start, dayCount).getTime();

      const ticks = listDateTicks(start, end, 4);

      expect([1, 2, 3, 4]).toContain(ticks.length);
      expect(new Set(ticks.map(tick => tick.label)).size).toBe(ticks.length);
      expect(ticks.every(({date}) => date >= start && date <= end)).toBe(true);
    }),
    {seed: 1, numRuns: 300},
  );
});
