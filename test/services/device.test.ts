// Runs the libraries' real JavaScript; only their native modules are replaced. The file system is
// the in-memory native module that expo-file-system publishes for tests.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { NativeModules, Platform } from 'react-native';

import type { PickedDirectory, PickedFile } from '@/services/types';

jest.unmock('expo-modules-core');
jest.unmock('expo-file-system/legacy');

const NODE_MODULES = path.resolve(__dirname, '../../node_modules');

interface NativeFile {
  exists: boolean;
  write(content: string): void;
  textSync(): string;
  delete(): void;
}

interface NativeDirectory {
  create(options: { intermediates: boolean }): void;
  createFile(name: string, mimeType: string): NativeFile;
  listAsRecords(): { uri: string }[];
}

interface NativeFileHandle {
  readBytes(byteCount: number): Uint8Array;
  close(): void;
}

const memoryFileSystem = jest.requireActual<{
  cacheDirectory: string;
  FileSystemFile: { new (uri: string): NativeFile; prototype: NativeFile & { size: number } };
  FileSystemDirectory: { new (uri: string): NativeDirectory; prototype: NativeDirectory };
  FileSystemFileHandle: { prototype: NativeFileHandle };
  __resetMockFileSystem(): void;
}>(path.join(NODE_MODULES, 'expo-file-system/mocks/FileSystem.ts'));
const { FileSystemDirectory, FileSystemFile, FileSystemFileHandle } = memoryFileSystem;

function listFilenames(directoryUri: string): string[] {
  return new FileSystemDirectory(directoryUri).listAsRecords().map(({ uri }) => path.basename(uri));
}

const nativeModules = {
  ExpoClipboard: { setStringAsync: jest.fn() },
  ExpoCrypto: { randomUUID: jest.fn() },
  ExpoCryptoAES: jest.requireActual(path.join(NODE_MODULES, 'expo-crypto/mocks/ExpoCryptoAES.ts')),
  ExpoSharing: { shareAsync: jest.fn() },
  FileSystem: { ...memoryFileSystem, pickDirectoryAsync: jest.fn(), pickFileAsync: jest.fn() },
  ExponentFileSystem: {
    writeAsStringAsync: async (uri: string, text: string) => new FileSystemFile(uri).write(text),
    readDirectoryAsync: async (uri: string) => listFilenames(uri),
    deleteAsync: async (uri: string, options: { idempotent?: boolean }) => {
      const file = new FileSystemFile(uri);
      if (file.exists || !options.idempotent) file.delete();
    },
  },
};
const nativeStorage = {
  multiGet: jest.fn(),
  multiSet: jest.fn(),
  multiRemove: jest.fn(),
  getAllKeys: jest.fn(),
};

// The libraries look up their native modules on import, so device.ts is loaded after these.
Object.assign(globalThis.expo.modules, nativeModules);
NativeModules.RNCAsyncStorage = nativeStorage;
const { clipboard, files, generateId, getCurrentTime, sharing, storage } = jest
  .requireActual<typeof import('@/services/device')>('@/services/device')
  .createDeviceServices();

const ANDROID_FIXTURE = {
  directoryUri: 'content://com.android.externalstorage.documents/tree/primary%3AMy%20files',
  fileUri: 'content://com.android.externalstorage.documents/document/primary%3Abackup.json',
  exceptionsPath:
    'expo-file-system/android/src/main/java/expo/modules/filesystem/FileSystemExceptions.kt',
};
const IOS_FIXTURE = {
  directoryUri: 'file:///private/var/mobile/Library/Mobile%20Documents/Backups',
  fileUri: 'file:///private/var/mobile/tmp/app.routebrief-Inbox/backup.json',
  exceptionsPath: 'expo-file-system/ios/FileSystemExceptions.swift',
};
const { directoryUri, fileUri, exceptionsPath } =
  Platform.OS === 'ios' ? IOS_FIXTURE : ANDROID_FIXTURE;

const BACKUP_FILE = { filename: 'backup.json', mimeType: 'application/json', content: '{"a":"é"}' };

function readLibrarySource(relativePath: string): string {
  return readFileSync(path.join(NODE_MODULES, relativePath), 'utf8');
}

/** Builds the picker's rejection from the installed source, whose class name gives the code. */
function createCancellationError(): Error {
  const className = /class (\w*Pick\w*Cancelled)Exception/.exec(readLibrarySource(exceptionsPath));
  if (!className?.[1]) throw new Error(`${exceptionsPath} has no picker cancellation exception.`);
  const code = `ERR_${className[1].replace(/(.)([A-Z])/g, '$1_$2').toUpperCase()}`;
  return Object.assign(new Error('Cancelled'), { code });
}

