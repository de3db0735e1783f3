import type {ReactNode} from 'react';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {Screen} from '@components/screen/Screen';
import {QueryView} from '@components/states/QueryView';
import {libraryStrings} from '@locales/library';
import {
  TopicRow,
  useReferenceContent,
  useTopicRenderer,
  type ReferenceCategory,
} from '@modules/reference';
import type {StackScreenProps} from '@navigation/types';

export function LibraryCategoryScreen({
  route,
}: StackScreenProps<'LibraryCategory'>): ReactNode {
  const category = route.params.categoryId as ReferenceCategory;
  const content = useReferenceContent();
  // Loading the renderer here lets the chosen topic open without a skeleton.
  useTopicRenderer();
  return (
    <Screen title={libraryStrings.categories[category].title}>
      <QueryView query={content}>
        {({TOPICS}) => (
          <Panel isList>
            <RowList>
              {TOPICS.filter(topic => topic.category === category).map(
                topic => (
                  <TopicRow key={topic.id} topic={topic} />
                ),
              )}
            </RowList>
          </Panel>
        )}
      </QueryView>
    </Screen>
  );
}
