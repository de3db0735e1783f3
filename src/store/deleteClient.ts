import {deleteClientRows} from '@modules/clients';
import {deleteOrphanedAudio} from '@modules/fluency';
import type {AppThunk} from './types';

/** Deletes a client with all of their records and recordings. */
export function deleteClient(clientId: string): AppThunk {
  return async dispatch => {
    await dispatch(deleteClientRows(clientId));
    await dispatch(deleteOrphanedAudio());
  };
}
