import {createHash} from 'node:crypto';
import {BACKUP_TABLES, exportBackup, openBackup} from '@modules/backup';
import {storedSettings} from '@modules/settings';
import {storedTimers} from '@modules/timers';
import {restoreBackup} from '@store/restoreBackup';
import type {TestDevice} from './createTestDevice';
import type {openTestStore} from './openTestStore';

export type TestApp = Awaited<ReturnType<typeof openTestStore>>;

export const PASSWORD = 'correct horse battery';

function ignoreProgress() {}

/** Every row in insertion order, with each recording's content in place of its name. */
export async function readRecords({database, services: {files}}: TestApp) {
  const records: Record<string, unknown> = {};
  for (const table of BACKUP_TABLES) {
    const rows = await table.select(database, 'ORDER BY rowid');
    records[table.name] = await Promise.all(
      rows.map(async row =>
        row.audioUri
          ? {
              ...row,
              audioUri: await files.getSha256(
                `${files.audioDirectory}/${row.audioUri}`,
              ),
            }
          : row,
      ),
    );
  }
  const {clinicianName, clinicianCredentials} =
    await storedSettings.read(database);
  const {presetsMs, hasSound} = await storedTimers.read(database);
  return {...records, clinicianName, clinicianCredentials, presetsMs, hasSound};
}

export async function exportBytes(app: TestApp, password = PASSWORD) {
  const {path} = await exportBackup(app, password, ignoreProgress);
  return app.services.files.readBytes(path);
}

export async function writePickedFile(
  {disk, services: {files}}: TestDevice,
  bytes: Uint8Array,
) {
  const path = `${files.temporaryDirectory}/picked`;
  await disk.write(path, bytes);
  return {
    name: 'Tallylark-backup.zip',
    path,
    byteCount: bytes.length,
    dispose: () => files.remove(path),
  };
}

export async function openBytes(
  app: TestApp,
  bytes: Uint8Array,
  password = PASSWORD,
) {
  const document = await writePickedFile(app, bytes);
  try {
    return await openBackup(
      app.services,
      document.path,
      password,
      ignoreProgress,
    );
  } finally {
    await document.dispose();
  }
}

export async function restoreBytes(
  app: TestApp,
  bytes: Uint8Array,
  password = PASSWORD,
) {
  const backup = await openBytes(app, bytes, password);
  await app.store.dispatch(restoreBackup(backup, ignoreProgress));
}

/** The digest of every path; comparing the bytes themselves takes Jest seconds. */
export function hashDisk({disk}: TestDevice) {
  return new Map(
    [...disk.entries].map(([path, entry]) => [
      path,
      createHash('sha256').update(entry).digest('hex'),
    ]),
  );
}

export function listTemporaryFiles({disk, services: {files}}: TestDevice) {
  return [...disk.entries]
    .filter(
      ([path, entry]) =>
        path.startsWith(files.temporaryDirectory) && entry !== 'directory',
    )
    .map(([path]) => path.slice(path.lastIndexOf('/') + 1));
}
