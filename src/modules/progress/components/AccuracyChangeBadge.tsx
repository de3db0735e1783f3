import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Badge, type BadgeProps} from '@components/Badge';
import {formatShortDate} from '@helpers/dateFormats';
import {useToday} from '@hooks/useToday';
import {progressStrings as strings} from '@locales/progress';
import {spacing} from '@styles/tokens';
import type {AccuracyChange} from '../helpers/accuracyTrend';

function getTrendAppearance(pointCount: number): Omit<BadgeProps, 'label'> {
  if (pointCount === 0) {
    return {tone: 'neutral', icon: 'trending-neutral'};
  }
  return pointCount > 0
    ? {tone: 'success', icon: 'trending-up'}
    : {tone: 'warning', icon: 'trending-down'};
}

export function AccuracyChangeBadge({
  pointCount,
  sinceDate,
}: AccuracyChange): ReactNode {
  const today = useToday();
  return (
    <View accessible style={styles.change}>
      <Badge
        label={strings.pointChange(pointCount)}
        {...getTrendAppearance(pointCount)}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {sinceDate === null
          ? strings.fromBaseline
          : strings.since(formatShortDate(sinceDate, today))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: {alignItems: 'flex-end', gap: spacing.xxs},
});
