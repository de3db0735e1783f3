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

/** Keeps the clients whose name or diagnoses contain every word of `query`. */
export function searchClients(clients: Client[], query: string): Client[] {
  const words = normalizeSearchText(query).split(' ');
  return clients.filter(client => {
    const searchText = getSearchText(client);
    return words.every(word => searchText.includes(word));
  });
}
