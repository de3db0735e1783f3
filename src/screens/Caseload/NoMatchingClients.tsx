import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {EmptyState} from '@components/states/EmptyState';
import {caseloadStrings as strings} from '@locales/caseload';
import {clientPickerStrings} from '@locales/clientPicker';
import type {CaseloadFilter} from '@modules/caseload';

interface NoMatchingClientsProps {
  filter: CaseloadFilter;
  isSearching: boolean;
  /** The clients that match the search but not `filter`. */
  hiddenMatchCount: number;
  onShowAll: () => void;
}

export function NoMatchingClients({
  filter,
  isSearching,
  hiddenMatchCount,
  onShowAll,
}: NoMatchingClientsProps): ReactNode {
  const text =
    isSearching || filter === 'all'
      ? {
          title: clientPickerStrings.noMatchesTitle,
          message:
            hiddenMatchCount > 0
              ? strings.noMatchesInFilter(hiddenMatchCount)
              : clientPickerStrings.noMatchesMessage,
        }
      : {
          title: strings.emptyFilterTitles[filter],
          message: strings.emptyFilterMessages[filter],
        };
  return (
    <EmptyState icon="account-search-outline" {...text}>
      {hiddenMatchCount > 0 && (
        <Button label={strings.showAll} variant="tonal" onPress={onShowAll} />
      )}
    </EmptyState>
  );
}
