import type {ReactNode} from 'react';
import type {ClientTabProps} from '@navigation/types';
import {ClientTabScreen} from '@screens/ClientDetail/ClientTabScreen';
import {ProgressContent} from './ProgressContent';

export function ClientProgressScreen({
  route,
}: ClientTabProps<'Progress'>): ReactNode {
  return (
    <ClientTabScreen clientId={route.params.clientId}>
      {client => <ProgressContent client={client} />}
    </ClientTabScreen>
  );
}
