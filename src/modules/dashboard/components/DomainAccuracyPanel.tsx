import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/AppText';
import {Meter} from '@components/Meter';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {formatPct} from '@helpers/text';
import {useAppSelector} from '@hooks/useStore';
import {clinicalTerms} from '@locales/clinicalTerms';
import {dashboardStrings as strings} from '@locales/dashboard';
import {layoutStyles} from '@styles/layoutStyles';
import {averageAccuracyByDomain} from '../helpers/averageAccuracyByDomain';
import {selectActiveGoals} from '../selectors';
import type {ResultsByGoalId} from '../types';

interface DomainAccuracyPanelProps {
  resultsByGoalId: ResultsByGoalId;
}

export function DomainAccuracyPanel({
  resultsByGoalId,
}: DomainAccuracyPanelProps): ReactNode {
  const goals = useAppSelector(selectActiveGoals);
  const accuracies = averageAccuracyByDomain(goals, resultsByGoalId);
  return (
    <Panel title={strings.accuracyByDomain} subtitle={strings.accuracySubtitle}>
      {accuracies.length === 0 && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {strings.noAccuracy}
        </AppText>
      )}
      {accuracies.map(({domain, accuracyPct, goalCount}) => (
        <Row
          key={domain}
          accessible
          role="group"
          aria-label={strings.domainSummary(
            clinicalTerms.domains[domain],
            accuracyPct,
            goalCount,
          )}>
          <AppText variant="bodySmall" style={styles.domain}>
            {clinicalTerms.domains[domain]}
          </AppText>
          <Meter valuePct={accuracyPct} style={layoutStyles.fill} />
          <AppText variant="label" isTabular style={styles.value}>
            {formatPct(accuracyPct)}
          </AppText>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  domain: {minWidth: 94},
  value: {minWidth: 42, textAlign: 'right'},
});
