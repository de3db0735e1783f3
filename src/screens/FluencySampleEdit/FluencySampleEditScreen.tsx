import type {ReactNode} from 'react';
import {fluencyStrings} from '@locales/fluency';
import {useFluencySample} from '@modules/fluency';
import {SampleGate} from '@modules/samples';
import type {StackScreenProps} from '@navigation/types';
import {FluencySampleForm} from './FluencySampleForm';

export function FluencySampleEditScreen({
  route,
}: StackScreenProps<'FluencySampleEdit'>): ReactNode {
  const query = useFluencySample(route.params.sampleId);
  return (
    <SampleGate title={fluencyStrings.sample.edit} query={query}>
      {sample => <FluencySampleForm sample={sample} />}
    </SampleGate>
  );
}
