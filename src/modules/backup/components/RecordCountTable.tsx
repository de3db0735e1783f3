import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Row} from '@components/Row';
import {RowList} from '@components/RowList';
import {backupStrings} from '@locales/backup';
import {spacing} from '@styles/tokens';
import {formatInteger} from '@locales/plural';
import type {RecordCounts} from '../types';

interface RecordCountTableProps {
  backupCounts: RecordCounts;
  /** Adds a column for the records that a restore would replace. */
  phoneCounts?: RecordCounts;
}

const {contents, restore} = backupStrings;
const RECORD_KINDS = Object.keys(contents) as (keyof RecordCounts)[];

export function RecordCountTable({
  backupCounts,
  phoneCounts,
}: RecordCountTableProps): ReactNode {
  return (
    <View>
      {phoneCounts && (
        <Row aria-hidden>
          <View style={styles.label} />
          {[restore.phoneColumn, restore.backupColumn].map(title => (
            <AppText
              key={title}
              variant="captionStrong"
              color="onSurfaceVariant"
              style={styles.count}>
              {title}
            </AppText>
          ))}
        </Row>
      )}
      <RowList>
        {RECORD_KINDS.map(kind => (
          <Row
            key={kind}
            accessible
            role="group"
            aria-label={backupStrings.describeCounts(
              contents[kind],
              backupCounts[kind],
              phoneCounts?.[kind],
            )}
            style={styles.row}>
            <AppText style={styles.label}>{contents[kind]}</AppText>
            {phoneCounts && (
              <AppText color="onSurfaceVariant" isTabular style={styles.count}>
                {formatInteger(phoneCounts[kind])}
              </AppText>
            )}
            <AppText variant="rowTitle" isTabular style={styles.count}>
              {formatInteger(backupCounts[kind])}
            </AppText>
          </Row>
        ))}
      </RowList>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm},
  label: {flex: 1.5},
  count: {flex: 1, textAlign: 'right'},
});
