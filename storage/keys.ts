export const ENDPOINTS_KEY = 'endpoints';
export const SETTINGS_KEY = 'settings';
/** Holds the schema version of the stored values. A missing marker means version 1. */
export const MIGRATION_KEY = 'migration';

/** Holds a raw value that failed validation. It is unrelated to the backup file. */
const CORRUPT_DATA_KEY = 'backup';

/** Index 0 gives `backup`, index 1 gives `backup.2`, and so on. */
export function getCorruptDataKey(index: number): string {
  return index === 0 ? CORRUPT_DATA_KEY : `${CORRUPT_DATA_KEY}.${index + 1}`;
}

export function isCorruptDataKey(key: string): boolean {
  return key === CORRUPT_DATA_KEY || key.startsWith(`${CORRUPT_DATA_KEY}.`);
}

/** The corrupt data keys among `keys`, by index: `backup.2` comes before `backup.10`. */
export function filterCorruptDataKeys(keys: readonly string[]): string[] {
  return keys.filter(isCorruptDataKey).sort((a, b) => a.length - b.length || (a < b ? -1 : 1));
}
