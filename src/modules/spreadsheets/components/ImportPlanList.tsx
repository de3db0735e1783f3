import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/Button';
import {PanelSegment} from '@components/PanelSegment';
import {SectionHeading} from '@components/SectionHeading';
import {importStrings as strings} from '@locales/spreadsheets';
import {spacing} from '@styles/tokens';
import type {ImportReview} from '../hooks/useImportReview';
import type {
  ImportedGoal,
  ImportPlan,
  ImportProblem,
  PlannedClient,
} from '../types';
import {PlannedClientPanel} from './PlannedClientPanel';
import {ProblemRow} from './ProblemRow';

const COLLAPSED_PROBLEM_COUNT = 4;

type ListItem =
  | {type: 'heading'; title: string}
  | {type: 'problem'; problem: ImportProblem; isFirst: boolean; isLast: boolean}
  | {type: 'showAll'}
  | {type: 'client'; planned: PlannedClient};

interface ImportPlanListProps {
  review: ImportReview;
  header: ReactNode;
  onEditDomain: (goal: ImportedGoal) => void;
}

function listItems(
  {problems, clients}: ImportPlan,
  isExpanded: boolean,
): ListItem[] {
  const items: ListItem[] = [];
  const visibleProblems = isExpanded
    ? problems
    : problems.slice(0, COLLAPSED_PROBLEM_COUNT);
  if (problems.length > 0) {
    items.push({
      type: 'heading',
      title: strings.problemsHeading(problems.length),
    });
  }
  visibleProblems.forEach((problem, index) =>
    items.push({
      type: 'problem',
      problem,
      isFirst: index === 0,
      isLast: index === problems.length - 1,
    }),
  );
  if (visibleProblems.length < problems.length) {
    items.push({type: 'showAll'});
  }
  if (clients.length > 0) {
    items.push({type: 'heading', title: strings.clientsHeading});
  }
  clients.forEach(planned => items.push({type: 'client', planned}));
  return items;
}

/** The problems, then each client as it will be saved. */
export function ImportPlanList({
  review: {plan, excludedClientIds, toggleClient},
  header,
  onEditDomain,
}: ImportPlanListProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);

  function renderItem({item}: {item: ListItem}): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionHeading title={item.title} />
          </View>
        );
      case 'problem':
        return (
          <PanelSegment isFirst={item.isFirst} isLast={item.isLast}>
            <ProblemRow problem={item.problem} />
          </PanelSegment>
        );
      case 'showAll':
        return (
          <PanelSegment isFirst={false} isLast>
            <Button
              label={strings.showAllProblems(plan.problems.length)}
              variant="text"
              isCompact
              onPress={() => setIsExpanded(true)}
            />
          </PanelSegment>
        );
      case 'client':
        return (
          <PlannedClientPanel
            planned={item.planned}
            isIncluded={!excludedClientIds.includes(item.planned.client.id)}
            onToggle={() => toggleClient(item.planned.client.id)}
            onEditDomain={onEditDomain}
          />
        );
    }
  }

  return (
    <FlashList
      data={listItems(plan, isExpanded)}
      getItemType={item => item.type}
      renderItem={renderItem}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  heading: {paddingVertical: spacing.md},
});
