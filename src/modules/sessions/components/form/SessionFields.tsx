import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {FormDateField} from '@components/fields/FormDateField';
import {FormTextField} from '@components/fields/FormTextField';
import {FormTimeField} from '@components/fields/FormTimeField';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {clinicalTerms} from '@locales/clinicalTerms';
import {commonStrings} from '@locales/common';
import {sessionFormStrings as strings} from '@locales/sessionForm';
import {isAttended} from '../../helpers/attendance';
import {ATTENDANCE_STATUSES, type Session} from '../../types';
import {MakeUpField} from './MakeUpField';
import {OptionPicker} from './OptionPicker';
import {SessionClientField} from './SessionClientField';
import {TargetList} from './TargetList';
import type {SessionFormMethods} from './types';

const ATTENDANCE_OPTIONS = ATTENDANCE_STATUSES.map(value => ({
  value,
  label: clinicalTerms.attendanceStatuses[value],
}));

interface SessionFieldsProps {
  form: SessionFormMethods;
  storedSession: Session | undefined;
}

export function SessionFields({
  form,
  storedSession,
}: SessionFieldsProps): ReactNode {
  const {control} = form;
  const {field: attendance} = useController({
    control,
    name: 'attendanceStatus',
  });
  const hasAttended = isAttended({attendanceStatus: attendance.value});
  // A pair of fields wraps when the screen is narrow or the text is large.
  const {fontScale} = useWindowDimensions();
  const wideStyle = [styles.field, {flexBasis: 172 * fontScale}];
  const narrowStyle = [styles.field, {flexBasis: 138 * fontScale}];
  return (
    <>
      <Panel>
        <SessionClientField form={form} storedSession={storedSession} />
        <Row gap="md" isWrapping style={styles.row}>
          <FormDateField
            control={control}
            name="date"
            label={strings.date}
            isPastOnly
            style={wideStyle}
          />
          <FormTimeField
            control={control}
            name="time"
            label={strings.time}
            style={narrowStyle}
          />
        </Row>
        <Row gap="md" isWrapping style={styles.row}>
          <OptionPicker
            label={strings.attendance}
            options={ATTENDANCE_OPTIONS}
            value={attendance.value}
            onChange={attendance.onChange}
            style={wideStyle}
          />
          {hasAttended && (
            <FormTextField
              control={control}
              name="minutes"
              label={strings.minutes}
              suffix={strings.minutesSuffix}
              keyboardType="number-pad"
              selectTextOnFocus
              style={narrowStyle}
            />
          )}
        </Row>
        {hasAttended && (
          <MakeUpField form={form} storedSession={storedSession} />
        )}
      </Panel>
      {hasAttended && <TargetList form={form} />}
      <Panel>
        <FormTextField
          control={control}
          name="notes"
          label={commonStrings.notes}
          multiline
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  field: {flexGrow: 1, flexShrink: 1},
});
