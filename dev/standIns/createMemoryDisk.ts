export type DiskEntry = Uint8Array | 'directory';

/** What outlives the app's process: files, the database and the keystore. */
export interface Disk {
  readonly entries: ReadonlyMap<string, DiskEntry>;
  write(path: string, entry: DiskEntry): Promise<void>;
  remove(path: string): Promise<void>;
}

export function createMemoryDisk(
  initialEntries: Iterable<[string, DiskEntry]> = [],
): Disk {
  const entries = new Map(initialEntries);
  return {
    entries,
    async write(path, entry) {
      entries.set(path, entry);
    },
    async remove(path) {
      entries.delete(path);
    },
  };
}

export function readDiskFile(disk: Disk, path: string): Uint8Array {
  const entry = disk.entries.get(path);
  if (entry === undefined || entry === 'directory') {
    throw new Error(`ENOENT: no such file, ${path}`);
  }
  return entry;
}

export function listDescendants(disk: Disk, directory: string): string[] {
  return [...disk.entries.keys()].filter(path =>
    path.startsWith(`${directory}/`),
  );
}
