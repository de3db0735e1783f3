import {useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import type {FieldFrameProps} from '@components/fields/FieldFrame';
import {SelectField} from '@components/fields/SelectField';
import {clientPickerStrings as strings} from '@locales/clientPicker';
import {formatClientName} from '../helpers/clientName';
import {useClient} from '../hooks/useClient';
import type {Client} from '../types';
import {ClientAvatar} from './ClientAvatar';
import {ClientPickerSheet} from './ClientPickerSheet';

interface ClientFieldProps extends Partial<FieldFrameProps> {
  clientId: string | null | undefined;
  onChange: (client: Client) => void;
}

export function ClientField({
  clientId,
  onChange,
  ...frameProps
}: ClientFieldProps): ReactNode {
  const client = useClient(clientId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={strings.label}
        {...frameProps}
        placeholder={strings.title}
        valueText={client && formatClientName(client)}
        leading={client && <ClientAvatar client={client} size={32} />}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <ClientPickerSheet
          onPick={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
