import type { Endpoint } from '@/domain/endpoint';
import type { Settings } from '@/domain/settings';

import { countUtf8Bytes, StorageFullError } from './capacity';
import { ENDPOINTS_KEY, isCorruptDataKey, MIGRATION_KEY, SETTINGS_KEY } from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import { EMPTY_DATA, loadStoredData, NewerSchemaError, type StoredData } from './load';
import { serializeSettings } from './schema';
import { createStorageClient } from './storageClient';

export type StoreStatus = 'loading' | 'loadFailed' | 'updateRequired' | 'ready';

/** The data is empty unless `status` is `ready`. */
export interface StoreSnapshot extends StoredData {
  status: StoreStatus;
}

export interface EndpointsUpdate {
  endpoints: readonly Endpoint[];
  /** The update is refused if it grows the stored value past this size. */
  maxByteCount: number;
}

/**
 * Operations run one at a time, each on the last committed snapshot, and publish only after their
 * write succeeds. A failure rejects to the caller and leaves the snapshot unchanged.
 */
export interface Store {
  getSnapshot: () => StoreSnapshot;
  subscribe: (listener: () => void) => () => void;
  /** Never rejects: a failure is published as the status. */
  load: () => Promise<void>;
  updateEndpoints: (update: (endpoints: readonly Endpoint[]) => EndpointsUpdate) => Promise<void>;
  updateSettings: (update: (settings: Settings) => Settings) => Promise<void>;
  readCorruptValues: () => Promise<string[]>;
  deleteCorruptValues: () => Promise<void>;
  eraseAllData: () => Promise<void>;
}

function haveSameItems<T>(a: readonly T[], b: readonly T[]): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

export function createStore(storage: KeyValueStorage): Store {
  const client = createStorageClient(storage);
  const listeners = new Set<() => void>();
  let snapshot: StoreSnapshot = { ...EMPTY_DATA, status: 'loading' };
  let queueTail: Promise<unknown> = Promise.resolve();

  function publishChanges(changes: Partial<StoreSnapshot>): void {
    snapshot = { ...snapshot, ...changes };
    listeners.forEach((listener) => listener());
  }

  function enqueueOperation<T>(operation: () => Promise<T>): Promise<T> {
    const result = queueTail.then(operation);
    // The caller handles a rejection through `result`; the queue continues either way.
    queueTail = result.catch(() => undefined);
    return result;
  }

  function assertStatus(...allowedStatuses: StoreStatus[]): void {
    if (!allowedStatuses.includes(snapshot.status)) {
      throw new Error(`The store cannot write while its status is "${snapshot.status}".`);
    }
  }

  return {
    getSnapshot: () => snapshot,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    load: () =>
      enqueueOperation(async () => {
        try {
          publishChanges({ ...(await loadStoredData(client)), status: 'ready' });
        } catch (error) {
          const status = error instanceof NewerSchemaError ? 'updateRequired' : 'loadFailed';
          publishChanges({ ...EMPTY_DATA, status });
        }
      }),

    updateEndpoints: (update) =>
      enqueueOperation(async () => {
        assertStatus('ready');
        const { endpoints, maxByteCount } = update(snapshot.endpoints);
        if (haveSameItems(endpoints, snapshot.endpoints)) return;

        const value = JSON.stringify(endpoints);
        const endpointsByteCount = countUtf8Bytes(value);
        if (endpointsByteCount > Math.max(maxByteCount, snapshot.endpointsByteCount)) {
          throw new StorageFullError(endpointsByteCount, maxByteCount);
        }
        await client.writeValue(ENDPOINTS_KEY, value);
        publishChanges({ endpoints, endpointsByteCount });
      }),

    updateSettings: (update) =>
      enqueueOperation(async () => {
        assertStatus('ready');
        const settings = update(snapshot.settings);
        const value = serializeSettings(settings);
        if (value === serializeSettings(snapshot.settings)) return;

        await client.writeValue(SETTINGS_KEY, value);
        publishChanges({ settings });
      }),

    readCorruptValues: () =>
      enqueueOperation(async () => {
        const values = await Promise.all(snapshot.corruptDataKeys.map(client.readValue));
        return values.filter((value) => value !== null);
      }),

    deleteCorruptValues: () =>
      enqueueOperation(async () => {
        assertStatus('ready');
        await client.removeKeys(snapshot.corruptDataKeys);
        publishChanges({ corruptDataKeys: [] });
      }),

    eraseAllData: () =>
      enqueueOperation(async () => {
        assertStatus('ready', 'loadFailed');
        const corruptDataKeys = (await client.listKeys()).filter(isCorruptDataKey);
        await client.removeKeys([...corruptDataKeys, ENDPOINTS_KEY, SETTINGS_KEY, MIGRATION_KEY]);
        publishChanges({ ...EMPTY_DATA, status: 'ready' });
      }),
  };
}
