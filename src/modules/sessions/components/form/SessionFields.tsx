import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {FormChoiceChips} from '@components/fields/FormChoiceChips';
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
import {SessionClientField} from './SessionClientField';
import {TargetList} from './TargetList';
import type {SessionFormMethods} from './types';

interface SessionFieldsProps {
  form: SessionFormMethods;
  storedSession: Session | undefined;
}

export function SessionFields({
  form,
  storedSession,
}: SessionFieldsProps): ReactNode {
  const {control} = form;
  const attendanceStatus = useWatch({control, name: 'attendanceStatus'});
  const hasAttended = isAttended({attendanceStatus});
  return (
    <>
      <Panel>
        <SessionClientField form={form} storedSession={storedSession} />
        <FormDateField
          control={control}
          name="date"
          label={strings.date}
          isPastOnly
        />
        <Row gap="md" isWrapping style={styles.row}>
          <FormTimeField
            control={control}
            name="time"
            label={strings.time}
            style={styles.time}
          />
          {hasAttended && (
            <FormTextField
              control={control}
              name="minutes"
              label={strings.minutes}
              suffix={strings.minutesSuffix}
              keyboardType="number-pad"
              selectTextOnFocus
              style={styles.minutes}
            />
          )}
        </Row>
        <FormChoiceChips
          control={control}
          name="attendanceStatus"
          label={strings.attendance}
          options={ATTENDANCE_STATUSES}
          getOptionLabel={status => clinicalTerms.attendanceStatuses[status]}
        />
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
  time: {flexGrow: 1, flexBasis: 136},
  minutes: {flexGrow: 1, flexBasis: 104},
});
