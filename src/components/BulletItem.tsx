import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';
import {AppText} from './AppText';

interface BulletItemProps extends PropsWithChildren {
  /** Replaces the bullet. */
  stepNumber?: number;
}

/** An item of a view with `role="list"`. */
export function BulletItem({stepNumber, children}: BulletItemProps): ReactNode {
  return (
    <View role="listitem" style={styles.item}>
      <AppText
        aria-hidden={stepNumber === undefined}
        variant="rowTitle"
        color="primary"
        isTabular
        style={styles.marker}>
        {stepNumber === undefined ? '•' : `${stepNumber}.`}
      </AppText>
      <View style={layoutStyles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', gap: spacing.sm},
  marker: {minWidth: spacing.md, marginTop: 1},
});
