import {useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {Chip} from '@components/fields/Chip';
import type {IconName} from '@components/Icon';
import {ActionSheet} from '@components/overlays/ActionSheet';

interface OptionButtonProps<Value> {
  title: string;
  icon: IconName;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A chip that shows the chosen option and opens the list of options. */
export function OptionButton<Value>({
  title,
  icon,
  options,
  value,
  onChange,
}: OptionButtonProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = options.find(option => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        role="button"
        label={label}
        accessibilityLabel={`${title}, ${label}`}
        icon={icon}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen && (
        <ActionSheet
          title={title}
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
