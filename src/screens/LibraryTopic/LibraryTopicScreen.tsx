import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Panel} from '@components/Panel';
import {Screen} from '@components/screen/Screen';
import {LoadingState} from '@components/states/LoadingState';
import {libraryStrings as strings} from '@locales/library';
import {BillingNotice, CodeListPanel} from '@modules/billing';
import {useReferenceContent, useTopicRenderer} from '@modules/reference';
import type {StackScreenProps} from '@navigation/types';
import {spacing} from '@styles/tokens';

export function LibraryTopicScreen({
  route,
}: StackScreenProps<'LibraryTopic'>): ReactNode {
  const content = useReferenceContent();
  const renderer = useTopicRenderer();
  if (!content || !renderer) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  const topic = content.getTopic(route.params.topicId);
  return (
    <Screen title={strings.categories[topic.category].title}>
      <View style={styles.title}>
        <AppText role="heading" variant="title">
          {topic.title}
        </AppText>
        <AppText color="onSurfaceVariant">{topic.summary}</AppText>
      </View>
      <renderer.TopicSections topic={topic} />
      <CodeListPanel title={strings.billingCodes} codes={topic.billingCodes} />
      <Panel title={strings.sources} subtitle={strings.disclaimer}>
        {content.listCitations(topic).map(citation => (
          <AppText key={citation} variant="bodySmall" selectable>
            {citation}
          </AppText>
        ))}
      </Panel>
      {topic.billingCodes && <BillingNotice />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: {gap: spacing.xxs, paddingBottom: spacing.xs},
});
