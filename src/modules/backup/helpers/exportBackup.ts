import {toCalendarDate} from '@helpers/calendarDate';
import {backupStrings} from '@locales/backup';
import type {ThunkContext} from '@store/types';
import type {BackupArchive, ProgressListener} from '../types';
import {createTemporaryDirectory} from './createTemporaryDirectory';
import {openBackup} from './openBackup';
import {writeBackupFiles} from './writeBackupFiles';

async function writeArchive(
  {database, services}: ThunkContext,
  archivePath: string,
  password: string,
  onProgress: ProgressListener,
): Promise<void> {
  const {files, archiver} = services;
  const directory = await createTemporaryDirectory(services);
  try {
    await database.runSilentTransaction(transaction =>
      writeBackupFiles(transaction, files, directory, onProgress),
    );
    onProgress({phase: 'encrypting', completedFraction: null});
    await archiver.create(directory, archivePath, password);
  } finally {
    await files.remove(directory);
  }
}

/** The archive stays until the next launch: Android reads it after the share sheet closes. */
export async function exportBackup(
  context: ThunkContext,
  password: string,
  onProgress: ProgressListener,
): Promise<BackupArchive> {
  const {services} = context;
  const {files} = services;
  const outputDirectory = await createTemporaryDirectory(services);
  const fileName = backupStrings.export.fileName(toCalendarDate(Date.now()));
  const path = `${outputDirectory}/${fileName}`;
  try {
    await writeArchive(context, path, password, onProgress);
    // The iOS engine ignores write errors, so only reading it back proves the archive.
    const {directory, manifest} = await openBackup(
      services,
      path,
      password,
      onProgress,
    );
    await files.remove(directory);
    return {
      path,
      fileName,
      manifest,
      byteCount: await files.getByteCount(path),
    };
  } catch (error) {
    await files.remove(outputDirectory);
    throw error;
  }
}