async function pickEmptyDirectory(): Promise<PickedDirectory> {
  new FileSystemDirectory(directoryUri).create({ intermediates: true });
  nativeModules.FileSystem.pickDirectoryAsync.mockResolvedValue({ uri: `${directoryUri}/` });
  const directory = await files.pickDirectory();
  if (directory === null) throw new Error('pickDirectory resolved to null.');
  return directory;
}

async function pickFileWithContent(content: string): Promise<PickedFile> {
  new FileSystemDirectory(path.dirname(fileUri)).create({ intermediates: true });
  new FileSystemFile(fileUri).write(content);
  nativeModules.FileSystem.pickFileAsync.mockResolvedValue({ uri: fileUri });
  const file = await files.pickFile();
  if (file === null) throw new Error('pickFile resolved to null.');
  return file;
}

function throwIoError(): never {
  throw new Error('I/O error');
}

beforeEach(() => memoryFileSystem.__resetMockFileSystem());

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('storage', () => {
  test('getItem resolves to the stored value', async () => {
    nativeStorage.multiGet.mockImplementation(([key], callback) => callback(null, [[key, '[]']]));
    await expect(storage.getItem('endpoints')).resolves.toBe('[]');
  });

  test('getItem rejects when the native read fails', async () => {
    nativeStorage.multiGet.mockImplementation((_, callback) => callback([{ message: 'Too big' }]));
    await expect(storage.getItem('endpoints')).rejects.toThrow('Too big');
  });

  test('setItem writes the key and the value in one native call', async () => {
    nativeStorage.multiSet.mockImplementation((_, callback) => callback(null));
    await storage.setItem('endpoints', '[]');
    expect(nativeStorage.multiSet.mock.calls).toEqual([
      [[['endpoints', '[]']], expect.any(Function)],
    ]);
  });

  test('setItem rejects when the native write fails', async () => {
    nativeStorage.multiSet.mockImplementation((_, callback) => callback([{ message: 'Full' }]));
    await expect(storage.setItem('endpoints', '[]')).rejects.toThrow('Full');
  });

  test('multiRemove removes every given key', async () => {
    nativeStorage.multiRemove.mockImplementation((_, callback) => callback(null));
    await storage.multiRemove(['endpoints', 'settings']);
    expect(nativeStorage.multiRemove.mock.calls[0][0]).toEqual(['endpoints', 'settings']);
  });

  test('getAllKeys resolves to the stored keys', async () => {
    nativeStorage.getAllKeys.mockImplementation((callback) => callback(null, ['backup.2']));
    await expect(storage.getAllKeys()).resolves.toEqual(['backup.2']);
  });
});

describe('clipboard', () => {
  const { setStringAsync } = nativeModules.ExpoClipboard;

  test('copyText passes the text to the native clipboard', async () => {
    setStringAsync.mockResolvedValue(true);
    await clipboard.copyText('receipt');
    expect(setStringAsync).toHaveBeenCalledWith('receipt', {});
  });

  test('copyText rejects when the native call resolves to false', async () => {
    setStringAsync.mockResolvedValue(false);
    await expect(clipboard.copyText('receipt')).rejects.toThrow('resolved to false');
  });

  test('copyText rejects when the native call rejects', async () => {
    setStringAsync.mockRejectedValue(new Error('TransactionTooLargeException'));
    await expect(clipboard.copyText('receipt')).rejects.toThrow('TransactionTooLargeException');
  });
});

describe('cache files', () => {
  test('writeCacheFile resolves to the URI of the written file', async () => {
    const uri = await files.writeCacheFile('export.csv', 'a,é');
    expect([uri, new FileSystemFile(uri).textSync()]).toEqual([
      'file:///mock/cache/export.csv',
      'a,é',
    ]);
  });

  test('writeCacheFile rejects when the native write fails', async () => {
    jest.spyOn(FileSystemFile.prototype, 'write').mockImplementation(throwIoError);
    await expect(files.writeCacheFile('export.csv', 'a')).rejects.toThrow('I/O error');
  });

  test('listCacheFilenames resolves to the filenames in the cache directory', async () => {
    await files.writeCacheFile('export.csv', 'a');
    await expect(files.listCacheFilenames()).resolves.toEqual(['export.csv']);
  });

  test('deleteCacheFile deletes only the named file', async () => {
    await files.writeCacheFile('export.csv', 'a');
    await files.writeCacheFile('font.otf', 'b');
    await files.deleteCacheFile('export.csv');
    expect(listFilenames(memoryFileSystem.cacheDirectory)).toEqual(['font.otf']);
  });

  test('deleteCacheFile resolves for a missing file', async () => {
    await expect(files.deleteCacheFile('missing.csv')).resolves.toBeUndefined();
  });
});

