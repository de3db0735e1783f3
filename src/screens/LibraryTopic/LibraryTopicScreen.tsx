import type {ReactNode} from 'react';
import {Screen} from '@components/screen/Screen';
import {QueryView} from '@components/states/QueryView';
import {libraryStrings} from '@locales/library';
import {useReferenceContent} from '@modules/reference';
import type {StackScreenProps} from '@navigation/types';
import {TopicArticle} from './TopicArticle';

export function LibraryTopicScreen({
  route,
}: StackScreenProps<'LibraryTopic'>): ReactNode {
  const content = useReferenceContent();
  const topic = content.data?.getTopic(route.params.topicId);
  return (
    <Screen title={topic && libraryStrings.categories[topic.category].title}>
      <QueryView query={content}>
        {({listCitations}) =>
          topic && (
            <TopicArticle topic={topic} citations={listCitations(topic)} />
          )
        }
      </QueryView>
    </Screen>
  );
}
