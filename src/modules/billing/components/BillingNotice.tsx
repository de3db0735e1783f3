import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {formatFullDate} from '@helpers/dateFormats';
import {billingStrings} from '@locales/billing';
import {spacing} from '@styles/tokens';
import {BILLING_REVIEW_DATE} from '../catalog';

/** The review date and the CPT notice. */
export function BillingNotice(): ReactNode {
  return (
    <View style={styles.notice}>
      <AppText variant="caption" color="onSurfaceVariant">
        {billingStrings.reviewed(formatFullDate(BILLING_REVIEW_DATE))}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {billingStrings.cptNotice}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {gap: spacing.sm, paddingHorizontal: spacing.xs},
});
