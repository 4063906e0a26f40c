import { formatCsv, formatCsvFilename, isCsvFilename } from '@/domain/csv';
import type { Endpoint } from '@/domain/endpoint';

import type { DeviceServices, FileService } from './types';

/** `sheetClosed` covers completion and cancellation, which the platforms do not tell apart. */
export type ShareOutcome = 'sheetClosed' | 'writeFailed' | 'sharingUnavailable' | 'shareFailed';

export interface ShareResult {
  outcome: ShareOutcome;
  /** When false, the next launch deletes the file. */
  isFileDeleted: boolean;
}

async function writeAndShareFile(
  { files, sharing }: DeviceServices,
  filename: string,
  content: string,
): Promise<ShareOutcome> {
  const uri = await files.writeCacheFile(filename, content).catch(() => undefined);
  if (uri === undefined) return 'writeFailed';
  try {
    if (!(await sharing.isAvailable())) return 'sharingUnavailable';
    await sharing.shareFile(uri, 'text/csv');
    return 'sheetClosed';
  } catch {
    return 'shareFailed';
  }
}

/** Deletes every export file in the cache directory. Resolves to false if one may remain. */
export async function deleteExportFiles(files: FileService): Promise<boolean> {
  try {
    const filenames = (await files.listCacheFilenames()).filter(isCsvFilename);
    await Promise.all(filenames.map((filename) => files.deleteCacheFile(filename)));
    return true;
  } catch {
    return false;
  }
}

/** Shares `endpoints` as a CSV file, and deletes the file whatever the outcome. */
export async function shareCsv(
  services: DeviceServices,
  endpoints: readonly Endpoint[],
): Promise<ShareResult> {
  const filename = formatCsvFilename(services.getCurrentTime());
  const outcome = await writeAndShareFile(services, filename, formatCsv(endpoints));
  return { outcome, isFileDeleted: await deleteExportFiles(services.files) };
}
