import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@components/Button';
import {PanelSegment} from '@components/PanelSegment';
import {EmptyState} from '@components/states/EmptyState';
import {QueryView} from '@components/states/QueryView';
import {sessionStrings} from '@locales/sessions';
import type {Client} from '@modules/clients';
import {useStartSession} from '@modules/dataSheet';
import {DdkResultRow, type DdkResult} from '@modules/ddk';
import {MonthHeading, SessionRow, type TimelineItem} from '@modules/sessions';
import {spacing} from '@styles/tokens';
import {TimelineActions} from './TimelineActions';
import {useTimeline} from './useTimeline';

// A newly logged session must appear at the top, not above the viewport.
const NO_SCROLL_ANCHOR = {disabled: true};

export function SessionTimeline({client}: {client: Client}): ReactNode {
  const navigation = useNavigation();
  const startSession = useStartSession();
  const {query, loadOlder} = useTimeline(client.id);

  function renderItem({item}: {item: TimelineItem<DdkResult>}): ReactElement {
    if (item.kind === 'month') {
      return <MonthHeading date={item.date} totals={item.totals} />;
    }
    return (
      <PanelSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.kind === 'session' ? (
          <SessionRow
            record={item.record}
            isMadeUp={item.isMadeUp}
            onPress={() =>
              navigation.navigate('SessionSummary', {sessionId: item.id})
            }
          />
        ) : (
          <DdkResultRow result={item.measure} />
        )}
      </PanelSegment>
    );
  }

  return (
    <QueryView query={query}>
      {({items}) => (
        <FlashList
          data={items}
          keyExtractor={item => item.id}
          getItemType={item => item.kind}
          renderItem={renderItem}
          ListHeaderComponent={<TimelineActions client={client} />}
          ListEmptyComponent={
            <EmptyState
              icon="clipboard-text-outline"
              title={sessionStrings.timeline.emptyTitle}
              message={sessionStrings.timeline.emptyMessage(client.firstName)}>
              <Button
                label={sessionStrings.startSession}
                icon="play"
                onPress={() => startSession({clientIds: [client.id]})}
              />
            </EmptyState>
          }
          onEndReached={loadOlder}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.lg},
});
