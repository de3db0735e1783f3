import {createContext} from 'react';
import {useRequiredContext} from '@hooks/useRequiredContext';
import type {Database} from './types';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
