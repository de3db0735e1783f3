import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Chip} from '@components/fields/Chip';
import {ChipRow} from '@components/fields/ChipRow';
import {OverflowMenu} from '@components/overlays/OverflowMenu';
import {Row} from '@components/Row';
import {useAppSelector} from '@hooks/useStore';
import {caseloadStrings as strings} from '@locales/caseload';
import {
  CASELOAD_FILTERS,
  CASELOAD_SORT_ORDERS,
  type CaseloadFilter,
  type CaseloadSortOrder,
} from '@modules/caseload';
import {selectActiveClients, selectClients} from '@modules/clients';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';

interface CaseloadControlsProps {
  filter: CaseloadFilter;
  sortOrder: CaseloadSortOrder;
  /** Hides the counts, so that all three filters fit. */
  isNarrow: boolean;
  onFilterChange: (filter: CaseloadFilter) => void;
  onSortOrderChange: (sortOrder: CaseloadSortOrder) => void;
}

export const CaseloadControls = memo(function CaseloadControlsContent({
  filter,
  sortOrder,
  isNarrow,
  onFilterChange,
  onSortOrderChange,
}: CaseloadControlsProps): ReactNode {
  const clientCount = useAppSelector(selectClients).length;
  const activeCount = useAppSelector(selectActiveClients).length;
  const labels = {
    active: `${strings.filters.active} ${activeCount}`,
    discharged: `${strings.filters.discharged} ${clientCount - activeCount}`,
    all: strings.filters.all,
  };
  return (
    <Row gap="xxs" style={styles.controls}>
      <ChipRow
        style={layoutStyles.fill}
        role="radiogroup"
        aria-label={strings.filterLabel}>
        {CASELOAD_FILTERS.map(option => (
          <Chip
            key={option}
            label={isNarrow ? strings.filters[option] : labels[option]}
            accessibilityLabel={labels[option]}
            isSelected={option === filter}
            onPress={() => onFilterChange(option)}
          />
        ))}
      </ChipRow>
      <OverflowMenu
        icon="sort"
        label={strings.sortLabel}
        title={strings.sortTitle}
        actions={CASELOAD_SORT_ORDERS.map(option => ({
          label: strings.sortOrders[option],
          description: strings.sortDescriptions[option],
          isSelected: option === sortOrder,
          onPress: () => onSortOrderChange(option),
        }))}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  controls: {marginVertical: -6, marginRight: -spacing.sm},
});
