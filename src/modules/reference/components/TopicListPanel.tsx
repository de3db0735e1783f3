import type {ReactNode} from 'react';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {LoadingState} from '@components/states/LoadingState';
import {useReferenceContent} from '../hooks/lazyContent';
import type {ReferenceTopic} from '../types';
import {TopicRow} from './TopicRow';

interface TopicListPanelProps {
  isListed: (topic: ReferenceTopic) => boolean;
}

export function TopicListPanel({isListed}: TopicListPanelProps): ReactNode {
  const content = useReferenceContent();
  if (!content) {
    return <LoadingState />;
  }
  return (
    <Panel isList>
      <RowList>
        {content.TOPICS.filter(isListed).map(topic => (
          <TopicRow key={topic.id} topic={topic} />
        ))}
      </RowList>
    </Panel>
  );
}
