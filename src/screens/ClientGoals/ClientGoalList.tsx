import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {Row} from '@components/Row';
import {SectionHeading} from '@components/SectionHeading';
import {EmptyState} from '@components/states/EmptyState';
import {QueryView} from '@components/states/QueryView';
import {useAppSelector} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {goalStrings} from '@locales/goals';
import type {Client} from '@modules/clients';
import {
  isGoalActive,
  ReorderGoalsSheet,
  selectClientGoals,
  type Goal,
} from '@modules/goals';
import {useGoalResults} from '@modules/sessions';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';
import {GoalCard} from './GoalCard';

const strings = goalStrings.list;

export function ClientGoalList({client}: {client: Client}): ReactNode {
  const clientId = client.id;
  const navigation = useNavigation();
  const goals = useAppSelector(state => selectClientGoals(state, clientId));
  const resultsQuery = useGoalResults(clientId);
  const [isReordering, setIsReordering] = useState(false);
  const activeGoals = goals.filter(isGoalActive);
  const closedGoals = goals.filter(goal => !isGoalActive(goal));

  const addGoal = (): void => navigation.navigate('GoalEdit', {clientId});
  const openGoalBank = (): void => navigation.navigate('GoalBank', {clientId});

  function renderCards(cardGoals: Goal[]): ReactNode {
    return cardGoals.map(goal => (
      <GoalCard
        key={goal.id}
        goal={goal}
        results={resultsQuery.data?.get(goal.id) ?? []}
      />
    ));
  }

  if (goals.length === 0) {
    return (
      <EmptyState
        icon="target"
        title={strings.emptyTitle}
        message={strings.emptyMessage(client.firstName)}>
        <Button
          label={strings.addGoal}
          icon="plus"
          variant="tonal"
          onPress={addGoal}
        />
        <Button
          label={strings.goalBank}
          variant="text"
          onPress={openGoalBank}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Row isWrapping isSpaceBetween style={styles.heading}>
        <AppText role="heading" variant="heading">
          {strings.heading}
        </AppText>
        <Row style={layoutStyles.shrink}>
          <Button
            label={strings.goalBank}
            variant="surface"
            isCompact
            onPress={openGoalBank}
            style={layoutStyles.shrink}
          />
          <Button
            label={commonStrings.add}
            accessibilityLabel={strings.addGoal}
            icon="plus"
            variant="surface"
            isCompact
            onPress={addGoal}
          />
        </Row>
      </Row>
      <QueryView query={resultsQuery}>
        {() => (
          <>
            {renderCards(activeGoals)}
            {activeGoals.length === 0 && (
              <AppText variant="bodySmall" color="onSurfaceVariant">
                {strings.noActiveGoals}
              </AppText>
            )}
            {activeGoals.length > 1 && (
              <Button
                label={goalStrings.reorder.title}
                icon="swap-vertical"
                variant="text"
                isCompact
                onPress={() => setIsReordering(true)}
              />
            )}
            {closedGoals.length > 0 && (
              <SectionHeading title={strings.closedHeading} />
            )}
            {renderCards(closedGoals)}
          </>
        )}
      </QueryView>
      {isReordering && (
        <ReorderGoalsSheet
          clientId={clientId}
          onDismiss={() => setIsReordering(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {marginVertical: -spacing.xs, rowGap: 0},
});
