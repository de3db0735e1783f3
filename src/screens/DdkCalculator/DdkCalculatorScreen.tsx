import {useRef, useState, type ReactNode} from 'react';
import {ddkStrings} from '@locales/ddk';
import {createDdkDraftKind, type DdkDraft} from '@modules/ddk';
import {SampleGate, useOpenDraft} from '@modules/samples';
import type {StackScreenProps} from '@navigation/types';
import {DdkForm} from './DdkForm';

/** Stays open after a save, with the same client and task, since the four tasks are given in a row. */
export function DdkCalculatorScreen({
  navigation,
  route,
}: StackScreenProps<'DdkCalculator'>): ReactNode {
  const latestDraft = useRef<DdkDraft>(undefined);
  const [draftKind] = useState(() =>
    createDdkDraftKind(() => latestDraft.current),
  );
  const query = useOpenDraft(draftKind, route.params);
  return (
    <SampleGate title={ddkStrings.title} query={query}>
      {({draft, otherDraft}) => (
        <DdkForm
          key={draft.id}
          draftKind={draftKind}
          initialDraft={draft}
          otherDraft={otherDraft}
          onResumeOther={clientId =>
            navigation.replace('DdkCalculator', {clientId})
          }
          onDraftChange={changedDraft => {
            latestDraft.current = changedDraft;
          }}
        />
      )}
    </SampleGate>
  );
}
