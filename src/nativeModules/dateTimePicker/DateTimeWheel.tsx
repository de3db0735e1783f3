import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@components/Button';
import {commonStrings} from '@locales/common';
import type {DateTimePickerProps} from '@services/types';

/** Holds the selection until Done, because iOS reports every turn of the wheel. */
export function DateTimeWheel({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
}: Omit<DateTimePickerProps, 'title' | 'onDismiss'>): ReactNode {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <>
      <NativeDateTimePicker
        display="spinner"
        mode={mode}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.wheel}
      />
      <Button
        label={commonStrings.done}
        onPress={() => onConfirm(selectedDate)}
      />
    </>
  );
}

const styles = StyleSheet.create({wheel: {alignSelf: 'center'}});
