import {useMemo, useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {useAppSelector} from '@hooks/useStore';
import {useToday} from '@hooks/useToday';
import {dashboardStrings as strings} from '@locales/dashboard';
import {selectActiveClients} from '@modules/clients';
import {listAttentionItems} from '../helpers/listAttentionItems';
import {selectActiveGoals} from '../selectors';
import type {ResultsByGoalId} from '../types';
import {AttentionRow} from './AttentionRow';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 20;

interface AttentionPanelProps {
  resultsByGoalId: ResultsByGoalId;
}

/** Renders nothing when no date is due and no goal is ready. */
export function AttentionPanel({
  resultsByGoalId,
}: AttentionPanelProps): ReactNode {
  const today = useToday();
  const clients = useAppSelector(selectActiveClients);
  const goals = useAppSelector(selectActiveGoals);
  const [pageCount, setPageCount] = useState(0);
  const itemLists = useMemo(
    () => listAttentionItems({clients, goals, resultsByGoalId, today}),
    [clients, goals, resultsByGoalId, today],
  );
  // Each list is cut separately, so that many due dates cannot hide the goals.
  const visibleItems = itemLists.flatMap(items =>
    items.slice(0, INITIAL_ROW_COUNT + pageCount * ROWS_PER_PAGE),
  );
  const hiddenCount = itemLists.flat().length - visibleItems.length;
  if (visibleItems.length === 0) {
    return null;
  }
  return (
    <Panel title={strings.attentionTitle} isList>
      <RowList>
        {visibleItems.map(item => (
          <AttentionRow key={item.key} item={item} today={today} />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={strings.showMore(hiddenCount)}
            variant="text"
            isCompact
            onPress={() => setPageCount(pageCount + 1)}
          />
        )}
      </RowList>
    </Panel>
  );
}
