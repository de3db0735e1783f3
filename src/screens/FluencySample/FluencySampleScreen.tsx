import type {ReactNode} from 'react';
import {fluencyStrings} from '@locales/fluency';
import {useFluencySample} from '@modules/fluency';
import {SampleGate} from '@modules/samples';
import type {StackScreenProps} from '@navigation/types';
import {FluencySampleDetail} from './FluencySampleDetail';

export function FluencySampleScreen({
  route,
}: StackScreenProps<'FluencySample'>): ReactNode {
  const query = useFluencySample(route.params.sampleId);
  return (
    <SampleGate title={fluencyStrings.sample.title} query={query}>
      {sample => <FluencySampleDetail sample={sample} />}
    </SampleGate>
  );
}
