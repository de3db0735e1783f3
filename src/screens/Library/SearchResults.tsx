import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {PanelSegment} from '@components/PanelSegment';
import {EmptyState} from '@components/states/EmptyState';
import {libraryStrings as strings} from '@locales/library';
import {searchCodes} from '@modules/billing';
import {
  TopicMatchRow,
  type SearchTopics,
  type TopicMatch,
} from '@modules/reference';
import {spacing} from '@styles/tokens';
import {BillingMatchesRow} from './BillingMatchesRow';

interface SearchResultsProps {
  query: string;
  searchTopics: SearchTopics;
}

export const SearchResults = memo(function SearchResultsList({
  query,
  searchTopics,
}: SearchResultsProps): ReactNode {
  const listRef = useRef<FlashListRef<TopicMatch>>(null);
  const matches = searchTopics(query);
  const billingEntries = searchCodes(query);
  const hasBillingMatches = billingEntries.length > 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={matches}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.spaced}
      ListHeaderComponent={
        hasBillingMatches ? (
          <BillingMatchesRow query={query} entries={billingEntries} />
        ) : null
      }
      ListHeaderComponentStyle={styles.spaced}
      ListEmptyComponent={
        hasBillingMatches ? null : (
          <EmptyState
            icon="text-search"
            title={strings.noMatchTitle}
            message={strings.noMatchMessage}
          />
        )
      }
      renderItem={({item: match, index}) => (
        <PanelSegment
          isFirst={index === 0}
          isLast={index === matches.length - 1}>
          <TopicMatchRow match={match} />
        </PanelSegment>
      )}
    />
  );
});

const styles = StyleSheet.create({
  spaced: {paddingBottom: spacing.md},
});