describe('directory picker', () => {
  test('resolves to null for the cancellation code of the installed native source', async () => {
    nativeModules.FileSystem.pickDirectoryAsync.mockRejectedValue(createCancellationError());
    await expect(files.pickDirectory()).resolves.toBeNull();
  });

  test('rejects for any other error code', async () => {
    const error = Object.assign(new Error('In progress'), { code: 'ERR_PICKING_IN_PROGRESS' });
    nativeModules.FileSystem.pickDirectoryAsync.mockRejectedValue(error);
    await expect(files.pickDirectory()).rejects.toBe(error);
  });

  test('writeFile writes the content into the picked directory', async () => {
    const directory = await pickEmptyDirectory();
    await directory.writeFile(BACKUP_FILE);
    expect(new FileSystemFile(`${directoryUri}/backup.json`).textSync()).toBe('{"a":"é"}');
  });

  test('writeFile uses createFile, which an Android document tree requires', async () => {
    const createFile = jest.spyOn(FileSystemDirectory.prototype, 'createFile');
    const directory = await pickEmptyDirectory();
    await directory.writeFile(BACKUP_FILE);
    expect(createFile).toHaveBeenCalledWith('backup.json', 'application/json');
  });

  test('writeFile rejects and leaves no file when the write fails', async () => {
    const directory = await pickEmptyDirectory();
    jest.spyOn(FileSystemFile.prototype, 'write').mockImplementation(throwIoError);
    await expect(directory.writeFile(BACKUP_FILE)).rejects.toThrow('I/O error');
    expect(listFilenames(directoryUri)).toEqual([]);
  });

  test('writeFile keeps the content of an existing file with the same name', async () => {
    const directory = await pickEmptyDirectory();
    await directory.writeFile(BACKUP_FILE);
    await Promise.allSettled([directory.writeFile({ ...BACKUP_FILE, content: 'second' })]);
    expect(new FileSystemFile(`${directoryUri}/backup.json`).textSync()).toBe('{"a":"é"}');
  });
});

describe('file picker', () => {
  test('resolves to null when the user cancels', async () => {
    nativeModules.FileSystem.pickFileAsync.mockRejectedValue(createCancellationError());
    await expect(files.pickFile()).resolves.toBeNull();
  });

  test('offers files of every type', async () => {
    await pickFileWithContent('');
    expect(nativeModules.FileSystem.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'] });
  });

  test.each([
    { content: '', expected: [] },
    { content: 'ab', expected: [97, 98] },
    { content: 'abcdef', expected: [97, 98, 99] },
  ])('readBytes(3) of "$content" resolves to $expected', async ({ content, expected }) => {
    const file = await pickFileWithContent(content);
    expect([...(await file.readBytes(3))]).toEqual(expected);
  });

  test('readBytes requests no more than maxByteCount from the native handle', async () => {
    const readBytes = jest.spyOn(FileSystemFileHandle.prototype, 'readBytes');
    const file = await pickFileWithContent('abcdef');
    await file.readBytes(3);
    expect(readBytes.mock.calls).toEqual([[3]]);
  });

  test('readBytes reads a file whose provider reports size 0', async () => {
    const file = await pickFileWithContent('ab');
    jest.spyOn(FileSystemFile.prototype, 'size', 'get').mockReturnValue(0);
    expect([...(await file.readBytes(3))]).toEqual([97, 98]);
  });

  test('readBytes rejects and closes the handle when the read fails', async () => {
    const file = await pickFileWithContent('ab');
    jest.spyOn(FileSystemFileHandle.prototype, 'readBytes').mockImplementation(throwIoError);
    const close = jest.spyOn(FileSystemFileHandle.prototype, 'close');
    await expect(file.readBytes(3)).rejects.toThrow('I/O error');
    expect(close).toHaveBeenCalledTimes(1);
  });
});

describe('sharing', () => {
  test('isAvailable resolves to true when the native module is linked', async () => {
    await expect(sharing.isAvailable()).resolves.toBe(true);
  });

  test('shareFile passes the URI and the MIME type to the native share sheet', async () => {
    await sharing.shareFile('file:///mock/cache/export.csv', 'text/csv');
    expect(nativeModules.ExpoSharing.shareAsync).toHaveBeenCalledWith(
      'file:///mock/cache/export.csv',
      { mimeType: 'text/csv' },
    );
  });
});

test('generateId returns the native random UUID', () => {
  nativeModules.ExpoCrypto.randomUUID.mockReturnValue('0b0f6f0e-6f0b-4c57-9a53-3a1f6d1c2e77');
  expect(generateId()).toBe('0b0f6f0e-6f0b-4c57-9a53-3a1f6d1c2e77');
});

test('getCurrentTime returns the system time', () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T09:42:00.000Z') });
  const currentTime = getCurrentTime();
  jest.useRealTimers();
  expect(currentTime.toISOString()).toBe('2027-01-10T09:42:00.000Z');
});

