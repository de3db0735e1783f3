import type {Client} from '@modules/clients';
import {
  calculateFluencyMetrics,
  type DisfluencyCounts,
  type FluencySample,
} from '@modules/fluency';
import {countTaps} from '@modules/fluency/helpers/metrics';
import type {MluSample} from '@modules/mlu';
import {NOW} from './factories';

export function buildCounts(counts: Partial<DisfluencyCounts> = {}) {
  return {...countTaps([]), ...counts};
}

export function buildFluencySample(
  client: Client,
  {
    counts = buildCounts({block: 8}),
    wordCount = 200,
    ...fields
  }: Partial<FluencySample> = {},
): FluencySample {
  return {
    id: `fluency-${client.id}`,
    clientId: client.id,
    date: NOW,
    counts,
    wordCount,
    audioUri: null,
    transcript: null,
    notes: '',
    ...calculateFluencyMetrics(counts, wordCount),
    ...fields,
  };
}

export function buildMluSample(
  client: Client,
  fields: Partial<MluSample> = {},
): MluSample {
  return {
    id: `mlu-${client.id}`,
    clientId: client.id,
    date: NOW,
    ageMonths: 36,
    utterances: [
      {text: 'dog run', morphemes: 2},
      {text: 'he jumped', morphemes: 3},
    ],
    mlu: 2.5,
    ...fields,
  };
}
