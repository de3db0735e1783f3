import {useState, type ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {Keyboard, StyleSheet} from 'react-native';
import {Chip} from '@components/fields/Chip';
import {ChipRow} from '@components/fields/ChipRow';
import {FieldFrame} from '@components/fields/FieldFrame';
import {FormTextField} from '@components/fields/FormTextField';
import {FormTimeField} from '@components/fields/FormTimeField';
import {SelectField} from '@components/fields/SelectField';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {toggleItem} from '@helpers/collections';
import {useIsNarrow} from '@hooks/useIsNarrow';
import {useAppSelector} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {scheduleStrings as strings} from '@locales/schedule';
import {GroupPickerSheet, selectClientsById} from '@modules/clients';
import {listClients} from '../helpers/entryClients';
import {
  formatEntryTitle,
  getShortWeekdayName,
  getWeekdayName,
} from '../helpers/entryLabels';
import type {
  ScheduleFormOutput,
  ScheduleFormValues,
} from '../helpers/scheduleForm';
import {WEEKDAY_INDEXES} from '../types';

interface ScheduleFieldsProps {
  control: Control<ScheduleFormValues, unknown, ScheduleFormOutput>;
}

export function ScheduleFields({control}: ScheduleFieldsProps): ReactNode {
  const clientsById = useAppSelector(selectClientsById);
  const clientIds = useController({control, name: 'clientIds'});
  const weekdays = useController({control, name: 'weekdayIndexes'});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeFieldStyle = useIsNarrow() ? styles.stackedField : styles.timeField;
  const clients = listClients(clientIds.field.value, clientsById);
  return (
    <Panel style={styles.panel}>
      <SelectField
        label={strings.clients}
        placeholder={strings.chooseClients}
        valueText={formatEntryTitle(clients) || undefined}
        errorMessage={clientIds.fieldState.error?.message}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      <FieldFrame
        label={strings.days}
        errorMessage={weekdays.fieldState.error?.message}>
        <ChipRow role="group" aria-label={strings.days}>
          {WEEKDAY_INDEXES.map(weekdayIndex => (
            <Chip
              key={weekdayIndex}
              role="checkbox"
              label={getShortWeekdayName(weekdayIndex)}
              accessibilityLabel={getWeekdayName(weekdayIndex)}
              isSelected={weekdays.field.value.includes(weekdayIndex)}
              onPress={() =>
                weekdays.field.onChange(
                  toggleItem(weekdays.field.value, weekdayIndex),
                )
              }
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <Row gap="md" isWrapping style={styles.timeRow}>
        <FormTimeField
          control={control}
          name="startTime"
          label={strings.startTime}
          style={timeFieldStyle}
        />
        <FormTextField
          control={control}
          name="durationMinutes"
          label={strings.minutes}
          keyboardType="number-pad"
          selectTextOnFocus
          style={timeFieldStyle}
        />
      </Row>
      {isPickerOpen && (
        <GroupPickerSheet
          title={strings.chooseClients}
          confirmLabel={commonStrings.done}
          initialClientIds={clientIds.field.value}
          onConfirm={clientIds.field.onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 20},
  timeRow: {alignItems: 'flex-start'},
  stackedField: {width: '100%'},
  timeField: {flexGrow: 1, flexBasis: 140},
});
