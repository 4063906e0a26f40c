import type { Endpoint } from '@/domain/endpoint';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import { countUtf8Bytes } from './capacity';
import {
  ENDPOINTS_KEY,
  filterCorruptDataKeys,
  getCorruptDataKey,
  MIGRATION_KEY,
  SETTINGS_KEY,
} from './keys';
import {
  isJsonObject,
  isNewerVersion,
  parseJson,
  serializeSettings,
  validateEndpoints,
  validateSettings,
} from './schema';
import type { StorageClient } from './storageClient';

export interface StoredData {
  endpoints: readonly Endpoint[];
  /** The UTF-8 size of the stored `endpoints` value. */
  endpointsByteCount: number;
  settings: Settings;
  /** The keys that hold raw values which failed validation. */
  corruptDataKeys: readonly string[];
}

export const EMPTY_DATA: StoredData = {
  endpoints: [],
  endpointsByteCount: 0,
  settings: DEFAULT_SETTINGS,
  corruptDataKeys: [],
};

export class NewerSchemaError extends Error {
  constructor(schemaVersion: unknown) {
    super(`Stored schemaVersion ${String(schemaVersion)} is newer than this release supports.`);
    this.name = 'NewerSchemaError';
  }
}

/** The first free key, or the one where an interrupted recovery already put `corruptValue`. */
async function findCorruptDataKey(client: StorageClient, corruptValue: string): Promise<string> {
  for (let index = 0; ; index += 1) {
    const key = getCorruptDataKey(index);
    const value = await client.readValue(key);
    if (value === null || value === corruptValue) return key;
  }
}

/** Overwrites `key` only after its `corruptValue` has been copied to another key. */
async function replaceCorruptValue(
  client: StorageClient,
  key: string,
  corruptValue: string,
  recoveredValue: string,
): Promise<void> {
  await client.writeValue(await findCorruptDataKey(client, corruptValue), corruptValue);
  await client.writeValue(key, recoveredValue);
}

async function loadSettings(client: StorageClient, rawValue: string | null): Promise<Settings> {
  if (rawValue === null) return DEFAULT_SETTINGS;
  const { settings, isValid } = validateSettings(parseJson(rawValue));
  if (!isValid) {
    await replaceCorruptValue(client, SETTINGS_KEY, rawValue, serializeSettings(settings));
  }
  return settings;
}

async function loadEndpoints(
  client: StorageClient,
  rawValue: string | null,
): Promise<Pick<StoredData, 'endpoints' | 'endpointsByteCount'>> {
  if (rawValue === null) return { endpoints: [], endpointsByteCount: 0 };
  const entries = parseJson(rawValue);
  const { endpoints, invalidEntries } = validateEndpoints(Array.isArray(entries) ? entries : []);
  if (Array.isArray(entries) && invalidEntries.length === 0) {
    return { endpoints, endpointsByteCount: countUtf8Bytes(rawValue) };
  }
  const recoveredValue = JSON.stringify(endpoints);
  await replaceCorruptValue(client, ENDPOINTS_KEY, rawValue, recoveredValue);
  return { endpoints, endpointsByteCount: countUtf8Bytes(recoveredValue) };
}

function assertSupportedVersion(rawMarker: string | null, rawSettings: string | null): void {
  const settings = parseJson(rawSettings ?? '');
  const versions = [Number(rawMarker), isJsonObject(settings) ? settings.schemaVersion : undefined];
  const newerVersion = versions.find(isNewerVersion);
  if (newerVersion !== undefined) throw new NewerSchemaError(newerVersion);
}

/** Reads and validates the stored values. Writes nothing unless all three were read. */
export async function loadStoredData(client: StorageClient): Promise<StoredData> {
  const rawMarker = await client.readValue(MIGRATION_KEY);
  const rawSettings = await client.readValue(SETTINGS_KEY);
  assertSupportedVersion(rawMarker, rawSettings);
  const rawEndpoints = await client.readValue(ENDPOINTS_KEY);

  const { endpoints, endpointsByteCount } = await loadEndpoints(client, rawEndpoints);
  const settings = await loadSettings(client, rawSettings);
  const corruptDataKeys = filterCorruptDataKeys(await client.listKeys());
  return { endpoints, endpointsByteCount, settings, corruptDataKeys };
}
