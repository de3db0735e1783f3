import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Panel} from '@components/Panel';
import {sizes, spacing} from '@styles/tokens';

/** The frame of every recorder and player state. One height keeps the buttons below it still. */
export function AudioBar({children}: PropsWithChildren): ReactNode {
  return <Panel style={styles.bar}>{children}</Panel>;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
