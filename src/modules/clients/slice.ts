import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {indexById} from '@helpers/collections';
import type {RootState} from '@store/types';
import {getSearchText} from './helpers/searchClients';
import type {Client} from './types';

const initialState: Record<string, Client> = {};

export const clientsSlice = createSlice({
  name: 'clients',
  initialState,
  reducers: {
    clientsLoaded: (_state, {payload}: PayloadAction<Client[]>) =>
      indexById(payload),
    clientsSaved(state, {payload}: PayloadAction<Client[]>) {
      Object.assign(state, indexById(payload));
    },
    clientDeleted(state, {payload: clientId}: PayloadAction<string>) {
      delete state[clientId];
    },
  },
});

export const {clientsLoaded, clientsSaved, clientDeleted} =
  clientsSlice.actions;

export function selectClientsById(state: RootState): Record<string, Client> {
  return state.clients;
}

export function selectClientById(
  state: RootState,
  clientId: string | null | undefined,
): Client | undefined {
  return clientId ? state.clients[clientId] : undefined;
}

/** Sorted by name. */
export const selectClients: (state: RootState) => Client[] = createSelector(
  selectClientsById,
  clientsById =>
    Object.values(clientsById)
      .map(client => ({client, sortKey: getSearchText(client)}))
      .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
      .map(({client}) => client),
);

export const selectActiveClients: (state: RootState) => Client[] =
  createSelector(selectClients, clients =>
    clients.filter(client => client.status === 'active'),
  );
