import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Badge, type BadgeProps} from '@components/Badge';
import {Icon} from '@components/Icon';
import {Row} from '@components/Row';
import {Touchable} from '@components/Touchable';
import {sizes, spacing} from '@styles/tokens';
import type {BillingCode} from '../types';

interface CodeRowProps {
  entry: BillingCode;
  badge: BadgeProps;
}

/** Pushes the code's page, so Back retraces a path from one code to another. */
export function CodeRow({entry, badge}: CodeRowProps): ReactNode {
  const navigation = useNavigation();
  const {code, descriptor} = entry;
  return (
    <Touchable
      aria-label={`${code}, ${descriptor}, ${badge.label}`}
      onPress={() =>
        navigation.dispatch(StackActions.push('BillingCode', {code}))
      }
      style={styles.row}>
      <View style={styles.text}>
        <Row isWrapping>
          <AppText variant="heading" color="primary" isTabular>
            {code}
          </AppText>
          <Badge {...badge} />
        </Row>
        <AppText variant="bodySmall">{descriptor}</AppText>
      </View>
      <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.md,
  },
  text: {flex: 1, gap: spacing.xxs},
});
