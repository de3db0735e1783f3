import type {ReactNode} from 'react';
import type {ClientTabProps} from '@navigation/types';
import {ClientTabScreen} from '@screens/ClientDetail/ClientTabScreen';

export function ClientMluScreen({route}: ClientTabProps<'Mlu'>): ReactNode {
  return (
    <ClientTabScreen clientId={route.params.clientId}>
      {() => null}
    </ClientTabScreen>
  );
}
