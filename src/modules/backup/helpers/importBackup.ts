import type {Identified} from '@database/defineTable';
import type {Transaction} from '@database/types';
import {fluencySampleTable, type FluencySample} from '@modules/fluency';
import {DEFAULT_TIMERS, storedTimers} from '@modules/timers';
import type {FileSystem} from '@services/types';
import type {ThunkContext} from '@store/types';
import {clearDatabase, countRows} from '../repository';
import {BACKUP_TABLES} from '../tables';
import type {ProgressListener, VerifiedBackup} from '../types';
import {BackupError} from './BackupError';
import {
  createProgressCounter,
  type AdvanceProgress,
} from './createProgressCounter';
import {readPage} from './readBackupFiles';
import {countManifestRows, listTablePages} from './recordCounts';

/** From each `audioUri` in the backup to its file name on this phone. */
type AudioNames = Map<string, string>;

function linkRecording(row: Identified, audioNames: AudioNames): FluencySample {
  const sample = row as FluencySample;
  return {...sample, audioUri: audioNames.get(sample.audioUri ?? '') ?? null};
}

async function insertRows(
  transaction: Transaction,
  files: FileSystem,
  {directory, manifest}: VerifiedBackup,
  audioNames: AudioNames,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  for (const table of BACKUP_TABLES) {
    for (const page of listTablePages(manifest, table.name)) {
      const rows = await readPage(files, directory, page);
      await table.save(
        transaction,
        table.name === fluencySampleTable.name
          ? rows.map(row => linkRecording(row, audioNames))
          : rows,
      );
      await advanceProgress();
    }
    const rowCount = await countRows(transaction, table);
    if (rowCount !== countManifestRows(manifest, table.name)) {
      throw new BackupError('invalidContent', `${table.name} repeats an id`);
    }
  }
}

/**
 * Replaces every record. Recordings are copied to unused names before the one
 * transaction commits, so an interruption leaves only files that no row refers
 * to. After a commit those are the previous recordings, which the caller deletes.
 */
export async function importBackup(
  {database, services: {files}}: ThunkContext,
  backup: VerifiedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  const {pages, recordings, clinician, timerPreferences, createdAt} =
    backup.manifest;
  const advanceProgress = createProgressCounter(
    'restoring',
    pages.length + recordings.length,
    onProgress,
  );
  const audioNames: AudioNames = new Map();
  const getAudioPath = (name: string): string =>
    `${files.audioDirectory}/${name}`;

  try {
    await database.runTransaction(async transaction => {
      for (const {audioUri, fileName} of recordings) {
        const name = (await files.exists(getAudioPath(audioUri)))
          ? `${database.createId()}.m4a`
          : audioUri;
        audioNames.set(audioUri, name);
        await files.copyFile(
          `${backup.directory}/${fileName}`,
          getAudioPath(name),
        );
        await advanceProgress();
      }
      await clearDatabase(transaction, {...clinician, lastBackupAt: createdAt});
      await storedTimers.write(transaction, {
        ...DEFAULT_TIMERS,
        ...timerPreferences,
      });
      await insertRows(transaction, files, backup, audioNames, advanceProgress);
    });
  } catch (error) {
    // Start-up deletes any copy that cannot be deleted now.
    await Promise.allSettled(
      [...audioNames.values()].map(name => files.remove(getAudioPath(name))),
    );
    throw error;
  }
}
