import {memo, useMemo, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '@components/AppText';
import {TrendChart} from '@components/charts/TrendChart';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {formatPct, joinDetails} from '@helpers/text';
import {clinicalTerms} from '@locales/clinicalTerms';
import {progressStrings as strings} from '@locales/progress';
import {sessionStrings} from '@locales/sessions';
import {
  CUE_LEVELS,
  getGoalLabel,
  isGoalActive,
  type Goal,
} from '@modules/goals';
import type {GoalResult} from '@modules/sessions';
import {spacing} from '@styles/tokens';
import {
  calculateAccuracyChange,
  createAccuracyPoint,
  listReferenceLines,
} from '../helpers/accuracyTrend';
import {AccuracyChangeBadge} from './AccuracyChangeBadge';
import {CueChangeBadge} from './CueChangeBadge';

const MIN_TITLE_WIDTH = 136;
const ACCURACY_DOMAIN = [0, 100] as const;
const CUE_LEVEL_LABELS = CUE_LEVELS.map(
  level => sessionStrings.shortCueLevels[level],
);

interface GoalChartPanelProps {
  goal: Goal;
  /** Oldest first. */
  results: GoalResult[];
}

export const GoalChartPanel = memo(function GoalChartPanelView({
  goal,
  results,
}: GoalChartPanelProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  const points = useMemo(() => results.map(createAccuracyPoint), [results]);
  const change = calculateAccuracyChange(goal.baselinePct, points);
  const latestPoint = points.at(-1);
  const label = getGoalLabel(goal);
  return (
    <Panel style={styles.panel}>
      <Row isWrapping>
        <View style={[styles.title, {flexBasis: MIN_TITLE_WIDTH * fontScale}]}>
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {label}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {joinDetails([
              !isGoalActive(goal) && clinicalTerms.goalStatuses[goal.status],
              strings.latest(formatPct(latestPoint?.value ?? null)),
              latestPoint?.detailText,
            ])}
          </AppText>
        </View>
        {change && <AccuracyChangeBadge {...change} />}
      </Row>
      <CueChangeBadge results={results} />
      <TrendChart
        label={strings.chartLabel(label)}
        points={points}
        yDomain={ACCURACY_DOMAIN}
        referenceLines={listReferenceLines(goal)}
        levelLabels={CUE_LEVEL_LABELS}
      />
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: {gap: spacing.sm},
  title: {flexGrow: 1, flexShrink: 1},
});
