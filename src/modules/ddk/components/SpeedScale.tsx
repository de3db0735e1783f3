import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {RangeBar} from '@components/RangeBar';
import {Row} from '@components/Row';
import {ddkStrings} from '@locales/ddk';

/** Drawn in standard deviations, so that faster is on the right whatever the norm's unit. */
export function SpeedScale({zScore}: {zScore: number}): ReactNode {
  return (
    <View aria-hidden>
      <RangeBar minimum={-1} maximum={1} value={zScore} />
      <Row isSpaceBetween>
        <AppText variant="caption" color="onSurfaceVariant">
          {ddkStrings.comparison.slower}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {ddkStrings.comparison.faster}
        </AppText>
      </Row>
    </View>
  );
}
