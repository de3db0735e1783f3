import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {BulletItem} from '@components/BulletItem';
import {Panel} from '@components/Panel';
import {billingStrings as strings} from '@locales/billing';
import {spacing} from '@styles/tokens';
import type {BillingCode} from '../types';

export function TipsPanel({entry}: {entry: BillingCode}): ReactNode {
  if (entry.tips.length === 0) {
    return null;
  }
  return (
    <Panel
      title={entry.system === 'icd10' ? strings.codingNotes : strings.tips}>
      <View role="list" style={styles.tips}>
        {entry.tips.map(tip => (
          <BulletItem key={tip}>
            <AppText>{tip}</AppText>
          </BulletItem>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tips: {gap: spacing.sm},
});
