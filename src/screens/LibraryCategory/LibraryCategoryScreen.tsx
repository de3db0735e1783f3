import type {ReactNode} from 'react';
import {Screen} from '@components/screen/Screen';
import {libraryStrings} from '@locales/library';
import {
  TopicListPanel,
  useTopicRenderer,
  type ReferenceCategory,
} from '@modules/reference';
import type {StackScreenProps} from '@navigation/types';

export function LibraryCategoryScreen({
  route,
}: StackScreenProps<'LibraryCategory'>): ReactNode {
  const category = route.params.categoryId as ReferenceCategory;
  // Loading the renderer here lets the chosen topic open without a skeleton.
  useTopicRenderer();
  return (
    <Screen title={libraryStrings.categories[category].title}>
      <TopicListPanel isListed={topic => topic.category === category} />
    </Screen>
  );
}
