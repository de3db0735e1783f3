import type {Transaction} from '@database/types';
import {sumBy} from '@helpers/collections';
import {storedSettings} from '@modules/settings';
import {storedTimers} from '@modules/timers';
import type {FileSystem} from '@services/types';
import {countRowsByTable, listAudioUris, selectPage} from '../repository';
import {BACKUP_TABLES} from '../tables';
import {
  FORMAT_VERSION,
  MANIFEST_DIGEST_NAME,
  MANIFEST_NAME,
  type DataFile,
  type Manifest,
  type ProgressListener,
} from '../types';
import {createProgressCounter} from './createProgressCounter';

/** Writes the plaintext contents of a backup. Holds one page in memory at a time. */
export async function writeBackupFiles(
  transaction: Transaction,
  files: FileSystem,
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<void> {
  const {clinicianName, clinicianCredentials} =
    await storedSettings.read(transaction);
  const {presetsMs, hasSound} = await storedTimers.read(transaction);
  const rowCounts = await countRowsByTable(transaction);
  const audioUris = await listAudioUris(transaction);
  const advanceProgress = createProgressCounter(
    'collecting',
    sumBy([...rowCounts.values()], Number) + audioUris.length,
    onProgress,
  );
  const manifest: Manifest = {
    formatVersion: FORMAT_VERSION,
    createdAt: Date.now(),
    clinician: {clinicianName, clinicianCredentials},
    timerPreferences: {presetsMs, hasSound},
    pages: [],
    recordings: [],
  };

  async function addDataFile(
    writeFile: (path: string) => Promise<void>,
  ): Promise<DataFile> {
    const fileName = `${manifest.pages.length + manifest.recordings.length}.dat`;
    const path = `${outputDirectory}/${fileName}`;
    await writeFile(path);
    return {fileName, sha256: await files.getSha256(path)};
  }

  for (const table of BACKUP_TABLES) {
    let rows = await selectPage(transaction, table);
    while (rows.length > 0) {
      const json = JSON.stringify(rows);
      manifest.pages.push({
        ...(await addDataFile(path => files.writeText(path, json))),
        tableName: table.name,
        rowCount: rows.length,
      });
      await advanceProgress(rows.length);
      rows = await selectPage(transaction, table, rows.at(-1)?.id);
    }
  }

  for (const audioUri of audioUris) {
    const audioPath = `${files.audioDirectory}/${audioUri}`;
    // One lost recording must not prevent a backup of everything else.
    if (await files.exists(audioPath)) {
      manifest.recordings.push({
        ...(await addDataFile(path => files.copyFile(audioPath, path))),
        audioUri,
      });
    }
    await advanceProgress();
  }

  const manifestPath = `${outputDirectory}/${MANIFEST_NAME}`;
  await files.writeText(manifestPath, JSON.stringify(manifest));
  await files.writeText(
    `${outputDirectory}/${MANIFEST_DIGEST_NAME}`,
    await files.getSha256(manifestPath),
  );
}
