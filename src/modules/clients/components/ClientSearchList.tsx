import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {SearchField} from '@components/fields/SearchField';
import {Separator} from '@components/Separator';
import {EmptyState} from '@components/states/EmptyState';
import {joinDetails} from '@helpers/text';
import {useAppSelector} from '@hooks/useStore';
import {useToday} from '@hooks/useToday';
import {clientPickerStrings as strings} from '@locales/clientPicker';
import type {ListRowProps} from '@components/ListRow';
import {formatClientName} from '../helpers/clientName';
import {describeClient} from '../helpers/describeClient';
import {searchClients} from '../helpers/searchClients';
import {selectClients} from '../slice';
import {CLIENT_STATUSES, type Client} from '../types';
import {ClientAvatar} from './ClientAvatar';

interface ClientSearchListProps {
  excludedClientIds?: string[];
  pinnedClientIds?: string[];
  /** Closes the sheet that holds the list. */
  onDismiss: () => void;
  renderRow: (
    client: Client,
    rowProps: Pick<
      ListRowProps,
      'title' | 'subtitle' | 'leading' | 'numberOfLines'
    >,
  ) => ReactElement;
}

/** A searchable list of the pinned clients, then the active ones, then the discharged ones. */
export function ClientSearchList({
  excludedClientIds,
  pinnedClientIds,
  renderRow,
  onDismiss,
}: ClientSearchListProps): ReactNode {
  const navigation = useNavigation();
  const allClients = useAppSelector(selectClients);
  const today = useToday();
  const [query, setQuery] = useState('');
  const clients = useMemo(() => {
    const getRank = ({id, status}: Client): number =>
      pinnedClientIds?.includes(id) ? -1 : CLIENT_STATUSES.indexOf(status);
    return searchClients(allClients, query)
      .filter(client => !excludedClientIds?.includes(client.id))
      .sort((first, second) => getRank(first) - getRank(second));
  }, [allClients, excludedClientIds, pinnedClientIds, query]);

  return (
    <>
      <SearchField
        label={strings.search}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={clients}
        keyExtractor={client => client.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <EmptyState
            icon="account-search-outline"
            title={query ? strings.noMatchesTitle : strings.noClientsTitle}
            message={
              query ? strings.noMatchesMessage : strings.noClientsMessage
            }>
            {!query && (
              <Button
                label={strings.addClient}
                icon="plus"
                variant="tonal"
                onPress={() => {
                  onDismiss();
                  navigation.navigate('ClientEdit');
                }}
              />
            )}
          </EmptyState>
        }
        renderItem={({item: client}) =>
          renderRow(client, {
            title: formatClientName(client),
            subtitle: joinDetails([
              describeClient(client, today),
              client.status === 'discharged' && strings.discharged,
            ]),
            leading: <ClientAvatar client={client} />,
            numberOfLines: 1,
          })
        }
      />
    </>
  );
}
