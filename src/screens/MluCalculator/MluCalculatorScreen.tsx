import type {ReactNode} from 'react';
import {mluStrings} from '@locales/mlu';
import {MLU_DRAFT_KIND, useUtteranceAnalyzer} from '@modules/mlu';
import {SampleGate, useOpenDraft} from '@modules/samples';
import type {StackScreenProps} from '@navigation/types';
import {MluEditor} from './MluEditor';

export function MluCalculatorScreen({
  navigation,
  route,
}: StackScreenProps<'MluCalculator'>): ReactNode {
  const draftQuery = useOpenDraft(MLU_DRAFT_KIND, route.params);
  const analyzerQuery = useUtteranceAnalyzer();
  return (
    <SampleGate title={mluStrings.title} query={analyzerQuery}>
      {analyzeUtterance => (
        <SampleGate title={mluStrings.title} query={draftQuery}>
          {openDraft => (
            <MluEditor
              key={openDraft.draft.id}
              {...openDraft}
              analyzeUtterance={analyzeUtterance}
              onResume={clientId =>
                navigation.replace('MluCalculator', {clientId})
              }
              onClose={navigation.goBack}
            />
          )}
        </SampleGate>
      )}
    </SampleGate>
  );
}
