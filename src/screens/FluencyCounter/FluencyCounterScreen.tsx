import type {ReactNode} from 'react';
import {fluencyStrings} from '@locales/fluency';
import {FLUENCY_DRAFT_KIND} from '@modules/fluency';
import {SampleGate, useOpenDraft} from '@modules/samples';
import type {StackScreenProps} from '@navigation/types';
import {FluencyCounterEditor} from './FluencyCounterEditor';

export function FluencyCounterScreen({
  navigation,
  route,
}: StackScreenProps<'FluencyCounter'>): ReactNode {
  const query = useOpenDraft(FLUENCY_DRAFT_KIND, route.params);
  return (
    <SampleGate title={fluencyStrings.counter.title} query={query}>
      {openDraft => (
        <FluencyCounterEditor
          key={openDraft.draft.id}
          {...openDraft}
          onResume={clientId =>
            navigation.replace('FluencyCounter', {clientId})
          }
          onSaved={sampleId => navigation.replace('FluencySample', {sampleId})}
        />
      )}
    </SampleGate>
  );
}
