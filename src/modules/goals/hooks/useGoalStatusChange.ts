import {useSnackbar} from '@components/feedback/FeedbackContext';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {goalStrings} from '@locales/goals';
import {applyGoalStatus} from '../helpers/goalRules';
import {restoreGoalStatus, saveGoals} from '../thunks';
import type {Goal, GoalStatus} from '../types';

const strings = goalStrings.statusActions;

/** Saves a goal's new status and offers Undo. */
export function useGoalStatusChange(): (
  goal: Goal,
  status: GoalStatus,
) => Promise<void> {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const undoAction = useAsyncAction(
    (goal: Goal) => dispatch(restoreGoalStatus(goal)),
    strings.failed,
  );
  return useAsyncAction(async (goal: Goal, status: GoalStatus) => {
    await dispatch(saveGoals([applyGoalStatus(goal, status, Date.now())]));
    showSnackbar({
      message: strings.changed[status],
      action: {label: commonStrings.undo, onPress: () => undoAction.run(goal)},
    });
  }, strings.failed).run;
}
