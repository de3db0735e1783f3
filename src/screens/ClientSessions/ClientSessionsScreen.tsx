import type {ReactNode} from 'react';
import type {ClientTabProps} from '@navigation/types';
import {ClientTabScreen} from '@screens/ClientDetail/ClientTabScreen';
import {SessionTimeline} from './SessionTimeline';

export function ClientSessionsScreen({
  route,
}: ClientTabProps<'Sessions'>): ReactNode {
  return (
    <ClientTabScreen clientId={route.params.clientId} layout="fixed">
      {client => <SessionTimeline client={client} />}
    </ClientTabScreen>
  );
}
