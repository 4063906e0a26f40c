import type { DeviceServices, FileService, PickedFile, TextFile } from '@/services/types';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

const KEY_PREFIX = 'routebrief:';

/** Runs a synchronous browser call, and turns a thrown error into a rejection. */
function runAsPromise<T>(call: () => T): Promise<T> {
  return new Promise((resolve) => resolve(call()));
}

const browserStorage: KeyValueStorage = {
  getItem: (key) => runAsPromise(() => localStorage.getItem(KEY_PREFIX + key)),
  setItem: (key, value) => runAsPromise(() => localStorage.setItem(KEY_PREFIX + key, value)),
  multiRemove: (keys) =>
    runAsPromise(() => keys.forEach((key) => localStorage.removeItem(KEY_PREFIX + key))),
  getAllKeys: () =>
    runAsPromise(() =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length)),
    ),
};

function downloadFile({ filename, mimeType, content }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = filename;
  link.click();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              readBytes: async (maxByteCount) =>
                new Uint8Array(await file.slice(0, maxByteCount).arrayBuffer()),
            }
          : null,
      );
    };
    input.click();
  });
}

/** Stand-ins for the browser: local storage persists, and sharing or saving a file downloads it. */
export function createBrowserServices(): DeviceServices {
  // A cache file's URI is its filename.
  const cacheFiles = new Map<string, string>();
  const files: FileService = {
    writeCacheFile(filename, content) {
      cacheFiles.set(filename, content);
      return Promise.resolve(filename);
    },
    deleteCacheFile: (filename) => runAsPromise(() => void cacheFiles.delete(filename)),
    listCacheFilenames: () => Promise.resolve([...cacheFiles.keys()]),
    pickDirectory: () =>
      Promise.resolve({ writeFile: (file) => runAsPromise(() => downloadFile(file)) }),
    pickFile,
  };

  return {
    storage: browserStorage,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    files,
    sharing: {
      isAvailable: () => Promise.resolve(true),
      shareFile: (uri, mimeType) =>
        runAsPromise(() =>
          downloadFile({ filename: uri, mimeType, content: cacheFiles.get(uri) ?? '' }),
        ),
    },
    getCurrentTime: () => new Date(),
    generateId: () => crypto.randomUUID(),
  };
}
