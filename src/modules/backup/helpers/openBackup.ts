import type {Services} from '@services/types';
import type {ProgressListener, VerifiedBackup} from '../types';
import {BackupError} from './BackupError';
import {checkArchiveEntries} from './checkArchiveEntries';
import {createProgressCounter} from './createProgressCounter';
import {createTemporaryDirectory} from './createTemporaryDirectory';
import {checkDigest, readManifest, readPage} from './readBackupFiles';

/** Extracts and verifies an archive. The caller deletes the result's `directory`. */
export async function openBackup(
  services: Services,
  archivePath: string,
  password: string,
  onProgress: ProgressListener,
): Promise<VerifiedBackup> {
  const {files, archiver} = services;
  onProgress({phase: 'decrypting', completedFraction: null});
  await checkArchiveEntries(archiver, archivePath);
  const directory = await createTemporaryDirectory(services);
  try {
    await archiver.extract(archivePath, directory, password).catch(() => {
      // iOS reports a wrong password and a read failure with the same code.
      throw new BackupError('unreadable', 'archiver.extract() rejected');
    });
    const manifest = await readManifest(files, directory);
    const {pages, recordings} = manifest;
    const advanceProgress = createProgressCounter(
      'verifying',
      pages.length + recordings.length,
      onProgress,
    );
    for (const page of pages) {
      await checkDigest(files, directory, page);
      await readPage(files, directory, page);
      await advanceProgress();
    }
    for (const recording of recordings) {
      await checkDigest(files, directory, recording);
      await advanceProgress();
    }
    return {directory, manifest};
  } catch (error) {
    await files.remove(directory);
    throw error;
  }
}
