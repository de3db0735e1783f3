import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Row} from '@components/Row';
import {fluencyStrings} from '@locales/fluency';
import type {FluencySample, SamplePair} from '@modules/fluency';
import {spacing} from '@styles/tokens';

/** Three columns leave no room for a long word at a larger scale. */
const MAX_FONT_SCALE = 1.4;

interface ComparisonRowProps {
  label: string;
  pair: SamplePair;
  formatValue: (sample: FluencySample) => string;
  isHeadline?: boolean;
}

/** The two values stand on either side of their label, below their sample's date. */
export function ComparisonRow({
  label,
  pair,
  formatValue,
  isHeadline,
}: ComparisonRowProps): ReactNode {
  const earlierValue = formatValue(pair[0]);
  const laterValue = formatValue(pair[1]);
  const variant = isHeadline ? 'figure' : 'label';
  return (
    <View
      accessible
      role="group"
      aria-label={fluencyStrings.compare.describeRow(
        label,
        earlierValue,
        laterValue,
      )}>
      <Row style={styles.row}>
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant={variant}
          isTabular
          style={styles.value}>
          {earlierValue}
        </AppText>
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="bodySmall"
          color="onSurfaceVariant"
          isCentered
          style={styles.label}>
          {label}
        </AppText>
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant={variant}
          color={isHeadline ? 'primary' : 'onSurface'}
          isTabular
          style={[styles.value, styles.laterValue]}>
          {laterValue}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
  value: {flex: 3},
  laterValue: {textAlign: 'right'},
  label: {flex: 4},
});
