import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/AppText';
import {Figure} from '@components/Figure';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {sumBy} from '@helpers/collections';
import {importStrings as strings} from '@locales/spreadsheets';
import type {ImportReview} from '../hooks/useImportReview';

export function ImportSummaryPanel({
  review: {includedClients, plan},
}: {
  review: ImportReview;
}): ReactNode {
  const updatedCount = includedClients.filter(
    planned => planned.savedClient,
  ).length;
  const newCount = includedClients.length - updatedCount;
  const goalCount = sumBy(includedClients, planned => planned.goals.length);
  return (
    <Panel>
      <Row isWrapping>
        <Figure
          value={String(newCount)}
          caption={strings.newClients(newCount)}
          style={styles.figure}
        />
        <Figure
          value={String(updatedCount)}
          caption={strings.updatedClients}
          style={styles.figure}
        />
        <Figure
          value={String(goalCount)}
          caption={strings.newGoals(goalCount)}
          style={styles.figure}
        />
      </Row>
      {plan.unchangedClientCount > 0 && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {strings.unchangedClients(plan.unchangedClientCount)}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  figure: {flexGrow: 1},
});
