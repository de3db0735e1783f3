import {useState, type ReactNode} from 'react';
import {useDatabase} from '@database/DatabaseContext';
import {createClient, useClient, type Client} from '@modules/clients';
import type {StackScreenProps} from '@navigation/types';
import {ClientForm} from './ClientForm';

export function ClientEditScreen({
  navigation,
  route,
}: StackScreenProps<'ClientEdit'>): ReactNode {
  const database = useDatabase();
  const savedClient = useClient(route.params?.clientId);
  const isNew = route.params?.clientId === undefined;

  function createBlankClient(fields?: Partial<Client>): Client {
    return createClient(
      {id: database.createId(), firstName: '', ...fields},
      Date.now(),
    );
  }

  const [client, setClient] = useState(
    () => savedClient ?? createBlankClient(),
  );

  return (
    <ClientForm
      key={client.id}
      client={client}
      isNew={isNew}
      onDone={() =>
        isNew
          ? navigation.replace('ClientDetail', {clientId: client.id})
          : navigation.goBack()
      }
      onAddAnother={({setting, siteName, servicePeriod}) =>
        setClient(createBlankClient({setting, siteName, servicePeriod}))
      }
    />
  );
}
