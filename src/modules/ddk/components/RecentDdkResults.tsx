import {memo, useCallback, type ReactNode} from 'react';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {QueryView} from '@components/states/QueryView';
import {useDatabaseQuery} from '@hooks/useDatabaseQuery';
import {ddkStrings} from '@locales/ddk';
import {listDdkResults} from '../repository';
import {DdkResultRow} from './DdkResultRow';

/** Two rounds of the four tasks. The client's timeline has the rest. */
const MAX_ROW_COUNT = 8;

function RecentResultsPanel({clientId}: {clientId: string}): ReactNode {
  const query = useDatabaseQuery(
    useCallback(database => listDdkResults(database, clientId), [clientId]),
  );
  return (
    <QueryView query={query}>
      {results =>
        results.length > 0 && (
          <Panel title={ddkStrings.recentResults} isList>
            <RowList>
              {results.slice(0, MAX_ROW_COUNT).map(result => (
                <DdkResultRow key={result.id} result={result} />
              ))}
            </RowList>
          </Panel>
        )
      }
    </QueryView>
  );
}

/** Memoised, because its parent re-renders on every tap. */
export const RecentDdkResults = memo(RecentResultsPanel);
