import { formatFilenameTimestamp } from '@/domain/timestamps';
import {
  deserializeBackup,
  formatBackupFilename,
  MAX_BACKUP_BYTE_COUNT,
  serializeBackup,
  type Backup,
} from '@/storage/backupFile';

import type { DeviceServices, FileService, TextFile } from './types';

// These files go to a directory that the user picks. The share sheet cannot report success, and
// some Android mail apps read a shared file after it has been deleted.
async function saveFiles(files: FileService, textFiles: readonly TextFile[]): Promise<boolean> {
  const directory = await files.pickDirectory();
  if (directory === null) return false;
  for (const file of textFiles) {
    await directory.writeFile(file);
  }
  return true;
}

/** Resolves to false when the user cancels the directory picker. */
export function saveBackupFile(services: DeviceServices, backup: Backup): Promise<boolean> {
  const savedAt = services.getCurrentTime();
  return saveFiles(services.files, [
    {
      filename: formatBackupFilename(savedAt),
      mimeType: 'application/json',
      content: serializeBackup(backup, savedAt),
    },
  ]);
}

/** Saves each raw value as its own file. Resolves to false when the user cancels. */
export function saveCorruptValues(
  services: DeviceServices,
  values: readonly string[],
): Promise<boolean> {
  const timestamp = formatFilenameTimestamp(services.getCurrentTime());
  return saveFiles(
    services.files,
    values.map((content, index) => ({
      filename: `routebrief-damaged-data-${timestamp}-${index + 1}.txt`,
      mimeType: 'text/plain',
      content,
    })),
  );
}

/** Resolves to null when the user cancels. Rejects with `InvalidBackupError` for a wrong file. */
export async function openBackupFile(files: FileService): Promise<Backup | null> {
  const file = await files.pickFile();
  if (file === null) return null;
  // One byte past the limit proves that a file is too large, without reading the rest of it.
  return deserializeBackup(await file.readBytes(MAX_BACKUP_BYTE_COUNT + 1));
}
