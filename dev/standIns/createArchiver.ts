import type {Archiver, FileSystem} from '@services/types';
import {getParentDirectory} from './createFileSystem';
import {listDescendants, readDiskFile, type Disk} from './createMemoryDisk';

const AES_256_STRENGTH = 3;

async function loadZipLibrary(): Promise<typeof import('@zip.js/zip.js')> {
  const zip = await import('@zip.js/zip.js');
  zip.configure({useWebWorkers: false});
  return zip;
}

/**
 * Reads and writes real AES-256 zip files. Like the iOS engine, it extracts
 * damaged content without checking the authentication code or the CRC.
 */
export function createArchiver(disk: Disk, files: FileSystem): Archiver {
  async function readEntries(
    archivePath: string,
  ): Promise<import('@zip.js/zip.js').Entry[]> {
    const zip = await loadZipLibrary();
    return new zip.ZipReader(
      new zip.Uint8ArrayReader(readDiskFile(disk, archivePath)),
    ).getEntries();
  }

  return {
    async create(sourceDirectory, archivePath, password) {
      const zip = await loadZipLibrary();
      const writer = new zip.ZipWriter(new zip.Uint8ArrayWriter(), {
        password: password.normalize('NFC'),
        encryptionStrength: AES_256_STRENGTH,
      });
      for (const path of listDescendants(disk, sourceDirectory)) {
        const entry = disk.entries.get(path)!;
        const name = path.slice(sourceDirectory.length + 1);
        await (entry === 'directory'
          ? writer.add(`${name}/`, undefined, {directory: true})
          : writer.add(name, new zip.Uint8ArrayReader(entry)));
      }
      await disk.write(archivePath, await writer.close());
    },
    async listEntries(archivePath) {
      return (await readEntries(archivePath)).map(entry => ({
        path: entry.filename,
        uncompressedByteCount: entry.uncompressedSize,
        isDirectory: entry.directory,
      }));
    },
    async extract(archivePath, outputDirectory, password) {
      const zip = await loadZipLibrary();
      for (const entry of await readEntries(archivePath)) {
        if (!entry.directory) {
          const path = `${outputDirectory}/${entry.filename}`;
          await files.makeDirectory(getParentDirectory(path));
          await disk.write(
            path,
            await entry.getData(new zip.Uint8ArrayWriter(), {
              password: password.normalize('NFC'),
              checkAuthenticationCode: false,
            }),
          );
        }
      }
    },
  };
}
