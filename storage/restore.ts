import type { Endpoint } from '@/domain/endpoint';
import { SETTING_NAMES, type SettingName, type Settings } from '@/domain/settings';

import type { Backup } from './backupFile';
import { countUtf8Bytes, MAX_BYTE_COUNT, MAX_CONTENT_BYTE_COUNT } from './capacity';
import type { EndpointsUpdate, Store } from './store';

/** What a restore changes. It never changes or removes an existing card or setting. */
export interface RestorePlan {
  addedCount: number;
  /** The cards whose ids are already on this phone. */
  skippedCount: number;
  filledSettings: SettingName[];
  fitsInStorage: boolean;
}

export interface RestoreResult {
  /** False when the cards were written, and the settings write then failed. */
  areSettingsSaved: boolean;
}

function mergeEndpoints(
  existing: readonly Endpoint[],
  restored: readonly Endpoint[],
): EndpointsUpdate {
  const existingIds = new Set(existing.map(({ id }) => id));
  return {
    endpoints: [...existing, ...restored.filter(({ id }) => !existingIds.has(id))],
    // The backup of a full phone can exceed the content limit, and must still open on a new phone.
    maxByteCount: existing.length === 0 ? MAX_BYTE_COUNT : MAX_CONTENT_BYTE_COUNT,
  };
}

function mergeSettings(existing: Settings, restored: Settings): Settings {
  return {
    defaultOwner: existing.defaultOwner || restored.defaultOwner,
    receiptHeader: existing.receiptHeader || restored.receiptHeader,
  };
}

export function planRestore(existing: Backup, backup: Backup): RestorePlan {
  const { endpoints, maxByteCount } = mergeEndpoints(existing.endpoints, backup.endpoints);
  const settings = mergeSettings(existing.settings, backup.settings);
  const addedCount = endpoints.length - existing.endpoints.length;
  return {
    addedCount,
    skippedCount: backup.endpoints.length - addedCount,
    filledSettings: SETTING_NAMES.filter((name) => settings[name] !== existing.settings[name]),
    fitsInStorage: addedCount === 0 || countUtf8Bytes(JSON.stringify(endpoints)) <= maxByteCount,
  };
}

/** Rejects, with nothing changed, if the cards cannot be written. */
export async function applyRestore(store: Store, backup: Backup): Promise<RestoreResult> {
  await store.updateEndpoints((endpoints) => mergeEndpoints(endpoints, backup.endpoints));
  try {
    await store.updateSettings((settings) => mergeSettings(settings, backup.settings));
    return { areSettingsSaved: true };
  } catch {
    return { areSettingsSaved: false };
  }
}
