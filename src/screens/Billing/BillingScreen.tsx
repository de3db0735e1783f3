import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@components/Button';
import {SearchField} from '@components/fields/SearchField';
import {PanelSegment} from '@components/PanelSegment';
import {Screen} from '@components/screen/Screen';
import {EmptyState} from '@components/states/EmptyState';
import {useToday} from '@hooks/useToday';
import {billingStrings as strings} from '@locales/billing';
import {
  BillingNotice,
  CodeRow,
  getListBadge,
  ReplacementBanner,
  searchCodes,
  TipsPanel,
  type BillingCategory,
  type BillingCode,
} from '@modules/billing';
import type {StackScreenProps} from '@navigation/types';
import {spacing} from '@styles/tokens';
import {CategoryFilter} from './CategoryFilter';

export function BillingScreen({route}: StackScreenProps<'Billing'>): ReactNode {
  const today = useToday();
  const listRef = useRef<FlashListRef<BillingCode>>(null);
  const [query, setQuery] = useState(route.params?.query ?? '');
  const [category, setCategory] = useState<BillingCategory | null>(null);
  const entries = useMemo(
    () => searchCodes(query, category),
    [query, category],
  );
  const onlyEntry = entries.length === 1 && entries[0];
  const replacedEntry = entries[0]?.replacementCodes && entries[0];

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [entries]);

  return (
    <Screen title={strings.title} layout="fixed">
      <SearchField
        label={strings.searchLabel}
        value={query}
        onChangeText={setQuery}
      />
      <CategoryFilter value={category} onChange={setCategory} />
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={entry => entry.code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          replacedEntry && <ReplacementBanner entry={replacedEntry} />
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState
            icon="text-search"
            title={strings.noMatchTitle}
            message={strings.noMatchMessage}>
            {category && (
              <Button
                label={strings.searchAllCategories}
                variant="tonal"
                onPress={() => setCategory(null)}
              />
            )}
          </EmptyState>
        }
        ListFooterComponent={
          <>
            {onlyEntry && <TipsPanel entry={onlyEntry} />}
            <BillingNotice />
          </>
        }
        ListFooterComponentStyle={styles.footer}
        renderItem={({item: entry, index}) => (
          <PanelSegment
            isFirst={index === 0}
            isLast={index === entries.length - 1}>
            <CodeRow entry={entry} badge={getListBadge(entry, today)} />
          </PanelSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.md},
  footer: {gap: spacing.md, paddingVertical: spacing.md},
});
