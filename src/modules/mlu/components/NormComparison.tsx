import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {RangeBar} from '@components/RangeBar';
import {Row} from '@components/Row';
import {mluStrings} from '@locales/mlu';
import {formatAgeMonths} from '@modules/clients';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';
import {formatMlu} from '../helpers/calculateMlu';
import {findMluNorm, findNormPosition} from '../helpers/mluNorms';
import {NormPositionBadge} from './NormPositionBadge';

const strings = mluStrings.norm;

interface NormComparisonProps {
  mlu: number | null;
  ageMonths: number | null;
}

export function NormComparison({
  mlu,
  ageMonths,
}: NormComparisonProps): ReactNode {
  const norm = findMluNorm(ageMonths);
  if (ageMonths === null || norm === null) {
    return (
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {ageMonths === null ? strings.needsAge : strings.unavailable}
      </AppText>
    );
  }
  const position = mlu === null ? null : findNormPosition(mlu, ageMonths);
  return (
    <View style={styles.comparison}>
      <Row isWrapping isSpaceBetween>
        <AppText variant="label" style={layoutStyles.shrink}>
          {strings.range(
            formatAgeMonths(ageMonths),
            formatMlu(norm.minimum),
            formatMlu(norm.maximum),
          )}
        </AppText>
        {position && <NormPositionBadge position={position} />}
      </Row>
      <RangeBar minimum={norm.minimum} maximum={norm.maximum} value={mlu} />
      <AppText variant="caption" color="onSurfaceVariant">
        {strings.source(formatMlu(norm.mean), norm.sourceCitation)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: {gap: spacing.xs},
});
