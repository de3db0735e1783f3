import type {ReactNode} from 'react';
import type {ClientTabProps} from '@navigation/types';
import {ClientTabScreen} from '@screens/ClientDetail/ClientTabScreen';

export function ClientProgressScreen({
  route,
}: ClientTabProps<'Progress'>): ReactNode {
  return (
    <ClientTabScreen clientId={route.params.clientId}>
      {() => null}
    </ClientTabScreen>
  );
}
