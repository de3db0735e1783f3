import {subDays} from 'date-fns/subDays';
import type {Transaction} from '@database/types';
import {toCalendarDate} from '@helpers/calendarDate';
import {calculateAgeMonths, type Client} from '@modules/clients';
import {ddkResultTable} from '@modules/ddk';
import {fluencySampleTable} from '@modules/fluency';
import {mluSampleTable} from '@modules/mlu';
import type {FileSystem} from '@services/types';
import {generateFluencySamples} from './generateFluencySamples';
import {generateMluSamples} from './generateMluSamples';

/** Keeps the benchmark caseloads quick to seed. */
const MAX_SAMPLED_CLIENT_COUNT = 10;
const MAX_MLU_AGE_MONTHS = 72;

export interface SeedContext {
  transaction: Transaction;
  files: FileSystem;
  clients: Client[];
  now: number;
}

export async function seedMeasures({
  transaction,
  files,
  clients,
  now,
}: SeedContext): Promise<void> {
  const fluencySamples = clients
    .filter(client => client.diagnoses.includes('Stuttering'))
    .slice(0, MAX_SAMPLED_CLIENT_COUNT)
    .flatMap(client => generateFluencySamples(client, now));
  await fluencySampleTable.save(transaction, fluencySamples);
  for (const {audioUri, audioDurationMs} of fluencySamples) {
    if (audioUri !== null) {
      await files.writeText(
        `${files.audioDirectory}/${audioUri}`,
        String(audioDurationMs),
      );
    }
  }

  await mluSampleTable.save(
    transaction,
    clients
      .filter(
        ({dob}) =>
          dob &&
          calculateAgeMonths(dob, toCalendarDate(now)) <= MAX_MLU_AGE_MONTHS,
      )
      .slice(0, MAX_SAMPLED_CLIENT_COUNT)
      .flatMap(client => generateMluSamples(client, now)),
  );

  await ddkResultTable.save(
    transaction,
    clients
      .filter(client => client.diagnoses.includes('Apraxia of speech'))
      .map(client => ({
        id: `ddk-${client.id}`,
        clientId: client.id,
        date: subDays(now, 4).getTime(),
        task: 'AMR_pa',
        count: 20,
        seconds: 5,
        rate: 4,
      })),
  );
}
