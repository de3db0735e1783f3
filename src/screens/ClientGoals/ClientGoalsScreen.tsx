import type {ReactNode} from 'react';
import type {ClientTabProps} from '@navigation/types';
import {ClientTabScreen} from '@screens/ClientDetail/ClientTabScreen';

export function ClientGoalsScreen({route}: ClientTabProps<'Goals'>): ReactNode {
  return (
    <ClientTabScreen clientId={route.params.clientId}>
      {() => null}
    </ClientTabScreen>
  );
}
