import {subDays} from 'date-fns';
import type {Transaction} from '@database/types';
import type {Client} from '@modules/clients';
import {ddkResultTable} from '@modules/ddk';
import type {FileSystem} from '@services/types';

export interface SeedContext {
  transaction: Transaction;
  files: FileSystem;
  clients: Client[];
  now: number;
}

export async function seedMeasures({
  transaction,
  clients,
  now,
}: SeedContext): Promise<void> {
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
