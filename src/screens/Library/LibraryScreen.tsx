import {useDeferredValue, useState, type ReactNode} from 'react';
import {SearchField} from '@components/fields/SearchField';
import {Screen} from '@components/screen/Screen';
import {LoadingState} from '@components/states/LoadingState';
import {commonStrings} from '@locales/common';
import {libraryStrings} from '@locales/library';
import {useTopicSearch} from '@modules/reference';
import {LibraryIndex} from './LibraryIndex';
import {SearchResults} from './SearchResults';

export function LibraryScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const searchTopics = useTopicSearch();

  function renderContent(): ReactNode {
    if (deferredQuery === '') {
      return <LibraryIndex />;
    }
    return searchTopics ? (
      <SearchResults query={deferredQuery} searchTopics={searchTopics} />
    ) : (
      <LoadingState />
    );
  }

  return (
    <Screen isRoot title={commonStrings.tabs.Library} layout="fixed">
      <SearchField
        label={libraryStrings.searchLabel}
        value={query}
        onChangeText={setQuery}
      />
      {renderContent()}
    </Screen>
  );
}
