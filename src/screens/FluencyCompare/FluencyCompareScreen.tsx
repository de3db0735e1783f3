import {useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {Screen} from '@components/screen/Screen';
import {EmptyState} from '@components/states/EmptyState';
import {QueryView} from '@components/states/QueryView';
import {fluencyStrings as strings} from '@locales/fluency';
import {formatClientName, useClient} from '@modules/clients';
import {selectSamplePair, useFluencySamples} from '@modules/fluency';
import type {StackScreenProps} from '@navigation/types';
import {ComparisonPanels} from './ComparisonPanels';
import {SamplePairPicker} from './SamplePairPicker';

export function FluencyCompareScreen({
  navigation,
  route,
}: StackScreenProps<'FluencyCompare'>): ReactNode {
  const {clientId, sampleId} = route.params;
  const client = useClient(clientId);
  const query = useFluencySamples(clientId);
  const [chosenIds, setChosenIds] = useState([sampleId]);
  return (
    <Screen
      title={strings.compare.title}
      subtitle={client && formatClientName(client)}>
      <QueryView query={query}>
        {samples => {
          const pair = selectSamplePair(samples, chosenIds);
          return pair ? (
            <>
              <SamplePairPicker
                samples={samples}
                pair={pair}
                onChange={setChosenIds}
              />
              <ComparisonPanels pair={pair} />
            </>
          ) : (
            <EmptyState
              icon="compare-horizontal"
              title={strings.compare.tooFewTitle}
              message={strings.compare.tooFewMessage}>
              <Button
                label={strings.list.add}
                onPress={() => navigation.replace('FluencyCounter', {clientId})}
              />
            </EmptyState>
          );
        }}
      </QueryView>
    </Screen>
  );
}
