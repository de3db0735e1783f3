import {useDeferredValue, useState, type ReactNode} from 'react';
import {SearchField} from '@components/fields/SearchField';
import {Screen} from '@components/screen/Screen';
import {QueryView} from '@components/states/QueryView';
import {commonStrings} from '@locales/common';
import {libraryStrings} from '@locales/library';
import {useTopicSearch} from '@modules/reference';
import {LibraryIndex} from './LibraryIndex';
import {SearchResults} from './SearchResults';

export function LibraryScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [wasSearchFocused, setWasSearchFocused] = useState(false);
  const deferredQuery = useDeferredValue(query.trim());
  // The index is built while the keyboard opens.
  const topicSearch = useTopicSearch(wasSearchFocused || query !== '');
  return (
    <Screen isRoot title={commonStrings.tabs.Library} layout="fixed">
      <SearchField
        label={libraryStrings.searchLabel}
        value={query}
        onChangeText={setQuery}
        onFocus={() => setWasSearchFocused(true)}
      />
      {deferredQuery === '' ? (
        <LibraryIndex />
      ) : (
        <QueryView query={topicSearch}>
          {searchTopics => (
            <SearchResults query={deferredQuery} searchTopics={searchTopics} />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
