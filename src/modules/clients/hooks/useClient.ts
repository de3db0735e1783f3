import {useAppSelector} from '@hooks/useStore';
import {selectClientById} from '../slice';
import type {Client} from '../types';

/** Returns undefined without an id, and after the client was deleted. */
export function useClient(
  clientId: string | null | undefined,
): Client | undefined {
  return useAppSelector(state => selectClientById(state, clientId));
}
