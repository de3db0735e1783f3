import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useFeedback} from '@components/feedback/FeedbackContext';
import {OverflowMenu} from '@components/overlays/OverflowMenu';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {goalStrings} from '@locales/goals';
import {
  deleteGoal,
  getGoalLabel,
  isGoalActive,
  ReorderGoalsSheet,
  selectClientGoals,
  useGoalStatusChange,
  type Goal,
} from '@modules/goals';

const {deletion, statusActions} = goalStrings;

interface GoalMenuProps {
  goal: Goal;
  hasResults: boolean;
}

export function GoalMenu({goal, hasResults}: GoalMenuProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const changeStatus = useGoalStatusChange();
  const {requestConfirmation, showSnackbar} = useFeedback();
  const [isReordering, setIsReordering] = useState(false);
  const activeGoalCount = useAppSelector(
    state =>
      selectClientGoals(state, goal.clientId).filter(isGoalActive).length,
  );
  const isActive = isGoalActive(goal);

  const deleteAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: deletion.title,
      message: deletion.message,
      confirmLabel: commonStrings.delete,
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteGoal(goal.id));
      showSnackbar({message: deletion.deleted});
      navigation.goBack();
    }
  }, commonStrings.deleteFailed);

  return (
    <>
      <OverflowMenu
        title={getGoalLabel(goal)}
        actions={[
          isActive && {
            label: statusActions.markMet,
            icon: 'check-circle-outline',
            onPress: () => changeStatus(goal, 'met'),
          },
          isActive && {
            label: statusActions.discontinue,
            icon: 'stop-circle-outline',
            onPress: () => changeStatus(goal, 'discontinued'),
          },
          !isActive && {
            label: statusActions.reopen,
            icon: 'restore',
            onPress: () =>
              changeStatus(goal, hasResults ? 'in_progress' : 'not_started'),
          },
          isActive &&
            activeGoalCount > 1 && {
              label: goalStrings.reorder.title,
              icon: 'swap-vertical',
              onPress: () => setIsReordering(true),
            },
          {
            label: deletion.action,
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteAction.run,
          },
        ]}
      />
      {isReordering && (
        <ReorderGoalsSheet
          clientId={goal.clientId}
          onDismiss={() => setIsReordering(false)}
        />
      )}
    </>
  );
}
