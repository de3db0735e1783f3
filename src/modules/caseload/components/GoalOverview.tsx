import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Badge} from '@components/Badge';
import {Figure} from '@components/Figure';
import {Meter} from '@components/Meter';
import {Row} from '@components/Row';
import {formatPct} from '@helpers/text';
import {LARGE_TEXT_WIDTH, useIsNarrow} from '@hooks/useIsNarrow';
import {clinicalTerms} from '@locales/clinicalTerms';
import {goalStrings} from '@locales/goals';
import {getGoalLabel, type Goal, type GoalStatus} from '@modules/goals';
import type {Tone} from '@styles/colors';
import {spacing} from '@styles/tokens';
import type {GoalProgress} from '../helpers/describeGoalProgress';

const strings = goalStrings.card;
const STATUS_TONES: Record<GoalStatus, Tone> = {
  not_started: 'neutral',
  in_progress: 'primary',
  met: 'success',
  discontinued: 'neutral',
};

interface GoalOverviewProps {
  goal: Goal;
  progress: GoalProgress;
  /** Limits the label and the goal text. */
  numberOfLines?: number;
}

export function GoalOverview({
  goal,
  progress: {latestPct, latestCueLabel, rangeLabel, masteryLabel, dueBadge},
  numberOfLines,
}: GoalOverviewProps): ReactNode {
  const isNarrow = useIsNarrow(LARGE_TEXT_WIDTH);
  const label = (
    <AppText variant="rowTitle" numberOfLines={numberOfLines}>
      {getGoalLabel(goal)}
    </AppText>
  );
  return (
    <View style={styles.overview}>
      <Row gap="md" style={styles.top}>
        <View style={styles.heading}>
          <Row isWrapping gap="xs">
            <Badge label={clinicalTerms.domains[goal.domain]} />
            <Badge
              label={clinicalTerms.goalStatuses[goal.status]}
              tone={STATUS_TONES[goal.status]}
            />
          </Row>
          {!isNarrow && label}
        </View>
        <View style={styles.latest}>
          <Figure
            value={formatPct(latestPct)}
            caption={latestPct === null ? strings.noTrials : strings.latest}
            isRightAligned
          />
          {latestCueLabel && (
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              style={styles.cueLevel}>
              {latestCueLabel}
            </AppText>
          )}
        </View>
      </Row>
      {isNarrow && label}
      {goal.shortLabel !== '' && (
        <AppText
          variant="bodySmall"
          color="onSurfaceVariant"
          numberOfLines={numberOfLines}>
          {goal.text}
        </AppText>
      )}
      <Meter
        valuePct={latestPct ?? 0}
        markerPct={goal.targetPct}
        color={goal.status === 'met' ? 'success' : 'primary'}
        style={styles.meter}
      />
      <Row isWrapping isSpaceBetween>
        <AppText variant="caption" color="onSurfaceVariant">
          {rangeLabel}
        </AppText>
        {masteryLabel && (
          <AppText variant="captionStrong" color="success">
            {masteryLabel}
          </AppText>
        )}
        {dueBadge && <Badge {...dueBadge} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {gap: spacing.sm},
  top: {alignItems: 'flex-start'},
  heading: {flex: 1, gap: spacing.sm},
  latest: {maxWidth: '50%', marginTop: -spacing.xs},
  cueLevel: {textAlign: 'right'},
  meter: {marginVertical: spacing.xs},
});
