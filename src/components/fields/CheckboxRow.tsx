import type {ReactNode} from 'react';
import {Icon} from '../Icon';
import {ListRow, type ListRowProps} from '../ListRow';

interface CheckboxRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'numberOfLines'
> {
  isChecked: boolean;
  isDisabled?: boolean;
  onToggle: () => void;
}

export function CheckboxRow({
  isChecked,
  isDisabled,
  onToggle,
  ...rowProps
}: CheckboxRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      accessibilityLabel={rowProps.title}
      touchableProps={{
        role: 'checkbox',
        'aria-checked': isChecked,
        accessibilityHint: rowProps.subtitle,
        disabled: isDisabled,
      }}
      trailing={
        <Icon
          name={isChecked ? 'check-circle' : 'circle-outline'}
          size={26}
          color={isChecked ? 'primary' : 'outline'}
        />
      }
      onPress={onToggle}
    />
  );
}
