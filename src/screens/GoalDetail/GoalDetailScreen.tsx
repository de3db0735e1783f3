import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '@components/IconButton';
import {PanelSegment} from '@components/PanelSegment';
import {Screen} from '@components/screen/Screen';
import {EmptyState} from '@components/states/EmptyState';
import {QueryView} from '@components/states/QueryView';
import {useAppSelector} from '@hooks/useStore';
import {goalStrings} from '@locales/goals';
import {formatClientName, useClient} from '@modules/clients';
import {selectGoalById} from '@modules/goals';
import {useGoalResults} from '@modules/sessions';
import type {StackScreenProps} from '@navigation/types';
import {spacing} from '@styles/tokens';
import {GoalDetailHeader} from './GoalDetailHeader';
import {GoalMenu} from './GoalMenu';
import {GoalResultRow} from './GoalResultRow';

const strings = goalStrings.detail;

export function GoalDetailScreen({
  navigation,
  route,
}: StackScreenProps<'GoalDetail'>): ReactNode {
  const {goalId} = route.params;
  const goal = useAppSelector(state => selectGoalById(state, goalId));
  const client = useClient(goal?.clientId);
  const resultsQuery = useGoalResults(goal?.clientId ?? '');
  const [results, latestFirst] = useMemo(() => {
    const oldestFirst = resultsQuery.data?.get(goalId) ?? [];
    return [oldestFirst, [...oldestFirst].reverse()];
  }, [goalId, resultsQuery.data]);
  if (!goal || !client) {
    return null;
  }

  return (
    <Screen
      title={strings.title}
      subtitle={formatClientName(client)}
      layout="fixed"
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={strings.editGoal}
            onPress={() =>
              navigation.navigate('GoalEdit', {clientId: client.id, goalId})
            }
          />
          <GoalMenu goal={goal} hasResults={results.length > 0} />
        </>
      }>
      <QueryView query={resultsQuery}>
        {() => (
          <FlashList
            data={latestFirst}
            maintainVisibleContentPosition={{disabled: true}}
            contentContainerStyle={styles.listContent}
            ListHeaderComponent={
              <GoalDetailHeader goal={goal} results={results} />
            }
            ListEmptyComponent={
              <EmptyState
                icon="clipboard-text-outline"
                title={strings.emptyHistoryTitle}
                message={strings.emptyHistoryMessage}
              />
            }
            renderItem={({item, index}) => (
              <PanelSegment
                isFirst={index === 0}
                isLast={index === latestFirst.length - 1}>
                <GoalResultRow goal={goal} result={item} />
              </PanelSegment>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: {paddingBottom: spacing.lg},
});
