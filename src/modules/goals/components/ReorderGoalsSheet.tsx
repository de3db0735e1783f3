import type {ReactNode} from 'react';
import {IconButton} from '@components/IconButton';
import {ListRow} from '@components/ListRow';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {RowList} from '@components/RowList';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {clinicalTerms} from '@locales/clinicalTerms';
import {goalStrings} from '@locales/goals';
import {getGoalLabel, isGoalActive} from '../helpers/goalRules';
import {selectClientGoals} from '../slice';
import {swapGoals} from '../thunks';
import type {Goal} from '../types';

const strings = goalStrings.reorder;

interface ReorderGoalsSheetProps {
  clientId: string;
  onDismiss: () => void;
}

/** Lists the active goals. Each move is saved at once. */
export function ReorderGoalsSheet({
  clientId,
  onDismiss,
}: ReorderGoalsSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const goals = useAppSelector(state =>
    selectClientGoals(state, clientId),
  ).filter(isGoalActive);
  const moveAction = useAsyncAction(async (goal: Goal, toIndex: number) => {
    const displacedGoal = goals[toIndex];
    if (displacedGoal) {
      await dispatch(swapGoals(goal, displacedGoal));
    }
  }, strings.failed);

  return (
    <BottomSheet
      title={strings.title}
      subtitle={strings.subtitle}
      onDismiss={onDismiss}>
      <RowList>
        {goals.map((goal, index) => (
          <ListRow
            key={goal.id}
            title={getGoalLabel(goal)}
            subtitle={clinicalTerms.domains[goal.domain]}
            numberOfLines={2}
            action={
              <>
                <IconButton
                  icon="arrow-up"
                  variant="subtle"
                  label={strings.moveUp(getGoalLabel(goal))}
                  isDisabled={index === 0}
                  onPress={() => moveAction.run(goal, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  variant="subtle"
                  label={strings.moveDown(getGoalLabel(goal))}
                  isDisabled={index === goals.length - 1}
                  onPress={() => moveAction.run(goal, index + 1)}
                />
              </>
            }
          />
        ))}
      </RowList>
    </BottomSheet>
  );
}
