import type { Endpoint } from '@/domain/endpoint';
import type { Settings } from '@/domain/settings';
import { countCodePoints, isBlank } from '@/domain/text';
import { formatFilenameTimestamp } from '@/domain/timestamps';
import { MAX_LENGTHS } from '@/domain/validation';

import {
  isJsonObject,
  isNewerVersion,
  parseJson,
  SCHEMA_VERSION,
  validateEndpoints,
  validateSettings,
} from './schema';

const BACKUP_FORMAT = 'routebrief-backup';

export const MAX_BACKUP_BYTE_COUNT = 8_000_000;

export interface Backup {
  endpoints: readonly Endpoint[];
  settings: Settings;
}

/** Its `message` is written for the user, and names the cause. */
export class InvalidBackupError extends Error {
  override name = 'InvalidBackupError';
}

export function formatBackupFilename(savedAt: Date): string {
  return `routebrief-backup-${formatFilenameTimestamp(savedAt)}.json`;
}

export function serializeBackup({ endpoints, settings }: Backup, savedAt: Date): string {
  const file = {
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    savedAt: savedAt.toISOString(),
    settings,
    endpoints,
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidBackupError(
      'This file is not UTF-8 text. If it is a backup that was edited, save it again as UTF-8.',
    );
  }
}

/** Validates the whole file, and throws `InvalidBackupError` for the first fault in it. */
export function deserializeBackup(bytes: Uint8Array): Backup {
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) {
    throw new InvalidBackupError(
      'This file is larger than 8 MB, so it is not a Routebrief backup.',
    );
  }
  const text = decodeText(bytes);
  if (isBlank(text)) throw new InvalidBackupError('This file is empty.');

  const file = parseJson(text);
  if (file === undefined) {
    throw new InvalidBackupError(
      text.includes(BACKUP_FORMAT)
        ? 'This backup is damaged or incomplete: it is not valid JSON.'
        : 'This file is not a Routebrief backup: it is not JSON. A CSV export cannot be restored.',
    );
  }
  if (!isJsonObject(file) || file.format !== BACKUP_FORMAT) {
    throw new InvalidBackupError('This JSON file is not a Routebrief backup.');
  }
  if (isNewerVersion(file.schemaVersion)) {
    throw new InvalidBackupError(
      'This backup comes from a newer version of Routebrief. Update the app to restore it.',
    );
  }
  if (file.schemaVersion !== SCHEMA_VERSION) throw createDamageError('its version is not valid');
  if (!Array.isArray(file.endpoints)) throw createDamageError('its list of cards is missing');

  const { endpoints, invalidEntries } = validateEndpoints(file.endpoints);
  const [invalidEntry] = invalidEntries;
  if (invalidEntry !== undefined) {
    throw createDamageError(
      `"${invalidEntry.field}" is not valid in card ${invalidEntry.index + 1}`,
    );
  }
  const { settings, isValid } = validateSettings(file.settings);
  if (!isValid) throw createDamageError('its settings are not valid');
  assertSettingLength('default owner', settings.defaultOwner, MAX_LENGTHS.owner);
  assertSettingLength('receipt header', settings.receiptHeader, MAX_LENGTHS.receiptHeader);
  return { endpoints, settings };
}

/** The `settings` value has no byte limit, so these lengths keep it readable on Android. */
function assertSettingLength(label: string, setting: string, maxLength: number): void {
  if (countCodePoints(setting) > maxLength) {
    throw createDamageError(`its ${label} is longer than ${maxLength} characters`);
  }
}

function createDamageError(cause: string): InvalidBackupError {
  return new InvalidBackupError(`This backup is damaged: ${cause}.`);
}
