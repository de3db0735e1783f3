import type {ReactNode} from 'react';
import type {ClientTabProps} from '@navigation/types';
import {ClientTabScreen} from '@screens/ClientDetail/ClientTabScreen';
import {ClientGoalList} from './ClientGoalList';
import {SessionStarter} from './SessionStarter';

export function ClientGoalsScreen({route}: ClientTabProps<'Goals'>): ReactNode {
  return (
    <ClientTabScreen clientId={route.params.clientId}>
      {client => (
        <>
          <SessionStarter client={client} />
          <ClientGoalList client={client} />
        </>
      )}
    </ClientTabScreen>
  );
}
