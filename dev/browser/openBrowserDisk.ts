import {createStore, del, entries, set} from 'idb-keyval';
import {
  createMemoryDisk,
  type Disk,
  type DiskEntry,
} from '../standIns/createMemoryDisk';

/** A disk that IndexedDB keeps across reloads. */
export async function openBrowserDisk(scenario: string): Promise<Disk> {
  const store = createStore(`tallylark-${scenario}`, 'disk');
  const disk = createMemoryDisk(await entries<string, DiskEntry>(store));
  return {
    entries: disk.entries,
    async write(path, entry) {
      await disk.write(path, entry);
      await set(path, entry, store);
    },
    async remove(path) {
      await disk.remove(path);
      await del(path, store);
    },
  };
}
