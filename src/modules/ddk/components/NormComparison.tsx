import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {Badge} from '@components/Badge';
import {Row} from '@components/Row';
import {ddkStrings} from '@locales/ddk';
import {
  compareWithNorm,
  findDdkNorm,
  getNormRepetitionCount,
} from '../helpers/norms';
import {formatSyllableRate} from '../helpers/rate';
import type {DdkMeasurement, DdkTask} from '../types';
import {SpeedScale} from './SpeedScale';

const strings = ddkStrings.comparison;
const POSITION_TONES = {
  slower: 'warning',
  within: 'success',
  faster: 'primary',
} as const;

interface NormComparisonProps {
  task: DdkTask;
  ageMonths: number;
  measurement: DdkMeasurement | null;
}

export function NormComparison({
  task,
  ageMonths,
  measurement,
}: NormComparisonProps): ReactNode {
  const norm = findDdkNorm(task, ageMonths);
  if (norm === null) {
    return (
      <View>
        <AppText variant="label">{strings.unavailable}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {strings.coverage}
        </AppText>
      </View>
    );
  }
  const comparison = measurement && compareWithNorm(measurement, norm);
  const formatValue = (value: number): string =>
    norm.isTimeByCount
      ? ddkStrings.secondsValue(value.toFixed(1))
      : formatSyllableRate(value);
  const basis = norm.isTimeByCount
    ? strings.repetitionBasis(
        getNormRepetitionCount(task),
        ddkStrings.tasks[task].unit,
      )
    : '';

  return (
    <>
      {comparison && (
        <>
          <Row>
            <Badge
              label={strings.positions[comparison.position]}
              tone={POSITION_TONES[comparison.position]}
            />
          </Row>
          <SpeedScale zScore={comparison.zScore} />
        </>
      )}
      <View>
        {comparison && (
          <AppText variant="label">
            {strings.clientValue(formatValue(comparison.value), basis)}
          </AppText>
        )}
        <AppText variant="bodySmall">
          {strings.typicalRange(
            Math.floor(ageMonths / 12),
            norm.minimum.toFixed(1),
            formatValue(norm.maximum),
            basis,
          )}
        </AppText>
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {strings.source(norm.sourceCitation)}
        {norm.isTimeByCount ? '' : ` ${strings.adultNote}`}
      </AppText>
    </>
  );
}
