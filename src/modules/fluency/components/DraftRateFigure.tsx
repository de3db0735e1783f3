import type {ReactNode} from 'react';
import {Figure} from '@components/Figure';
import {useStoreValue} from '@modules/samples';
import {
  selectDraftMetrics,
  type FluencyDraftStore,
} from '../helpers/fluencyDraft';
import {formatRate} from '../helpers/metrics';

interface DraftRateFigureProps {
  draftStore: FluencyDraftStore;
  metric: 'pctSLD' | 'per100';
  caption: string;
}

export function DraftRateFigure({
  draftStore,
  metric,
  caption,
}: DraftRateFigureProps): ReactNode {
  const rate = useStoreValue(
    draftStore,
    draft => selectDraftMetrics(draft)?.[metric],
  );
  return <Figure value={formatRate(rate)} caption={caption} />;
}
