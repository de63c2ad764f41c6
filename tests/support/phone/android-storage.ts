import type { KeyValueStore } from '@warraq/mobile/device/device';

const MEGABYTE = 1024 * 1024;
const READABLE_ROW_BYTES = 2 * MEGABYTE;
const DATABASE_BYTES = 6 * MEGABYTE;

function bytesOf(texts: Iterable<string>) {
  return [...texts].reduce((bytes, text) => bytes + Buffer.byteLength(text), 0);
}

/** AsyncStorage in memory, with the limits that Android has by default. */
export function createAndroidStorage() {
  const disk = {
    rows: new Map<string, string>(),
    bytesWritten: 0,
    /** While true, every write fails. */
    full: false,
  };

  // Measuring a whole menu again at each write would count as the app's own time in a benchmark.
  const measured = new Map<string, { value: string; bytes: number }>();

  function bytesOfRows(rows: Map<string, string>) {
    let total = 0;
    for (const [key, value] of rows) {
      if (measured.get(key)?.value !== value) measured.set(key, { value, bytes: bytesOf([value]) });
      total += measured.get(key).bytes;
    }
    return total;
  }

  function read(key: string) {
    const value = disk.rows.get(key) ?? null;
    if (value && bytesOf([value]) > READABLE_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  const storage: KeyValueStore = {
    getAllKeys: async () => [...disk.rows.keys()],
    getItem: async (key) => read(key),
    async multiSet(entries) {
      if (disk.full || bytesOfRows(new Map([...disk.rows, ...entries])) > DATABASE_BYTES) {
        throw new Error('database or disk is full');
      }
      for (const [key, value] of entries) disk.rows.set(key, value);
      disk.bytesWritten += bytesOf(entries.flat());
    },
    async multiRemove(keys) {
      for (const key of keys) disk.rows.delete(key);
    },
  };

  return { disk, storage };
}
