import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {useRef, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {commonStrings} from '@locales/common';
import type {DateTimePickerProps} from '@services/types';

const PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

/** Like the system picker, it keeps the parts of `value` that `mode` does not edit. */
export function DateTimeInput({
  mode,
  title,
  value,
  minimumDate = new Date(0),
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);

  function confirmValue(): void {
    if (input.current?.reportValidity()) {
      const texts = {
        date: format(value, PATTERNS.date),
        time: format(value, PATTERNS.time),
        [mode]: input.current.value,
      };
      onConfirm(
        parse(
          `${texts.date} ${texts.time}`,
          `${PATTERNS.date} ${PATTERNS.time}`,
          value,
        ),
      );
    }
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label={commonStrings.done} onPress={confirmValue} />}>
      <input
        ref={input}
        className="picker-input"
        aria-label="System picker"
        required
        type={mode}
        defaultValue={format(value, PATTERNS[mode])}
        min={mode === 'date' ? format(minimumDate, PATTERNS.date) : undefined}
        max={
          mode === 'date' && maximumDate
            ? format(maximumDate, PATTERNS.date)
            : undefined
        }
      />
    </BottomSheet>
  );
}
