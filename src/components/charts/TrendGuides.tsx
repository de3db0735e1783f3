import type {ReactNode} from 'react';
import {Path} from 'react-native-svg';
import {groupBy} from '@helpers/collections';
import {TONES} from '@styles/colors';
import {useAppTheme} from '@styles/theme';
import {getLevelAppearance, type TrendLayout} from './trendLayout';
import type {TrendPoint, TrendReferenceLine} from './trendTypes';

interface TrendGuidesProps {
  points: readonly TrendPoint[];
  valueTicks: number[];
  referenceLines: readonly TrendReferenceLine[];
  layout: TrendLayout;
}

/** Each point's level reaches halfway to the neighbouring points. */
function createLevelPaths(
  points: readonly TrendPoint[],
  layout: TrendLayout,
): {levelIndex: number; path: string}[] {
  const positions = points.map(point => layout.getX(point.date));
  const boundaries = positions.map((x, index) =>
    index === 0 ? layout.left : (x + (positions[index - 1] ?? x)) / 2,
  );
  const segments = points.flatMap(({levelIndex}, index) => {
    if (levelIndex === undefined) {
      return [];
    }
    const {height} = getLevelAppearance(levelIndex);
    const right = boundaries[index + 1] ?? layout.width;
    const path = `M${boundaries[index]},${layout.dateAxisTop}v-${height}H${right}v${height}z`;
    return [{levelIndex, path}];
  });
  return [...groupBy(segments, segment => segment.levelIndex)].map(
    ([levelIndex, group]) => ({
      levelIndex,
      path: group.map(segment => segment.path).join(''),
    }),
  );
}

/** The grid, the reference lines and the level strip. */
export function TrendGuides({
  points,
  valueTicks,
  referenceLines,
  layout,
}: TrendGuidesProps): ReactNode {
  const {colors} = useAppTheme();
  const createLinePath = (value: number): string =>
    `M${layout.left},${layout.getY(value)}H${layout.width}`;
  return (
    <>
      <Path
        d={valueTicks.map(createLinePath).join('')}
        stroke={colors.outlineVariant}
      />
      {referenceLines.map(({value, label, tone}) => (
        <Path
          key={label}
          d={createLinePath(value)}
          stroke={colors[TONES[tone].foreground]}
          strokeDasharray={tone === 'neutral' ? '1.5 3' : '4 4'}
        />
      ))}
      {createLevelPaths(points, layout).map(({levelIndex, path}) => (
        <Path
          key={levelIndex}
          d={path}
          fill={colors.teal}
          fillOpacity={getLevelAppearance(levelIndex).opacity}
        />
      ))}
    </>
  );
}
