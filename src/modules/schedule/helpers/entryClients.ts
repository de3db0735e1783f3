import type {Client} from '@modules/clients';

export function listClients(
  clientIds: string[],
  clientsById: Record<string, Client>,
): Client[] {
  return clientIds.flatMap(clientId => clientsById[clientId] ?? []);
}

export function listActiveClients(
  clientIds: string[],
  clientsById: Record<string, Client>,
): Client[] {
  return listClients(clientIds, clientsById).filter(
    client => client.status === 'active',
  );
}
