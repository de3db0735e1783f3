import {sumBy} from '@helpers/collections';
import type {Archiver} from '@services/types';
import {DATA_FILE_PATTERN, MANIFEST_DIGEST_NAME, MANIFEST_NAME} from '../types';
import {BackupError} from './BackupError';

const MAX_TOTAL_BYTE_COUNT = 8e9;
const MAX_ENTRY_COUNT = 50_000;
const MANIFEST_NAMES = [MANIFEST_NAME, MANIFEST_DIGEST_NAME];

/** Checks names and sizes, which needs neither the password nor extraction. */
export async function checkArchiveEntries(
  archiver: Archiver,
  archivePath: string,
): Promise<void> {
  const entries = await archiver.listEntries(archivePath).catch(() => {
    throw new BackupError('notBackup', 'archivePath is not a readable zip');
  });
  const paths = entries.map(entry => entry.path);
  if (
    !MANIFEST_NAMES.every(name => paths.includes(name)) ||
    !paths.every(
      path => MANIFEST_NAMES.includes(path) || DATA_FILE_PATTERN.test(path),
    )
  ) {
    throw new BackupError(
      'notBackup',
      'entries must be the two manifest files and numbered data files',
    );
  }
  const byteCount = sumBy(entries, entry => entry.uncompressedByteCount);
  if (byteCount > MAX_TOTAL_BYTE_COUNT || entries.length > MAX_ENTRY_COUNT) {
    throw new BackupError(
      'tooLarge',
      `archive must hold at most ${MAX_TOTAL_BYTE_COUNT} bytes in ${MAX_ENTRY_COUNT} entries, received ${byteCount} in ${entries.length}`,
    );
  }
}
