import type {ReactNode} from 'react';
import {QueryView} from '@components/states/QueryView';
import {mluStrings} from '@locales/mlu';
import {MLU_DRAFT_KIND, MluSampleRow, useMluSamples} from '@modules/mlu';
import {SampleList, useClientDrafts} from '@modules/samples';
import type {ClientTabProps} from '@navigation/types';
import {ClientTabScreen} from '@screens/ClientDetail/ClientTabScreen';

export function ClientMluScreen({
  navigation,
  route,
}: ClientTabProps<'Mlu'>): ReactNode {
  const {clientId} = route.params;
  const drafts = useClientDrafts(MLU_DRAFT_KIND, clientId);
  const query = useMluSamples(clientId);
  return (
    <ClientTabScreen clientId={clientId}>
      {() => (
        <QueryView query={query}>
          {samples => (
            <SampleList
              samples={samples}
              draft={drafts.find(draft => !draft.isEdit)}
              icon="message-text-outline"
              strings={mluStrings.samples}
              renderRow={sample => (
                <MluSampleRow
                  sample={sample}
                  hasUnsavedChanges={drafts.some(({id}) => id === sample.id)}
                  onPress={() =>
                    navigation.navigate('MluCalculator', {sampleId: sample.id})
                  }
                />
              )}
              onOpenDraft={() =>
                navigation.navigate('MluCalculator', {clientId})
              }
            />
          )}
        </QueryView>
      )}
    </ClientTabScreen>
  );
}
