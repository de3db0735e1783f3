import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {Screen} from '@components/screen/Screen';
import {EmptyState} from '@components/states/EmptyState';
import {QueryView} from '@components/states/QueryView';
import {useAppSelector} from '@hooks/useStore';
import {homeProgramStrings as strings} from '@locales/homeProgram';
import {ClientField, useClient} from '@modules/clients';
import {useHomeProgram} from '@modules/documents';
import {isGoalActive, selectClientGoals} from '@modules/goals';
import type {StackScreenProps} from '@navigation/types';
import {HomeProgramEditor} from './HomeProgramEditor';

export function HomeProgramScreen({
  navigation,
  route,
}: StackScreenProps<'HomeProgram'>): ReactNode {
  const query = useHomeProgram(route.params?.homeProgramId);
  const program = query.data ?? null;
  const client = useClient(program?.clientId ?? route.params?.clientId);
  const goals = useAppSelector(state =>
    selectClientGoals(state, client?.id),
  ).filter(goal => isGoalActive(goal) || program?.goalIds.includes(goal.id));
  const chooseClient = (clientId: string): void =>
    navigation.setParams({clientId});

  if (query.status === 'ready' && client && (program || goals.length > 0)) {
    return (
      <HomeProgramEditor
        key={client.id}
        client={client}
        goals={goals}
        program={program}
        onChangeClient={chooseClient}
      />
    );
  }

  return (
    <Screen title={strings.title}>
      <QueryView query={query}>
        {() => (
          <>
            <ClientField
              clientId={client?.id}
              onChange={({id}) => chooseClient(id)}
            />
            {client ? (
              <EmptyState
                icon="target"
                title={strings.noGoalsTitle}
                message={strings.noGoalsMessage(client.firstName)}>
                <Button
                  label={strings.addGoal}
                  icon="plus"
                  onPress={() =>
                    navigation.navigate('GoalEdit', {clientId: client.id})
                  }
                />
              </EmptyState>
            ) : (
              <EmptyState
                icon="home-heart"
                title={strings.noClientTitle}
                message={strings.noClientMessage}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
