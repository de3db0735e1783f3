import type {ReactNode} from 'react';
import {Banner} from '@components/Banner';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {LoadErrorState} from '@components/states/LoadErrorState';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {sessionStrings} from '@locales/sessions';
import {
  applyGoalStatus,
  getGoalLabel,
  saveGoals,
  selectClientGoals,
  type Goal,
} from '@modules/goals';
import {countSessionsAtTarget, isReadyToMarkMet} from '../../helpers/mastery';
import {useGoalResults} from '../../hooks/useGoalResults';

const strings = sessionStrings.summary;

interface MasteryBannersProps {
  clientId: string;
  sessionId: string;
}

/** Offers Mark met for each goal that this session, its latest, brought to criterion. */
export function MasteryBanners({
  clientId,
  sessionId,
}: MasteryBannersProps): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const goals = useAppSelector(state => selectClientGoals(state, clientId));
  const query = useGoalResults(clientId);
  const undoAction = useAsyncAction((goal: Goal) =>
    dispatch(saveGoals([goal])),
  );
  const markMetAction = useAsyncAction(async (goal: Goal) => {
    await dispatch(saveGoals([applyGoalStatus(goal, 'met', Date.now())]));
    showSnackbar({
      message: strings.markedMet,
      action: {label: commonStrings.undo, onPress: () => undoAction.run(goal)},
    });
  });

  if (query.status === 'error') {
    return <LoadErrorState onRetry={query.retry} />;
  }
  return goals.map(goal => {
    const results = query.data?.get(goal.id) ?? [];
    const label = getGoalLabel(goal);
    return (
      results.at(-1)?.sessionId === sessionId &&
      isReadyToMarkMet(goal, results) && (
        <Banner
          key={goal.id}
          tone="success"
          icon="flag-checkered"
          title={label}
          message={strings.reachedTarget(countSessionsAtTarget(goal, results))}
          action={{
            label: strings.markMet,
            accessibilityLabel: strings.markGoalMet(label),
            onPress: () => markMetAction.run(goal),
          }}
        />
      )
    );
  });
}
