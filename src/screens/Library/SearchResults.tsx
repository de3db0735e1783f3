import {useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {EmptyState} from '@components/states/EmptyState';
import {libraryStrings as strings} from '@locales/library';
import {searchCodes} from '@modules/billing';
import {TopicMatchRow, type SearchTopics} from '@modules/reference';
import {BillingMatchesRow} from './BillingMatchesRow';

/** More than fit above the keyboard, and few enough to draw on each keystroke. */
const INITIAL_MATCH_COUNT = 4;

interface SearchResultsProps {
  query: string;
  searchTopics: SearchTopics;
}

export function SearchResults({
  query,
  searchTopics,
}: SearchResultsProps): ReactNode {
  const [expandedQuery, setExpandedQuery] = useState<string>();
  const {matches, totalCount} = searchTopics(
    query,
    query === expandedQuery ? undefined : INITIAL_MATCH_COUNT,
  );
  const billingEntries = searchCodes(query);

  if (totalCount === 0 && billingEntries.length === 0) {
    return (
      <EmptyState
        icon="text-search"
        title={strings.noMatchTitle}
        message={strings.noMatchMessage}
      />
    );
  }
  return (
    <>
      {totalCount > 0 && (
        <Panel isList>
          <RowList>
            {matches.map((match, rank) => (
              // Keying by rank reuses the rows from one keystroke to the next.
              <TopicMatchRow key={rank} match={match} />
            ))}
          </RowList>
        </Panel>
      )}
      {totalCount > matches.length && (
        <Button
          label={strings.showMore(totalCount - matches.length)}
          variant="tonal"
          onPress={() => setExpandedQuery(query)}
        />
      )}
      {billingEntries.length > 0 && (
        <BillingMatchesRow query={query} entries={billingEntries} />
      )}
    </>
  );
}
