import type {AppThunk} from '@store/types';
import {clientTable} from './repository';
import {clientDeleted, clientsLoaded, clientsSaved} from './slice';
import type {Client} from './types';

export function loadClients(): AppThunk {
  return async (dispatch, _getState, {database}) => {
    dispatch(clientsLoaded(await clientTable.select(database)));
  };
}

export function saveClient(client: Client): AppThunk {
  return async (dispatch, _getState, {database}) => {
    const savedClients = [{...client, updatedAt: Date.now()}];
    await database.runTransaction(transaction =>
      clientTable.save(transaction, savedClients),
    );
    dispatch(clientsSaved(savedClients));
  };
}

/** Foreign keys delete the client's other rows. Audio files are not deleted here. */
export function deleteClientRows(clientId: string): AppThunk {
  return async (dispatch, _getState, {database}) => {
    await database.runTransaction(transaction =>
      clientTable.remove(transaction, [clientId]),
    );
    dispatch(clientDeleted(clientId));
  };
}
