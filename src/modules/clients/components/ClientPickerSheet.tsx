import type {ReactNode} from 'react';
import {ListRow} from '@components/ListRow';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {clientPickerStrings} from '@locales/clientPicker';
import type {Client} from '../types';
import {ClientSearchList} from './ClientSearchList';

interface ClientPickerSheetProps {
  title?: string;
  excludedClientIds?: string[];
  /** Called after `onDismiss`. */
  onPick: (client: Client) => void;
  onDismiss: () => void;
}

export function ClientPickerSheet({
  title = clientPickerStrings.title,
  excludedClientIds,
  onPick,
  onDismiss,
}: ClientPickerSheetProps): ReactNode {
  return (
    <BottomSheet title={title} isFixed onDismiss={onDismiss}>
      <ClientSearchList
        onDismiss={onDismiss}
        excludedClientIds={excludedClientIds}
        renderRow={(client, rowProps) => (
          <ListRow
            {...rowProps}
            accessibilityLabel={rowProps.title}
            touchableProps={{accessibilityHint: rowProps.subtitle}}
            onPress={() => {
              onDismiss();
              onPick(client);
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
