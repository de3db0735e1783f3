import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {QueryView} from '@components/states/QueryView';
import {fluencyStrings as strings} from '@locales/fluency';
import {
  FLUENCY_DRAFT_KIND,
  FluencySampleRow,
  useFluencySamples,
} from '@modules/fluency';
import {SampleList, useClientDrafts} from '@modules/samples';
import type {ClientTabProps} from '@navigation/types';
import {ClientTabScreen} from '@screens/ClientDetail/ClientTabScreen';

export function ClientFluencyScreen({
  navigation,
  route,
}: ClientTabProps<'Fluency'>): ReactNode {
  const {clientId} = route.params;
  const [draft] = useClientDrafts(FLUENCY_DRAFT_KIND, clientId);
  const query = useFluencySamples(clientId);
  return (
    <ClientTabScreen clientId={clientId}>
      {() => (
        <QueryView query={query}>
          {samples => (
            <SampleList
              samples={samples}
              draft={draft}
              icon="waveform"
              strings={strings.list}
              actions={
                samples.length > 1 && (
                  <Button
                    label={strings.sample.compare}
                    icon="compare-horizontal"
                    variant="surface"
                    isCompact
                    onPress={() =>
                      navigation.navigate('FluencyCompare', {clientId})
                    }
                  />
                )
              }
              renderRow={sample => (
                <FluencySampleRow
                  sample={sample}
                  onPress={() =>
                    navigation.navigate('FluencySample', {sampleId: sample.id})
                  }
                />
              )}
              onOpenDraft={() =>
                navigation.navigate('FluencyCounter', {clientId})
              }
            />
          )}
        </QueryView>
      )}
    </ClientTabScreen>
  );
}
