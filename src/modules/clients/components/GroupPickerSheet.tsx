import {useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {CheckboxRow} from '@components/fields/CheckboxRow';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {toggleItem} from '@helpers/collections';
import {clientPickerStrings as strings} from '@locales/clientPicker';
import {MAX_GROUP_SIZE} from '../types';
import {ClientSearchList} from './ClientSearchList';

interface GroupPickerSheetProps {
  title: string;
  confirmLabel: string;
  initialClientIds?: string[];
  /** Called after `onDismiss`, with one to eight ids in the order they were chosen. */
  onConfirm: (clientIds: string[]) => void;
  onDismiss: () => void;
}

export function GroupPickerSheet({
  title,
  confirmLabel,
  initialClientIds,
  onConfirm,
  onDismiss,
}: GroupPickerSheetProps): ReactNode {
  const [clientIds, setClientIds] = useState(initialClientIds ?? []);
  const isFull = clientIds.length >= MAX_GROUP_SIZE;
  return (
    <BottomSheet
      title={title}
      subtitle={
        isFull
          ? strings.limitReached(MAX_GROUP_SIZE)
          : strings.selectedCount(clientIds.length)
      }
      isFixed
      onDismiss={onDismiss}
      footer={
        <Button
          label={confirmLabel}
          isDisabled={clientIds.length === 0}
          onPress={() => {
            onDismiss();
            onConfirm(clientIds);
          }}
        />
      }>
      <ClientSearchList
        onDismiss={onDismiss}
        pinnedClientIds={initialClientIds}
        renderRow={({id}, rowProps) => (
          <CheckboxRow
            {...rowProps}
            isChecked={clientIds.includes(id)}
            isDisabled={isFull && !clientIds.includes(id)}
            onToggle={() => setClientIds(ids => toggleItem(ids, id))}
          />
        )}
      />
    </BottomSheet>
  );
}
