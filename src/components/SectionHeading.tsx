import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '@styles/layoutStyles';
import {sizes, spacing} from '@styles/tokens';
import {AppText} from './AppText';
import {Row} from './Row';

interface SectionHeadingProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Drops the top margin. */
  isFlush?: boolean;
}

export function SectionHeading({
  title,
  subtitle,
  trailing,
  isFlush,
}: SectionHeadingProps): ReactNode {
  return (
    <Row isSpaceBetween style={!isFlush && styles.spaced}>
      <View style={layoutStyles.shrink}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  spaced: {marginTop: spacing.sm},
  // A 48-high touch target must not make the heading taller than its text.
  trailing: {minHeight: sizes.touchTarget, marginVertical: -spacing.md},
});
