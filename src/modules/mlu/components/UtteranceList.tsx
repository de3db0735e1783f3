import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo, useState, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {PanelSegment} from '@components/PanelSegment';
import {SectionHeading} from '@components/SectionHeading';
import {EmptyState} from '@components/states/EmptyState';
import {commonStrings} from '@locales/common';
import {mluStrings} from '@locales/mlu';
import {useStoreValue} from '@modules/samples';
import {spacing} from '@styles/tokens';
import type {MluDraftStore} from '../helpers/mluDraft';
import type {AnalyzeUtterance, Utterance} from '../types';
import {UtteranceRow} from './UtteranceRow';
import {UtteranceSheet} from './UtteranceSheet';

const strings = mluStrings.list;

interface UtteranceListProps {
  draftStore: MluDraftStore;
  analyzeUtterance: AnalyzeUtterance;
  /** Scrolls with the list. */
  header: ReactNode;
}

/** Newest first, so that the latest utterance stays beside the MLU. */
export function UtteranceList({
  draftStore,
  analyzeUtterance,
  header,
}: UtteranceListProps): ReactNode {
  const showSnackbar = useSnackbar();
  const utterances = useStoreValue(draftStore, draft => draft.utterances);
  const items = useMemo(
    () => utterances.map((utterance, index) => ({utterance, index})).reverse(),
    [utterances],
  );
  const [openIndex, setOpenIndex] = useState<number>();
  const openItem = items.find(({index}) => index === openIndex);
  const openUtterance = useCallback((index: number) => {
    Keyboard.dismiss();
    setOpenIndex(index);
  }, []);

  function spliceUtterances(
    index: number,
    deleteCount: number,
    ...insertedUtterances: Utterance[]
  ): void {
    const changedUtterances = [...draftStore.getState().utterances];
    changedUtterances.splice(index, deleteCount, ...insertedUtterances);
    draftStore.update({utterances: changedUtterances});
  }

  function deleteUtterance(index: number, utterance: Utterance): void {
    setOpenIndex(undefined);
    spliceUtterances(index, 1);
    showSnackbar({
      message: mluStrings.editor.deleted,
      action: {
        label: commonStrings.undo,
        onPress: () => spliceUtterances(index, 0, utterance),
      },
    });
  }

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={({index}) => String(index)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {items.length > 0 && (
              <SectionHeading
                title={strings.title}
                subtitle={strings.subtitle}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="message-text-outline"
            title={strings.emptyTitle}
            message={strings.emptyMessage}
          />
        }
        ListFooterComponent={
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            style={styles.rules}>
            {strings.rules}
          </AppText>
        }
        renderItem={({item}) => (
          <PanelSegment
            isFirst={item.index === items.length - 1}
            isLast={item.index === 0}>
            <UtteranceRow
              {...item}
              analyzeUtterance={analyzeUtterance}
              onPress={openUtterance}
            />
          </PanelSegment>
        )}
      />
      {openItem && (
        <UtteranceSheet
          index={openItem.index}
          initialUtterance={openItem.utterance}
          analyzeUtterance={analyzeUtterance}
          onChange={utterance => spliceUtterances(openItem.index, 1, utterance)}
          onDelete={() => deleteUtterance(openItem.index, openItem.utterance)}
          onDismiss={() => setOpenIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
  rules: {paddingVertical: spacing.md, paddingHorizontal: spacing.xs},
});
