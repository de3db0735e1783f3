import type {ReactNode} from 'react';
import {BottomSheet} from '@components/overlays/BottomSheet';
import type {DateTimePickerProps} from '@services/types';
import {DateTimeWheel} from './DateTimeWheel';

/** The iOS picker is an inline view, so the app presents it. */
export function DateTimeSheet({
  title,
  onDismiss,
  ...wheelProps
}: DateTimePickerProps): ReactNode {
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <DateTimeWheel {...wheelProps} />
    </BottomSheet>
  );
}
