import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
// The main entry point exports the same three names, but they throw at run time.
import { deleteAsync, readDirectoryAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DeviceServices, PickedDirectory, PickedFile, TextFile } from './types';

const PICKER_CANCELLED_CODE = Platform.select({
  android: 'ERR_PICKER_CANCELLED',
  ios: 'ERR_FILE_PICKING_CANCELLED',
});

/** Runs a synchronous native `operation`, and reports what it throws as a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error(`setStringAsync resolved to false for ${text.length} characters.`);
}

function getCacheFileUri(filename: string): string {
  return new File(Paths.cache, filename).uri;
}

async function writeCacheFile(filename: string, content: string): Promise<string> {
  const uri = getCacheFileUri(filename);
  await writeAsStringAsync(uri, content);
  return uri;
}

/** Returns `filename`, or the first of `name-2.ext`, `name-3.ext`, ... that is not in use. */
function findUnusedFilename(directory: Directory, filename: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  const { name, ext } = Paths.parse(filename);
  let candidate = filename;
  for (let index = 2; usedNames.has(candidate); index += 1) {
    candidate = `${name}-${index}${ext}`;
  }
  return candidate;
}

function writeNewFile(directory: Directory, { filename, mimeType, content }: TextFile): void {
  // If `filename` exists, `createFile` throws on iOS. On Android the document provider resolves
  // the collision, and `list` returns opaque document ids instead of filenames.
  const newFilename = Platform.OS === 'ios' ? findUnusedFilename(directory, filename) : filename;
  const file = directory.createFile(newFilename, mimeType);
  try {
    file.write(content);
  } catch (error) {
    file.delete();
    throw error;
  }
}

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === PICKER_CANCELLED_CODE;
}

async function pickDirectory(): Promise<PickedDirectory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { writeFile: (file) => runAsPromise(() => writeNewFile(directory, file)) };
  } catch (error) {
    if (isPickerCancellation(error)) return null;
    throw error;
  }
}

// `file.size` is no bound: an Android document provider may report 0 or null for any file.
// The native `readBytes` repeats short reads, and throws for a file that is not seekable.
function readFileStart(file: File, maxByteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(maxByteCount);
  } finally {
    handle.close();
  }
}

function readPickedFile(file: File, maxByteCount: number): Uint8Array {
  try {
    return readFileStart(file, maxByteCount);
  } finally {
    // The iOS picker returns a copy in the app's temporary directory, which "Erase all data" does
    // not cover. The Android picker returns the user's original, which must never be deleted.
    if (Platform.OS === 'ios') file.delete();
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // Any type: mail apps and cloud drives often label a JSON file application/octet-stream.
  const selection = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (selection.canceled) return null;
  return {
    readBytes: (maxByteCount) => runAsPromise(() => readPickedFile(selection.result, maxByteCount)),
  };
}

export function createDeviceServices(): DeviceServices {
  return {
    storage: AsyncStorage,
    clipboard: { copyText },
    files: {
      writeCacheFile,
      deleteCacheFile: (filename) => deleteAsync(getCacheFileUri(filename), { idempotent: true }),
      listCacheFilenames: () => readDirectoryAsync(Paths.cache.uri),
      pickDirectory,
      pickFile,
    },
    sharing: {
      isAvailable: isAvailableAsync,
      // iOS ignores both `mimeType` and `UTI`, and derives the type from the filename extension.
      shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    },
    getCurrentTime: () => new Date(),
    generateId: randomUUID,
  };
}
