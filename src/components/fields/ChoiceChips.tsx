import type {ReactNode} from 'react';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

export interface ChoiceChipsProps<Value> extends FieldFrameProps {
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
  /** When given, pressing the selected chip clears the choice. */
  onClear?: () => void;
}

/** A single choice. */
export function ChoiceChips<Value extends string | number>({
  options,
  getOptionLabel,
  value,
  onChange,
  onClear,
  ...frameProps
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <ChipRow role="radiogroup" aria-label={frameProps.label}>
        {options.map(option => (
          <Chip
            key={option}
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() =>
              option === value && onClear ? onClear() : onChange(option)
            }
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
