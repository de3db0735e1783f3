import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {formatShortDate} from '@helpers/dateFormats';
import {useToday} from '@hooks/useToday';
import {progressStrings as strings} from '@locales/progress';
import {getGoalLabel, type Goal} from '@modules/goals';

interface UnchartedGoalPanelProps {
  goal: Goal;
  /** The date of the goal's latest trial, which is before the range. */
  lastDate: number | undefined;
  onShowAll: () => void;
}

export function UnchartedGoalPanel({
  goal,
  lastDate,
  onShowAll,
}: UnchartedGoalPanelProps): ReactNode {
  const today = useToday();
  const label = getGoalLabel(goal);
  return (
    <Panel isList>
      <ListRow
        title={label}
        subtitle={
          lastDate === undefined
            ? strings.noResults
            : strings.noResultsInRange(formatShortDate(lastDate, today))
        }
        numberOfLines={3}
        leading={<IconTile icon="target" />}
        action={
          lastDate !== undefined && (
            <Button
              label={strings.showAll}
              accessibilityLabel={strings.showAllOf(label)}
              variant="text"
              isCompact
              onPress={onShowAll}
            />
          )
        }
      />
    </Panel>
  );
}
