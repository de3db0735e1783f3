import type {PropsWithChildren, ReactNode} from 'react';
import {QueryView} from '@components/states/QueryView';
import {useDatabaseQuery} from '@hooks/useDatabaseQuery';
import {listRecentGoalResults} from '../repository';
import {AttentionPanel} from './AttentionPanel';
import {DiagnosisPanel} from './DiagnosisPanel';
import {DomainAccuracyPanel} from './DomainAccuracyPanel';
import {SessionsPerMonthPanel} from './SessionsPerMonthPanel';

/** What needs attention, then `children`, then the three charts. */
export function InsightPanels({children}: PropsWithChildren): ReactNode {
  return (
    <QueryView query={useDatabaseQuery(listRecentGoalResults)}>
      {resultsByGoalId => (
        <>
          <AttentionPanel resultsByGoalId={resultsByGoalId} />
          {children}
          <SessionsPerMonthPanel />
          <DiagnosisPanel />
          <DomainAccuracyPanel resultsByGoalId={resultsByGoalId} />
        </>
      )}
    </QueryView>
  );
}