// On a phone, the backup restore decodes with the JavaScript TextDecoder that Expo installs.
describe('global TextDecoder', () => {
  const decodeBytes = (bytes: Uint8Array) =>
    new TextDecoder('utf-8', { fatal: true }).decode(bytes);

  test("is Expo's implementation", () => {
    expect(TextDecoder).toBe(jest.requireActual('expo/src/winter/TextDecoder').TextDecoder);
  });

  test('strips a UTF-8 BOM', () => {
    expect(decodeBytes(Uint8Array.of(0xef, 0xbb, 0xbf, 0x7b, 0x7d))).toBe('{}');
  });

  test('throws on invalid UTF-8', () => {
    expect(() => decodeBytes(Uint8Array.of(0xff, 0xfe, 0x7b, 0x00))).toThrow('Decoder error');
  });

  test('decodes 8 MB', () => {
    expect(decodeBytes(new Uint8Array(8_000_000).fill(0x61)).length).toBe(8_000_000);
  });
});

if (Platform.OS === 'ios') {
  describe('iOS', () => {
    test('writeFile numbers a filename that is in use', async () => {
      const directory = await pickEmptyDirectory();
      await directory.writeFile(BACKUP_FILE);
      await directory.writeFile(BACKUP_FILE);
      await directory.writeFile(BACKUP_FILE);
      expect(listFilenames(directoryUri)).toEqual([
        'backup.json',
        'backup-2.json',
        'backup-3.json',
      ]);
    });

    test("readBytes deletes the picker's temporary copy", async () => {
      const file = await pickFileWithContent('ab');
      await file.readBytes(3);
      expect(new FileSystemFile(fileUri).exists).toBe(false);
    });

    test("readBytes deletes the picker's temporary copy when the read fails", async () => {
      const file = await pickFileWithContent('ab');
      jest.spyOn(FileSystemFileHandle.prototype, 'readBytes').mockImplementation(throwIoError);
      await expect(file.readBytes(3)).rejects.toThrow('I/O error');
      expect(new FileSystemFile(fileUri).exists).toBe(false);
    });

    // If this fails after an upgrade, readPickedFile may delete the user's original.
    test('the installed file picker returns a copy', () => {
      expect(readLibrarySource('expo-file-system/ios/FilePickingUtils.swift')).toContain(
        'UIDocumentPickerViewController(forOpeningContentTypes: utTypes, asCopy: true)',
      );
    });

    test('the installed directory picker starts security-scoped access', () => {
      expect(readLibrarySource('expo-file-system/ios/FilePickingUtils.swift')).toContain(
        'firstUrl.startAccessingSecurityScopedResource()',
      );
    });

    test('the installed share sheet does not read the UTI option', () => {
      expect(readLibrarySource('expo-sharing/ios/SharingModule.swift')).not.toContain('.UTI');
    });

    test('the installed expo-modules-core derives an error code from the class name', () => {
      expect(readLibrarySource('expo-modules-core/ios/Core/Exceptions/CodedError.swift')).toMatch(
        /"\(\.\)\(\[A-Z\]\)".*"ERR_".*"\$1_\$2"/s,
      );
    });
  });
}

if (Platform.OS === 'android') {
  describe('Android', () => {
    test("readBytes keeps the user's original", async () => {
      const file = await pickFileWithContent('ab');
      await file.readBytes(3);
      expect(new FileSystemFile(fileUri).textSync()).toBe('ab');
    });

    test('the installed file handle repeats short reads', () => {
      expect(
        readLibrarySource(
          'expo-file-system/android/src/main/java/expo/modules/filesystem/FileSystemFileHandle.kt',
        ),
      ).toContain('while (bytesRead < readAmount)');
    });

    test('the installed expo-modules-core derives an error code from the class name', () => {
      expect(
        readLibrarySource(
          'expo-modules-core/android/src/main/java/expo/modules/kotlin/exception/CodedException.kt',
        ),
      ).toMatch(/"ERR_".*"\(\.\)\(\[A-Z\]\)".*"\$1_\$2"/s);
    });
  });
}
