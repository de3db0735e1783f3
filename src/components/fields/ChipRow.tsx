import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '@styles/tokens';

/** Wraps chips, and cancels the vertical padding of their touch targets. */
export function ChipRow({style, ...viewProps}: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
