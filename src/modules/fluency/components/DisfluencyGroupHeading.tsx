import type {ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {useStoreValue} from '@modules/samples';
import type {DisfluencyGroup} from '../helpers/disfluencyGroups';
import type {FluencyDraftStore} from '../helpers/fluencyDraft';
import {countTaps, sumCounts} from '../helpers/metrics';

interface DisfluencyGroupHeadingProps {
  draftStore: FluencyDraftStore;
  group: DisfluencyGroup;
}

export function DisfluencyGroupHeading({
  draftStore,
  group,
}: DisfluencyGroupHeadingProps): ReactNode {
  const total = useStoreValue(draftStore, draft =>
    sumCounts(countTaps(draft.taps), group.types),
  );
  return (
    <AppText role="heading" variant="label" color="onSurfaceVariant">
      {`${group.title} · ${total}`}
    </AppText>
  );
}
