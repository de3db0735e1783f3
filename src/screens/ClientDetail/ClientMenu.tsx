import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {OverflowMenu} from '@components/overlays/OverflowMenu';
import {clientStrings} from '@locales/clients';
import {
  formatClientName,
  useToggleDischarge,
  type Client,
} from '@modules/clients';
import {useDeleteClient} from './useDeleteClient';

const strings = clientStrings.detail;

interface ClientMenuProps {
  client: Client;
  onOpenProfile: () => void;
}

export function ClientMenu({
  client,
  onOpenProfile,
}: ClientMenuProps): ReactNode {
  const navigation = useNavigation();
  const toggleDischarge = useToggleDischarge(client);
  const deleteClient = useDeleteClient(client);
  const params = {clientId: client.id};
  const isActive = client.status === 'active';
  return (
    <OverflowMenu
      title={formatClientName(client)}
      actions={[
        {
          label: strings.profile,
          icon: 'card-account-details-outline',
          onPress: onOpenProfile,
        },
        {
          label: strings.homePrograms,
          icon: 'home-heart',
          onPress: () => navigation.navigate('HomePrograms', params),
        },
        {
          label: strings.soapNote,
          icon: 'note-text-outline',
          onPress: () => navigation.navigate('SoapNote', params),
        },
        {
          label: strings.ddk,
          icon: 'metronome',
          onPress: () => navigation.navigate('DdkCalculator', params),
        },
        {
          label: strings.progressReport,
          icon: 'file-chart-outline',
          onPress: () => navigation.navigate('ProgressReport', params),
        },
        {
          label: strings.exportData,
          icon: 'tray-arrow-up',
          onPress: () => navigation.navigate('SpreadsheetExport', params),
        },
        {
          label: isActive ? strings.discharge : strings.reactivate,
          icon: isActive ? 'archive-outline' : 'account-reactivate-outline',
          onPress: toggleDischarge,
        },
        {
          label: clientStrings.deletion.action,
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: deleteClient,
        },
      ]}
    />
  );
}
