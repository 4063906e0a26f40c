import type {
  ClipboardService,
  DeviceServices,
  FileService,
  SharingService,
  TextFile,
} from '@/services/types';

import { createFakeStorage, type FakeStorage } from './fakeStorage';

const CACHE_URI = 'file:///cache/';

/** 10:42 in Europe/Berlin, the time zone of the tests. */
const CURRENT_TIME = '2027-01-10T09:42:00.000Z';

interface FakeClipboard extends ClipboardService {
  copiedText?: string;
  rejectsWrites: boolean;
}

interface FakeFiles extends FileService {
  /** Content by filename. */
  cacheFiles: Map<string, string>;
  /** The files written to a picked directory. */
  savedFiles: TextFile[];
  /** The content of the file that the user picks next. */
  pickedBytes: Uint8Array;
  cancelsPickers: boolean;
  rejectsWrites: boolean;
}

interface FakeSharing extends SharingService {
  /** Each file as it was while the share sheet was open. */
  sharedFiles: TextFile[];
  isUnavailable: boolean;
  rejectsShares: boolean;
}

export interface FakeServices extends DeviceServices {
  storage: FakeStorage;
  clipboard: FakeClipboard;
  files: FakeFiles;
  sharing: FakeSharing;
}

function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    rejectsWrites: false,
    async copyText(text) {
      if (clipboard.rejectsWrites) throw new Error('copyText failed: rejectsWrites is set.');
      clipboard.copiedText = text;
    },
  };
  return clipboard;
}

function createFakeFiles(): FakeFiles {
  async function writeFile(file: TextFile): Promise<void> {
    if (files.rejectsWrites) throw new Error('writeFile failed: rejectsWrites is set.');
    files.savedFiles.push(file);
  }

  async function readBytes(maxByteCount: number): Promise<Uint8Array> {
    return files.pickedBytes.subarray(0, maxByteCount);
  }

  const files: FakeFiles = {
    cacheFiles: new Map(),
    savedFiles: [],
    pickedBytes: new Uint8Array(),
    cancelsPickers: false,
    rejectsWrites: false,

    async writeCacheFile(filename, content) {
      // A failed write leaves a partial file, as a full disk does.
      files.cacheFiles.set(filename, files.rejectsWrites ? content.slice(0, 10) : content);
      if (files.rejectsWrites) throw new Error('writeCacheFile failed: rejectsWrites is set.');
      return CACHE_URI + filename;
    },
    async deleteCacheFile(filename) {
      files.cacheFiles.delete(filename);
    },
    listCacheFilenames: async () => [...files.cacheFiles.keys()],
    pickDirectory: async () => (files.cancelsPickers ? null : { writeFile }),
    pickFile: async () => (files.cancelsPickers ? null : { readBytes }),
  };
  return files;
}

function createFakeSharing(files: FakeFiles): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    isUnavailable: false,
    rejectsShares: false,
    isAvailable: async () => !sharing.isUnavailable,
    async shareFile(uri, mimeType) {
      if (sharing.rejectsShares) throw new Error('shareFile failed: rejectsShares is set.');
      const filename = uri.replace(CACHE_URI, '');
      const content = files.cacheFiles.get(filename);
      if (content === undefined) throw new Error(`No file exists at ${uri}.`);
      sharing.sharedFiles.push({ filename, mimeType, content });
    },
  };
  return sharing;
}

/** The clock starts at `CURRENT_TIME` and advances by 1 ms per call, so events have an order. */
export function createFakeServices(storedValues: Record<string, string> = {}): FakeServices {
  const files = createFakeFiles();
  let currentTime = Date.parse(CURRENT_TIME);
  let idCount = 0;
  return {
    storage: createFakeStorage(storedValues),
    clipboard: createFakeClipboard(),
    files,
    sharing: createFakeSharing(files),
    getCurrentTime: () => new Date(currentTime++),
    generateId: () => `generated-${++idCount}`,
  };
}
