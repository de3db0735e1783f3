import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '@components/Badge';
import {Figure} from '@components/Figure';
import {ListRow} from '@components/ListRow';
import {Row} from '@components/Row';
import {formatFullDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {mluStrings as strings} from '@locales/mlu';
import {formatAgeMonths} from '@modules/clients';
import {spacing} from '@styles/tokens';
import {calculateMlu, formatMlu} from '../helpers/calculateMlu';
import {findNormPosition} from '../helpers/mluNorms';
import type {MluSample} from '../types';
import {NormPositionBadge} from './NormPositionBadge';

interface MluSampleRowProps {
  sample: MluSample;
  hasUnsavedChanges: boolean;
  onPress: () => void;
}

export function MluSampleRow({
  sample: {date, ageMonths, utterances, mlu},
  hasUnsavedChanges,
  onPress,
}: MluSampleRowProps): ReactNode {
  const position = findNormPosition(mlu, ageMonths);
  return (
    <ListRow
      title={formatFullDate(date)}
      subtitle={joinDetails([
        strings.utteranceTotal(calculateMlu(utterances).utteranceCount),
        ageMonths !== null && strings.ageValue(formatAgeMonths(ageMonths)),
      ])}
      trailing={
        <Figure value={formatMlu(mlu)} caption={strings.mlu} isRightAligned />
      }
      accessibilityLabel={[
        formatFullDate(date),
        strings.mluValue(formatMlu(mlu)),
        position && strings.norm.positions[position],
        hasUnsavedChanges && strings.samples.unsavedChanges,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}>
      <Row gap="xs" isWrapping style={styles.badges}>
        {position ? (
          <NormPositionBadge position={position} />
        ) : (
          <Badge label={strings.samples.noNorm} />
        )}
        {hasUnsavedChanges && (
          <Badge label={strings.samples.unsavedChanges} tone="primary" />
        )}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: {marginTop: spacing.xs},
});
