import {useState, type ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {
  formatTypedDate,
  maskTypedDate,
  parseTypedDate,
  toCalendarDate,
  toLocalNoon,
} from '@helpers/calendarDate';
import {commonStrings} from '@locales/common';
import {useServices} from '@services/ServicesContext';
import {IconButton} from '../IconButton';
import {FormTextField, type FormTextFieldProps} from './FormTextField';

// Android's picker stops at 1970 unless it is given a minimum.
const MINIMUM_DATE = new Date(1900, 0, 1, 12);

interface FormDateFieldProps<
  Values extends FieldValues,
  Output,
> extends FormTextFieldProps<Values, Output> {
  /** Limits the calendar to today and earlier. The form's schema checks typed dates. */
  isPastOnly?: boolean;
}

/** The form value is the typed MM/DD/YYYY text; see `optionalDateSchema`. */
export function FormDateField<Values extends FieldValues, Output>({
  isPastOnly,
  ...fieldProps
}: FormDateFieldProps<Values, Output>): ReactNode {
  const {DateTimePicker} = useServices();
  const {field} = useController({
    control: fieldProps.control,
    name: fieldProps.name,
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <FormTextField
        placeholder={commonStrings.datePlaceholder}
        keyboardType="number-pad"
        transformText={maskTypedDate}
        trailing={
          <IconButton
            icon="calendar-blank-outline"
            variant="text"
            label={commonStrings.openCalendar(fieldProps.label)}
            onPress={openPicker}
          />
        }
        {...fieldProps}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={fieldProps.label}
          value={toLocalNoon(
            parseTypedDate(field.value) ?? toCalendarDate(Date.now()),
          )}
          minimumDate={MINIMUM_DATE}
          maximumDate={isPastOnly ? new Date() : undefined}
          onConfirm={date => {
            setIsPickerOpen(false);
            field.onChange(formatTypedDate(toCalendarDate(date)));
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
