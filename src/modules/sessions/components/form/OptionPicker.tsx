import {useState, type ReactNode} from 'react';
import {Keyboard, type StyleProp, type ViewStyle} from 'react-native';
import {Chip} from '@components/fields/Chip';
import {SelectField} from '@components/fields/SelectField';
import type {IconName} from '@components/Icon';
import {ActionSheet} from '@components/overlays/ActionSheet';

interface OptionPickerProps<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  /** Draws a chip with this icon in place of a labelled field. */
  chipIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** Shows the chosen option and opens the list of options. */
export function OptionPicker<Value>({
  label,
  options,
  value,
  onChange,
  chipIcon,
  style,
}: OptionPickerProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = options.find(option => option.value === value)?.label ?? '';

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      {chipIcon ? (
        <Chip
          role="button"
          label={valueText}
          accessibilityLabel={`${label}, ${valueText}`}
          icon={chipIcon}
          onPress={openSheet}
        />
      ) : (
        <SelectField
          label={label}
          valueText={valueText}
          onPress={openSheet}
          style={style}
        />
      )}
      {isSheetOpen && (
        <ActionSheet
          title={label}
          actions={options.map(option => ({
            label: option.label,
            isSelected: option.value === value,
            onPress: () => onChange(option.value),
          }))}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
