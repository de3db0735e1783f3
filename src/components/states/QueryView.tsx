import type {ReactNode} from 'react';
import type {Query} from '@hooks/useDatabaseQuery';
import {LoadErrorState} from './LoadErrorState';
import {LoadingState} from './LoadingState';

interface QueryViewProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the loading and error states of `query`, then its data. */
export function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  switch (query.status) {
    case 'loading':
      return <LoadingState />;
    case 'error':
      return <LoadErrorState onRetry={query.retry} />;
    case 'ready':
      return children(query.data);
  }
}
