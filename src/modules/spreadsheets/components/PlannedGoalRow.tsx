import type {ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {Badge} from '@components/Badge';
import {Row} from '@components/Row';
import {Touchable} from '@components/Touchable';
import {formatPct, joinDetails} from '@helpers/text';
import {clinicalTerms} from '@locales/clinicalTerms';
import {importStrings as strings} from '@locales/spreadsheets';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import type {ImportedGoal} from '../types';

interface PlannedGoalRowProps {
  goal: ImportedGoal;
  onPress: () => void;
}

export function PlannedGoalRow({
  goal: {text, shortLabel, domain, baselinePct, baselineDescription, targetPct},
  onPress,
}: PlannedGoalRowProps): ReactNode {
  const styles = useStyles();
  const domainLabel = domain
    ? clinicalTerms.domains[domain]
    : strings.chooseDomain;
  const baseline = joinDetails([
    baselinePct !== null && formatPct(baselinePct),
    baselineDescription,
  ]);
  const criteria = joinDetails([
    baseline && strings.baseline(baseline),
    strings.target(formatPct(targetPct)),
  ]);
  return (
    <Touchable
      aria-label={joinDetails([domainLabel, text, criteria])}
      onPress={onPress}
      style={styles.goal}>
      <Row>
        <Badge
          label={domainLabel}
          tone={domain ? 'primary' : 'warning'}
          icon={domain ? undefined : 'alert-outline'}
        />
      </Row>
      {shortLabel !== '' && <AppText variant="label">{shortLabel}</AppText>}
      <AppText variant="bodySmall" numberOfLines={5}>
        {text}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" numberOfLines={4}>
        {criteria}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  goal: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
}));
