import {useMemo, type PropsWithChildren, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {EmptyState} from '@components/states/EmptyState';
import {useIsPainted} from '@hooks/useIsPainted';
import {useAppSelector} from '@hooks/useStore';
import {progressStrings as strings} from '@locales/progress';
import {sessionStrings} from '@locales/sessions';
import type {Client} from '@modules/clients';
import {isGoalActive, selectClientGoals} from '@modules/goals';
import type {GoalResult} from '@modules/sessions';
import {GoalChartPanel} from './GoalChartPanel';
import {UnchartedGoalPanel} from './UnchartedGoalPanel';

const FIRST_FRAME_PANEL_COUNT = 2;

interface GoalProgressListProps extends PropsWithChildren {
  client: Client;
  resultsByGoalId: Map<string, GoalResult[]>;
  sinceDate: number | null;
  onShowAll: () => void;
  onAddGoal: () => void;
  onStartSession: () => void;
}

/**
 * One panel per goal, active goals first, then `children`. Whatever is below
 * the fold renders after the first frame.
 */
export function GoalProgressList({
  client,
  resultsByGoalId,
  sinceDate,
  onShowAll,
  onAddGoal,
  onStartSession,
  children,
}: GoalProgressListProps): ReactNode {
  const goals = useAppSelector(state => selectClientGoals(state, client.id));
  const isPainted = useIsPainted();
  const entries = useMemo(
    () =>
      [
        ...goals.filter(isGoalActive),
        ...goals.filter(
          goal => !isGoalActive(goal) && resultsByGoalId.has(goal.id),
        ),
      ].map(goal => {
        const allResults = resultsByGoalId.get(goal.id) ?? [];
        return {
          goal,
          results: allResults.filter(
            ({date}) => sinceDate === null || date >= sinceDate,
          ),
          lastDate: allResults.at(-1)?.date,
        };
      }),
    [goals, resultsByGoalId, sinceDate],
  );

  function renderGoals(): ReactNode {
    if (entries.length === 0) {
      return (
        <EmptyState
          icon="chart-line"
          title={strings.noGoalsTitle}
          message={strings.noGoalsMessage(client.firstName)}>
          <Button label={strings.addGoal} icon="plus" onPress={onAddGoal} />
        </EmptyState>
      );
    }
    if (resultsByGoalId.size === 0) {
      return (
        <EmptyState
          icon="chart-line"
          title={strings.noResults}
          message={strings.noTrialsMessage}>
          <Button
            label={sessionStrings.startSession}
            icon="play"
            onPress={onStartSession}
          />
        </EmptyState>
      );
    }
    return entries
      .slice(0, isPainted ? undefined : FIRST_FRAME_PANEL_COUNT)
      .map(({goal, results, lastDate}) =>
        results.length > 0 ? (
          <GoalChartPanel key={goal.id} goal={goal} results={results} />
        ) : (
          <UnchartedGoalPanel
            key={goal.id}
            goal={goal}
            lastDate={lastDate}
            onShowAll={onShowAll}
          />
        ),
      );
  }

  return (
    <>
      {renderGoals()}
      {isPainted && children}
    </>
  );
}
