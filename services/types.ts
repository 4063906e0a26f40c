import type { KeyValueStorage } from '@/storage/keyValueStorage';

export interface ClipboardService {
  /** Rejects when the clipboard did not accept `text`. */
  copyText: (text: string) => Promise<void>;
}

export interface TextFile {
  filename: string;
  mimeType: string;
  content: string;
}

export interface PickedDirectory {
  /** Writes `file` as UTF-8. Never replaces an existing file, and leaves no partial file. */
  writeFile: (file: TextFile) => Promise<void>;
}

export interface PickedFile {
  /** Reads from the start of the file, and stops after `maxByteCount` bytes. Call it once. */
  readBytes: (maxByteCount: number) => Promise<Uint8Array>;
}

export interface FileService {
  /** Writes `content` as UTF-8 to the cache directory, and resolves to the file's URI. */
  writeCacheFile: (filename: string, content: string) => Promise<string>;
  /** Also resolves when the file does not exist. */
  deleteCacheFile: (filename: string) => Promise<void>;
  listCacheFilenames: () => Promise<string[]>;
  /** Resolves to null when the user cancels. */
  pickDirectory: () => Promise<PickedDirectory | null>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

export interface SharingService {
  isAvailable: () => Promise<boolean>;
  /** Resolves when the share sheet closes, whether the user completed or cancelled it. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}

/** Everything the app needs from the device. The entry point passes in an implementation. */
export interface DeviceServices {
  storage: KeyValueStorage;
  clipboard: ClipboardService;
  files: FileService;
  sharing: SharingService;
  getCurrentTime: () => Date;
  generateId: () => string;
}
