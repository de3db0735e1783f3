import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Banner} from '@components/Banner';
import {SearchField} from '@components/fields/SearchField';
import {PanelSegment} from '@components/PanelSegment';
import {useIsNarrow} from '@hooks/useIsNarrow';
import {useToday} from '@hooks/useToday';
import {caseloadStrings as strings} from '@locales/caseload';
import {clientPickerStrings} from '@locales/clientPicker';
import {commonStrings} from '@locales/common';
import {
  CaseloadRow,
  useCaseloadEntries,
  type CaseloadEntry,
  type CaseloadFilter,
  type CaseloadSortOrder,
} from '@modules/caseload';
import {createClientMatcher} from '@modules/clients';
import {useStartSession} from '@modules/dataSheet';
import {spacing} from '@styles/tokens';
import {CaseloadControls} from './CaseloadControls';
import {NoMatchingClients} from './NoMatchingClients';

export function CaseloadList(): ReactNode {
  const navigation = useNavigation();
  const startSession = useStartSession();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const list = useRef<FlashListRef<CaseloadEntry>>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<CaseloadFilter>('active');
  const [sortOrder, setSortOrder] = useState<CaseloadSortOrder>('name');
  const [isScrolled, setIsScrolled] = useState(false);
  const {entries, retryActivity} = useCaseloadEntries(sortOrder, today);

  const {visibleEntries, matchCount} = useMemo(() => {
    const isMatch = createClientMatcher(query);
    const matches = entries.filter(({client}) => isMatch(client));
    return {
      matchCount: matches.length,
      visibleEntries: matches.filter(
        ({client}) => filter === 'all' || client.status === filter,
      ),
    };
  }, [entries, filter, query]);

  useEffect(() => {
    list.current?.scrollToTop();
  }, [filter, query, sortOrder]);

  const openClient = useCallback(
    (clientId: string) => {
      Keyboard.dismiss();
      navigation.navigate('ClientDetail', {clientId});
    },
    [navigation],
  );
  const startClientSession = useCallback(
    (clientId: string) => {
      Keyboard.dismiss();
      startSession({clientIds: [clientId]});
    },
    [startSession],
  );

  return (
    <>
      <SearchField
        label={clientPickerStrings.search}
        value={query}
        onChangeText={setQuery}
      />
      <CaseloadControls
        filter={filter}
        sortOrder={sortOrder}
        isNarrow={isNarrow}
        onFilterChange={setFilter}
        onSortOrderChange={setSortOrder}
      />
      {retryActivity && (
        <Banner
          tone="error"
          message={strings.activityFailed}
          action={{label: commonStrings.tryAgain, onPress: retryActivity}}
        />
      )}
      <FlashList
        ref={list}
        // Rows beyond the viewport would double the cost of each search keystroke.
        drawDistance={isScrolled ? undefined : 0}
        maxItemsInRecyclePool={2}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        data={visibleEntries}
        keyExtractor={({client}) => client.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.listContent}
        ListEmptyComponent={
          <NoMatchingClients
            filter={filter}
            isSearching={query.trim() !== ''}
            hiddenMatchCount={matchCount}
            onShowAll={() => setFilter('all')}
          />
        }
        renderItem={({item, index}) => (
          <PanelSegment
            isFirst={index === 0}
            isLast={index === visibleEntries.length - 1}>
            <CaseloadRow
              entry={item}
              sortOrder={sortOrder}
              today={today}
              isNarrow={isNarrow}
              onOpen={openClient}
              onStartSession={startClientSession}
            />
          </PanelSegment>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  listContent: {paddingBottom: spacing.lg},
});
