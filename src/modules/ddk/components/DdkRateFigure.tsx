import type {ReactNode} from 'react';
import {Figure} from '@components/Figure';
import {joinDetails} from '@helpers/text';
import {commonStrings} from '@locales/common';
import {ddkStrings} from '@locales/ddk';
import {layoutStyles} from '@styles/layoutStyles';
import {
  calculateSyllableRate,
  formatDdkRate,
  formatSyllableRate,
} from '../helpers/rate';
import type {DdkMeasurement} from '../types';

export function DdkRateFigure({
  measurement,
}: {
  measurement: DdkMeasurement | null;
}): ReactNode {
  return (
    <Figure
      value={measurement ? formatDdkRate(measurement) : commonStrings.noValue}
      caption={joinDetails([
        ddkStrings.rate,
        measurement?.task === 'SMR' &&
          formatSyllableRate(calculateSyllableRate(measurement)),
      ])}
      style={layoutStyles.shrink}
    />
  );
}
