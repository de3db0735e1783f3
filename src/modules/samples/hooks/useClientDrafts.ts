import {useCallback} from 'react';
import {useDatabaseQuery} from '@hooks/useDatabaseQuery';
import {listDrafts} from '../repository';
import type {DraftKind, SampleDraft} from '../types';

/** Empty until loaded; the query of the samples beside it reports a failure. */
export function useClientDrafts<Draft extends SampleDraft>(
  kind: DraftKind<Draft>,
  clientId: string,
): Draft[] {
  const {data: drafts = []} = useDatabaseQuery(
    useCallback(database => listDrafts(database, kind), [kind]),
  );
  return drafts.filter(draft => draft.clientId === clientId);
}
