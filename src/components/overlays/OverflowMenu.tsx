import {useState, type ReactNode} from 'react';
import {commonStrings} from '@locales/common';
import type {IconName} from '../Icon';
import {IconButton} from '../IconButton';
import {ActionSheet, type ActionSheetProps} from './ActionSheet';

interface OverflowMenuProps extends Omit<ActionSheetProps, 'onDismiss'> {
  icon?: IconName;
  /** The button's accessible name. */
  label?: string;
}

export function OverflowMenu({
  icon = 'dots-horizontal',
  label = commonStrings.moreOptions,
  ...sheetProps
}: OverflowMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet {...sheetProps} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
