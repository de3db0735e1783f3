import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Panel} from '@components/Panel';
import {QueryView} from '@components/states/QueryView';
import {libraryStrings as strings} from '@locales/library';
import {BillingNotice, CodeListPanel} from '@modules/billing';
import {useTopicRenderer, type ReferenceTopic} from '@modules/reference';
import {spacing} from '@styles/tokens';

interface TopicArticleProps {
  topic: ReferenceTopic;
  citations: string[];
}

export function TopicArticle({topic, citations}: TopicArticleProps): ReactNode {
  const renderer = useTopicRenderer();
  return (
    <>
      <View style={styles.title}>
        <AppText role="heading" variant="title">
          {topic.title}
        </AppText>
        <AppText color="onSurfaceVariant">{topic.summary}</AppText>
      </View>
      <QueryView query={renderer}>
        {({TopicSections}) => (
          <>
            <TopicSections topic={topic} />
            <CodeListPanel
              title={strings.billingCodes}
              codes={topic.billingCodes}
            />
            <Panel title={strings.sources} subtitle={strings.disclaimer}>
              {citations.map(citation => (
                <AppText key={citation} variant="bodySmall" selectable>
                  {citation}
                </AppText>
              ))}
            </Panel>
            {topic.billingCodes && <BillingNotice />}
          </>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  title: {gap: spacing.xxs, paddingBottom: spacing.xs},
});
