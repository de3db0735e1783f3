import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';
import {AppText} from './AppText';
import {RowList} from './RowList';

export interface Detail {
  label: string;
  /** An entry with an empty value is skipped. */
  value: string | null;
}

/** Read-only label and value pairs. A long value wraps below its label. */
export function DetailList({details}: {details: Detail[]}): ReactNode {
  return (
    <RowList>
      {details
        .filter(({value}) => value)
        .map(({label, value}) => (
          <View key={label} accessible style={styles.detail}>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {label}
            </AppText>
            <AppText variant="label" style={layoutStyles.shrink}>
              {value}
            </AppText>
          </View>
        ))}
    </RowList>
  );
}

const styles = StyleSheet.create({
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xl,
    rowGap: spacing.xxs,
    paddingVertical: spacing.md,
  },
});
