import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@styles/theme';
import {spacing} from '@styles/tokens';
import {AppText} from '../AppText';
import {Row} from '../Row';
import {getLevelAppearance} from './trendLayout';
import type {TrendPoint} from './trendTypes';

interface TrendLegendProps {
  points: readonly TrendPoint[];
  levelLabels: readonly string[];
}

/** Names the levels that occur in `points`, highest first. */
export function TrendLegend({
  points,
  levelLabels,
}: TrendLegendProps): ReactNode {
  const styles = useStyles();
  const levels = levelLabels
    .map((label, levelIndex) => ({label, levelIndex}))
    .filter(({levelIndex}) =>
      points.some(point => point.levelIndex === levelIndex),
    )
    .reverse();
  return (
    <View aria-hidden style={styles.legend}>
      {levels.map(({label, levelIndex}) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, getLevelAppearance(levelIndex)]} />
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  swatch: {width: spacing.md, backgroundColor: colors.teal},
}));
