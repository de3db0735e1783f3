import {useEffect, useState, type ReactNode} from 'react';
import {useStoreValue} from '@modules/samples';
import type {FluencyDraftStore} from '../helpers/fluencyDraft';
import {countTaps} from '../helpers/metrics';
import {BreakdownPanel} from './BreakdownPanel';

const REDRAW_DELAY_MS = 400;

/** Redraws after a pause in tapping, which keeps its rows out of a tap's frame. */
export function DraftBreakdown({
  draftStore,
}: {
  draftStore: FluencyDraftStore;
}): ReactNode {
  const counts = useStoreValue(draftStore, draft => countTaps(draft.taps));
  const [shownCounts, setShownCounts] = useState(counts);
  useEffect(() => {
    const timeoutId = setTimeout(() => setShownCounts(counts), REDRAW_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [counts]);
  return <BreakdownPanel counts={shownCounts} />;
}
