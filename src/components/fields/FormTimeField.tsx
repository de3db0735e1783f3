import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {useState, type ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {formatTimeOfDay} from '@helpers/dateFormats';
import {useServices} from '@services/ServicesContext';
import type {FieldFrameProps} from './FieldFrame';
import {SelectField} from './SelectField';

// A day without a daylight-saving change, on which every time exists.
const REFERENCE_DATE = new Date(2001, 0, 15);

interface FormTimeFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldFrameProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** The form value is a local `HH:mm` time. */
export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...frameProps
}: FormTimeFieldProps<Values, Output>): ReactNode {
  const {DateTimePicker} = useServices();
  const {field, fieldState} = useController({control, name});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = parse(field.value, 'HH:mm', REFERENCE_DATE);
  return (
    <>
      <SelectField
        {...frameProps}
        icon="clock-outline"
        valueText={formatTimeOfDay(time.getTime())}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={frameProps.label}
          value={time}
          onConfirm={date => {
            setIsPickerOpen(false);
            field.onChange(format(date, 'HH:mm'));
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
