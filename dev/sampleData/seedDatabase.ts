import {openDatabase} from '@database/openDatabase';
import {clientTable} from '@modules/clients';
import {goalTable} from '@modules/goals';
import {saveScheduleEntry} from '@modules/schedule';
import {sessionTable, trialTargetTable} from '@modules/sessions';
import {DEFAULT_SETTINGS, storedSettings} from '@modules/settings';
import type {StorageServices} from '../standIns/createStorageServices';
import {generateCaseload, type CaseloadSize} from './generateCaseload';
import {generateGroups} from './generateGroups';
import {SAMPLE_GROUPS} from './profiles';
import {seedMeasures} from './seedMeasures';

export const CASELOAD_SIZES: Record<string, CaseloadSize> = {
  sample: {groups: SAMPLE_GROUPS, sessionsPerClient: 90},
  typical: {groups: generateGroups(60), sessionsPerClient: 65},
  large: {groups: generateGroups(600), sessionsPerClient: 65},
};

export async function seedDatabase(
  services: StorageServices,
  size: CaseloadSize,
  now: number,
): Promise<void> {
  await services.files.makeDirectory(services.files.audioDirectory);
  const result = await openDatabase(services);
  if (result.status !== 'open') {
    throw new Error(`openDatabase returned status ${result.status}`);
  }
  const {clients, goals, scheduleEntries, sessionRecords} = generateCaseload(
    size,
    now,
  );
  await result.database.runTransaction(async transaction => {
    await storedSettings.write(transaction, {
      ...DEFAULT_SETTINGS,
      clinicianName: 'Dana Whitfield',
      clinicianCredentials: 'M.S., CCC-SLP',
    });
    await clientTable.save(transaction, clients);
    await goalTable.save(transaction, goals);
    await sessionTable.save(
      transaction,
      sessionRecords.map(record => record.session),
    );
    await trialTargetTable.save(
      transaction,
      sessionRecords.flatMap(record => record.targets),
    );
    for (const entry of scheduleEntries) {
      await saveScheduleEntry(transaction, entry);
    }
    await seedMeasures({transaction, files: services.files, clients, now});
  });
  await result.database.close();
}
