import {useRef, useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SearchField} from '@components/fields/SearchField';
import {LoadingState} from '@components/states/LoadingState';
import {libraryStrings} from '@locales/library';
import {useTopicSearch} from '@modules/reference';
import {spacing} from '@styles/tokens';
import {LibraryIndex} from './LibraryIndex';
import {SearchResults} from './SearchResults';

/** The search field, above the categories or the results. */
export function LibraryBrowser(): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  const [query, setQuery] = useState('');
  const searchTopics = useTopicSearch();

  function changeQuery(text: string): void {
    setQuery(text);
    if (isScrolled.current) {
      scrollViewRef.current?.scrollTo({y: 0, animated: false});
    }
  }

  function renderContent(): ReactNode {
    if (query.trim() === '') {
      return <LibraryIndex />;
    }
    return searchTopics ? (
      <SearchResults query={query} searchTopics={searchTopics} />
    ) : (
      <LoadingState />
    );
  }

  return (
    <>
      <SearchField
        label={libraryStrings.searchLabel}
        value={query}
        onChangeText={changeQuery}
      />
      <ScrollView
        ref={scrollViewRef}
        onScroll={event => {
          isScrolled.current = event.nativeEvent.contentOffset.y > 0;
        }}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {renderContent()}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingBottom: spacing.lg},
});
