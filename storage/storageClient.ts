import type { KeyValueStorage } from './keyValueStorage';
import { MIGRATION_KEY } from './keys';
import { SCHEMA_VERSION } from './schema';

export interface StorageClient {
  /** Resolves to null only when `key` has no value. */
  readValue: (key: string) => Promise<string | null>;
  /** Writes the migration marker before the first value. */
  writeValue: (key: string, value: string) => Promise<void>;
  /** Includes the keys whose last read was rejected, which iOS no longer lists. */
  listKeys: () => Promise<readonly string[]>;
  removeKeys: (keys: readonly string[]) => Promise<void>;
}

/** Adds the guarantees that the store needs to `storage`. */
export function createStorageClient(storage: KeyValueStorage): StorageClient {
  // After a failed read, iOS forgets the key and answers null, although the value is still on disk.
  const unreadableKeys = new Set<string>();
  let isMarkerWritten = false;

  return {
    async readValue(key) {
      const value = await storage.getItem(key).catch((error: unknown) => {
        unreadableKeys.add(key);
        throw error;
      });
      if (value === null && unreadableKeys.has(key)) {
        throw new Error(`Key "${key}" returned null after a rejected read.`);
      }
      unreadableKeys.delete(key);
      return value;
    },

    async writeValue(key, value) {
      if (!isMarkerWritten) {
        await storage.setItem(MIGRATION_KEY, String(SCHEMA_VERSION));
        isMarkerWritten = true;
      }
      await storage.setItem(key, value);
    },

    async listKeys() {
      return [...new Set([...(await storage.getAllKeys()), ...unreadableKeys])];
    },

    async removeKeys(keys) {
      // Cleared first, because a rejected multiRemove may still have removed the marker.
      if (keys.includes(MIGRATION_KEY)) isMarkerWritten = false;
      await storage.multiRemove(keys);
      keys.forEach((key) => unreadableKeys.delete(key));
    },
  };
}
