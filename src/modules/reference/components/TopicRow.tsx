import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {IconName} from '@components/Icon';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {useIsNarrow} from '@hooks/useIsNarrow';
import {CATEGORY_ICONS} from '../categoryIcons';
import type {ReferenceTopic} from '../types';

export function TopicRow({topic}: {topic: ReferenceTopic}): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      title={topic.title}
      subtitle={topic.summary}
      leading={
        !isNarrow && (
          <IconTile
            icon={topic.icon as IconName}
            tone={CATEGORY_ICONS[topic.category].tone}
          />
        )
      }
      hasChevron
      accessibilityLabel={topic.title}
      touchableProps={{accessibilityHint: topic.summary}}
      onPress={() => navigation.navigate('LibraryTopic', {topicId: topic.id})}
    />
  );
}
