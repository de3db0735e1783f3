import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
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

/** At the default text size. Equal widths align the bars. */
const DOMAIN_WIDTH = 94;
const VALUE_WIDTH = 42;

interface DomainAccuracyPanelProps {
  resultsByGoalId: ResultsByGoalId;
}

export function DomainAccuracyPanel({
  resultsByGoalId,
}: DomainAccuracyPanelProps): ReactNode {
  const {fontScale} = useWindowDimensions();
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
          <AppText
            variant="bodySmall"
            style={[layoutStyles.shrink, {width: DOMAIN_WIDTH * fontScale}]}>
            {clinicalTerms.domains[domain]}
          </AppText>
          <Meter valuePct={accuracyPct} style={styles.meter} />
          <AppText
            variant="label"
            isTabular
            style={[styles.value, {minWidth: VALUE_WIDTH * fontScale}]}>
            {formatPct(accuracyPct)}
          </AppText>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  meter: {flex: 1, minWidth: VALUE_WIDTH},
  value: {textAlign: 'right'},
});
