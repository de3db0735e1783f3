import {openDatabase} from '@database/openDatabase';
import {
  importBackup,
  type ProgressListener,
  type VerifiedBackup,
} from '@modules/backup';
import type {Services} from '@services/types';

/** The next start-up creates an empty database and deletes the orphaned audio. */
export async function deleteUnreadableDatabase({
  databaseFile,
  notifications,
}: Services): Promise<void> {
  await notifications.cancel();
  await databaseFile.remove();
}

export async function replaceUnreadableDatabase(
  services: Services,
  backup: VerifiedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  onProgress({phase: 'restoring', completedFraction: 0});
  await deleteUnreadableDatabase(services);
  const result = await openDatabase(services);
  if (result.status !== 'open') {
    throw new Error(`openDatabase returned status ${result.status}`);
  }
  const {database} = result;
  try {
    await importBackup({database, services}, backup, onProgress);
  } finally {
    await database.close();
  }
}
