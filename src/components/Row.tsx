import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '@styles/tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  isWrapping?: boolean;
  isSpaceBetween?: boolean;
}

export function Row({
  gap = 'sm',
  isWrapping,
  isSpaceBetween,
  style,
  ...viewProps
}: RowProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        {gap: spacing[gap]},
        isWrapping && styles.wrapping,
        isSpaceBetween && styles.spaceBetween,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
  spaceBetween: {justifyContent: 'space-between'},
});
