import {
  EncryptionMethods,
  listContents,
  unzipWithPassword,
  zipWithPassword,
} from 'react-native-zip-archive';
import type {Archiver} from '@services/types';
import {files} from './files';

// Keyboards differ in how they encode an accented letter.
function normalizePassword(password: string): string {
  return password.normalize('NFC');
}

export const archiver: Archiver = {
  async create(sourceDirectory, archivePath, password) {
    // Android adds to an existing archive instead of replacing it.
    await files.remove(archivePath);
    await zipWithPassword(
      sourceDirectory,
      archivePath,
      normalizePassword(password),
      // The library's default is the weak ZipCrypto.
      EncryptionMethods.AES_256,
    );
  },
  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries.map(({path, size, isDirectory}) => ({
      path,
      uncompressedByteCount: size,
      isDirectory,
    }));
  },
  async extract(archivePath, outputDirectory, password) {
    await unzipWithPassword(
      archivePath,
      outputDirectory,
      normalizePassword(password),
    );
  },
};
