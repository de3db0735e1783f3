import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {Panel} from '@components/Panel';
import {Touchable} from '@components/Touchable';
import {useToday} from '@hooks/useToday';
import {goalStrings} from '@locales/goals';
import {describeGoalProgress, GoalOverview} from '@modules/caseload';
import {getGoalLabel, useGoalStatusChange, type Goal} from '@modules/goals';
import {isReadyToMarkMet, type GoalResult} from '@modules/sessions';

const strings = goalStrings.statusActions;

interface GoalCardProps {
  goal: Goal;
  results: GoalResult[];
}

export function GoalCard({goal, results}: GoalCardProps): ReactNode {
  const navigation = useNavigation();
  const changeStatus = useGoalStatusChange();
  const progress = describeGoalProgress(goal, results, useToday());
  return (
    <Panel>
      <Touchable
        aria-label={progress.accessibilityLabel}
        onPress={() => navigation.navigate('GoalDetail', {goalId: goal.id})}>
        <GoalOverview goal={goal} progress={progress} numberOfLines={3} />
      </Touchable>
      {isReadyToMarkMet(goal, results) && (
        <Button
          label={strings.markMet}
          accessibilityLabel={strings.markMetLabel(getGoalLabel(goal))}
          icon="check"
          variant="tonal"
          isCompact
          onPress={() => changeStatus(goal, 'met')}
        />
      )}
    </Panel>
  );
}
