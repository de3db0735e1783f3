import {useState, type ReactNode} from 'react';
import {useAppSelector} from '@hooks/useStore';
import {useClient} from '@modules/clients';
import {selectGoalById} from '@modules/goals';
import type {StackScreenProps} from '@navigation/types';
import {createGoalBankExit} from './createGoalBankExit';
import {GoalForm} from './GoalForm';

export function GoalEditScreen({
  navigation,
  route,
}: StackScreenProps<'GoalEdit'>): ReactNode {
  const {clientId, goalId, initialValues} = route.params;
  const client = useClient(clientId);
  const savedGoal = useAppSelector(state => selectGoalById(state, goalId));
  const [addedGoalCount, setAddedGoalCount] = useState(0);
  const isFromGoalBank = Boolean(initialValues?.templateId);
  if (!client) {
    return null;
  }

  return (
    <GoalForm
      key={addedGoalCount}
      client={client}
      goal={savedGoal ?? initialValues ?? {}}
      onDone={() =>
        isFromGoalBank
          ? navigation.dispatch(
              createGoalBankExit(navigation.getState(), clientId),
            )
          : navigation.goBack()
      }
      onAddAnother={() =>
        isFromGoalBank
          ? navigation.popTo('GoalBank', {clientId})
          : setAddedGoalCount(addedGoalCount + 1)
      }
      onOpenGoalBank={
        savedGoal || isFromGoalBank
          ? undefined
          : () => navigation.replace('GoalBank', {clientId})
      }
    />
  );
}
