import {weakMapMemoize} from '@reduxjs/toolkit';
import {normalizeSearchText} from '@helpers/text';
import type {Client} from '../types';
import {formatClientName} from './clientName';

/** The name comes first, so the text also serves as the sort key. */
export const getSearchText = weakMapMemoize((client: Client): string =>
  normalizeSearchText(
    [formatClientName(client), ...client.diagnoses].join(' '),
  ),
);

/** Returns a predicate: the client's name or diagnoses contain every word of `query`. */
export function createClientMatcher(
  query: string,
): (client: Client) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return client => {
    const searchText = getSearchText(client);
    return words.every(word => searchText.includes(word));
  };
}

export function searchClients(clients: Client[], query: string): Client[] {
  return clients.filter(createClientMatcher(query));
}
