import type { KeyValueStorage } from '@/storage/keyValueStorage';

/** Android's CursorWindow size. A larger value can be written, but never read. */
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;
const MAX_DATABASE_BYTE_COUNT = 6 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The key of every successful `setItem`, in order. */
  writtenKeys: string[];
  rejectsReads: boolean;
  rejectsWrites: boolean;
}

/** Encodes only when it must, since the preview's timings include this fake. */
function exceedsByteCount(value: string, maxByteCount: number): boolean {
  return value.length * 3 > maxByteCount && new TextEncoder().encode(value).length > maxByteCount;
}

/** In-memory AsyncStorage with Android's size limits. */
export function createFakeStorage(initialValues: Record<string, string> = {}): FakeStorage {
  const storage: FakeStorage = {
    values: new Map(Object.entries(initialValues)),
    writtenKeys: [],
    rejectsReads: false,
    rejectsWrites: false,

    async getItem(key) {
      if (storage.rejectsReads) throw new Error(`getItem("${key}") failed: rejectsReads is set.`);
      const value = storage.values.get(key) ?? null;
      if (value !== null && exceedsByteCount(value, MAX_READABLE_BYTE_COUNT)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },

    async setItem(key, value) {
      if (storage.rejectsWrites) throw new Error(`setItem("${key}") failed: rejectsWrites is set.`);
      const nextValues = [...new Map(storage.values).set(key, value).values()];
      if (exceedsByteCount(nextValues.join(''), MAX_DATABASE_BYTE_COUNT)) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      storage.values.set(key, value);
      storage.writtenKeys.push(key);
    },

    async multiRemove(keys) {
      if (storage.rejectsWrites) throw new Error('multiRemove failed: rejectsWrites is set.');
      keys.forEach((key) => storage.values.delete(key));
    },

    getAllKeys: async () => [...storage.values.keys()],
  };
  return storage;
}
