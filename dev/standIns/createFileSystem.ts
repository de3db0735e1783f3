import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import type {FileSystem} from '@services/types';
import type {Conditions} from '../previewConditions';
import {listDescendants, readDiskFile, type Disk} from './createMemoryDisk';

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createFileSystem(
  disk: Disk,
  conditions: Conditions,
): FileSystem {
  function assertDirectory(path: string): void {
    if (disk.entries.get(path) !== 'directory') {
      throw new Error(`ENOENT: no such directory, ${path}`);
    }
  }

  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    assertDirectory(getParentDirectory(path));
    if (conditions.has('writesFail')) {
      throw new Error(`ENOSPC: no space left on device, ${path}`);
    }
    await disk.write(path, bytes);
  }

  const files: FileSystem = {
    audioDirectory: '/data/audio',
    temporaryDirectory: '/cache/temporary',
    exists: async path => disk.entries.has(path),
    async makeDirectory(path) {
      if (path !== '' && !disk.entries.has(path)) {
        await files.makeDirectory(getParentDirectory(path));
        await disk.write(path, 'directory');
      }
    },
    async listDirectory(path) {
      assertDirectory(path);
      return listDescendants(disk, path)
        .map(descendant => descendant.slice(path.length + 1))
        .filter(name => !name.includes('/'));
    },
    readBytes: async path => readDiskFile(disk, path),
    readText: async path => new TextDecoder().decode(readDiskFile(disk, path)),
    writeText: (path, text) => writeFile(path, new TextEncoder().encode(text)),
    async copyFile(sourcePath, targetPath) {
      if (disk.entries.has(targetPath)) {
        throw new Error(`EEXIST: file already exists, ${targetPath}`);
      }
      await writeFile(targetPath, readDiskFile(disk, sourcePath));
    },
    async moveFile(sourcePath, targetPath) {
      await files.copyFile(sourcePath, targetPath);
      await disk.remove(sourcePath);
    },
    async remove(path) {
      await Promise.all(
        [...listDescendants(disk, path), path].map(disk.remove),
      );
    },
    getByteCount: async path => readDiskFile(disk, path).length,
    getSha256: async path => bytesToHex(sha256(readDiskFile(disk, path))),
  };
  return files;
}
