import {
  copyFile,
  exists,
  hash,
  mkdir,
  moveFile,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import type {FileSystem} from '@services/types';
import {AUDIO_DIRECTORY, TEMPORARY_DIRECTORY} from './paths';

// iOS refuses an existing target, while Android replaces it.
async function assertMissing(targetPath: string): Promise<void> {
  if (await exists(targetPath)) {
    throw new Error('EEXIST: targetPath already exists');
  }
}

export const files: FileSystem = {
  audioDirectory: AUDIO_DIRECTORY,
  temporaryDirectory: TEMPORARY_DIRECTORY,
  exists,
  // The option also applies to a directory that already exists.
  makeDirectory: path => mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
  listDirectory: readdir,
  readBytes: async path => fromBase64(await readFile(path, 'base64')),
  readText: path => readFile(path, 'utf8'),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  async copyFile(sourcePath, targetPath) {
    await assertMissing(targetPath);
    await copyFile(sourcePath, targetPath);
  },
  async moveFile(sourcePath, targetPath) {
    await assertMissing(targetPath);
    await moveFile(sourcePath, targetPath);
  },
  async remove(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },
  getByteCount: async path => (await stat(path)).size,
  getSha256: path => hash(path, 'sha256'),
};
