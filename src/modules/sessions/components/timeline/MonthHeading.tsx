import {format} from 'date-fns/format';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/AppText';
import {Row} from '@components/Row';
import {joinDetails} from '@helpers/text';
import {commonStrings} from '@locales/common';
import {sessionStrings} from '@locales/sessions';
import {spacing} from '@styles/tokens';
import type {AttendanceTotals} from '../../helpers/attendance';

const strings = sessionStrings.timeline;

interface MonthHeadingProps {
  date: number;
  totals: AttendanceTotals;
}

export function MonthHeading({
  date,
  totals: {attendedCount, missedCount, minutes},
}: MonthHeadingProps): ReactNode {
  return (
    <Row isWrapping isSpaceBetween style={styles.heading}>
      <AppText role="heading" variant="heading">
        {format(date, 'MMMM yyyy')}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {joinDetails([
          attendedCount > 0 && strings.attendedCount(attendedCount),
          attendedCount > 0 && commonStrings.minutes(minutes),
          missedCount > 0 && strings.missedCount(missedCount),
        ])}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'baseline',
    rowGap: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
