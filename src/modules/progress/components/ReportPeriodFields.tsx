import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {FormDateField} from '@components/fields/FormDateField';
import {Row} from '@components/Row';
import {progressStrings} from '@locales/progress';
import type {ReportPeriodForm} from '../hooks/useReportPeriod';
import {RangeChips} from './RangeChips';

const MIN_DATE_FIELD_WIDTH = 172;

export function ReportPeriodFields({
  control,
  range,
  applyRange,
}: ReportPeriodForm): ReactNode {
  const {fontScale} = useWindowDimensions();
  return (
    <>
      <RangeChips value={range} onChange={applyRange} />
      <Row isWrapping style={styles.dates}>
        {(['startDate', 'endDate'] as const).map(name => (
          <FormDateField
            key={name}
            control={control}
            name={name}
            label={progressStrings.report[name]}
            isPastOnly
            style={[styles.date, {flexBasis: MIN_DATE_FIELD_WIDTH * fontScale}]}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  dates: {alignItems: 'flex-start'},
  date: {flexGrow: 1, flexShrink: 1},
});
