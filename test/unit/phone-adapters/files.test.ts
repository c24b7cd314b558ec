import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { createExpoDatabase } from '@/services/database/expo-database';
import { createExpoFilePicker } from '@/services/files/expo-file-picker';
import { createExpoFileStorage, getDataDirectory } from '@/services/files/expo-file-storage';
import { readStoredFile } from '@/services/files/file-storage';
import { consoleLogger } from '@/services/logging/logger';
import { asyncFilesModule } from '@modules/device-audio/async-files';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo', () => ({
  requireNativeModule: jest.requireActual('@test/fakeAsyncFilesModule').createFakeAsyncFilesModule,
}));
// expo-file-system's own JavaScript runs on the in-memory native module that the package ships.
jest.mock('expo-modules-core', () => {
  globalThis.expo = { SharedObject: class {} };
  const nativeModule = jest.requireActual(
    '../../../node_modules/expo-file-system/mocks/FileSystem',
  );
  return { requireNativeModule: () => nativeModule };
});
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const DOCUMENTS_URI = 'file:///mock/document/';
const DATA_URI = 'file:///mock/Library/Application%20Support/Duskdial';
const TREE_URI = 'content://provider/tree/msd%3A17/';

const picker = createExpoFilePicker(consoleLogger);
const { entries, writeEntry } = asyncFilesModule;

beforeEach(() => {
  Platform.OS = 'ios';
  entries.clear();
  jest.useFakeTimers();
});

describe('the data directory on iOS', () => {
  const storage = createExpoFileStorage(getDataDirectory());

  test('is given to SQLite as a percent-encoded URI', async () => {
    openDatabaseAsync.mockResolvedValue({ execAsync: async () => {} });

    await createExpoDatabase(getDataDirectory().uri).executeScript('');

    expect(openDatabaseAsync).toHaveBeenCalledWith('duskdial.db', {}, DATA_URI);
  });

  test('encodes a path once in the URI that native code receives', async () => {
    await storage.hashFile('tracks/50% off #1.mp3');

    expect(asyncFilesModule.hashFile).toHaveBeenCalledWith(
      `${DATA_URI}/tracks/50%25%20off%20%231.mp3`,
    );
  });

  test('creates the missing parents of a written file', async () => {
    await storage.writeFile('artwork/a.jpg', Uint8Array.of(1));

    expect(await storage.hasFile('artwork/a.jpg')).toBe(true);
  });

  test('returns fewer bytes than requested at the end of a file', async () => {
    await storage.writeFile('a.bin', Uint8Array.of(1, 2, 3));

    const bytes = await readStoredFile(storage, 'a.bin', (file) => file.readBytes(1, 10));

    expect([...bytes]).toEqual([2, 3]);
  });

  test('lists no files in a directory that does not exist', async () => {
    expect(await storage.listFiles('staging')).toEqual([]);
  });
});

describe('a picked directory', () => {
  function pickAndroidTree() {
    Platform.OS = 'android';
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue({ uri: TREE_URI });
    return picker.pickDirectory();
  }

  test('takes its names from the Android provider and not from the URIs', async () => {
    const rootUri = writeEntry(TREE_URI, 'Music', { isDirectory: true });
    writeEntry(writeEntry(rootUri, 'Jazz', { isDirectory: true }), 'Parasol.mp3');

    const { files } = await pickAndroidTree();

    expect(files).toMatchObject([{ folder: 'Music/Jazz', name: 'Parasol.mp3' }]);
  });

  test('omits hidden directories', async () => {
    const rootUri = writeEntry(TREE_URI, 'Music', { isDirectory: true });
    writeEntry(writeEntry(rootUri, '.trash', { isDirectory: true }), 'Parasol.mp3');

    expect((await pickAndroidTree()).files).toEqual([]);
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'is null after %s',
    async (code) => {
      const error = Object.assign(new Error('Cancelled'), { code });
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

      expect(await picker.pickDirectory()).toBeNull();
    },
  );
});

test.each([
  ['ios', 'deletes the picker’s copy', 0],
  ['android', 'keeps the user’s original', 1],
])('releasing a picked file on %s %s', async (platform, _description, expectedCount) => {
  Platform.OS = platform;
  const uri = writeEntry(TREE_URI, 'a.mp3');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'a.mp3', size: 1000 }] });

  const selection = await picker.pickFiles();
  await selection.release?.(selection.files);

  expect(entries.size).toBe(expectedCount);
});

describe('a file from a computer', () => {
  /** Copies a.mp3 and returns the selection that the importer receives. */
  async function shareFile() {
    writeEntry(DOCUMENTS_URI, 'a.mp3');
    await jest.advanceTimersByTimeAsync(10_000);
    return picker.listSharedFiles();
  }

  test('is not offered for import while it grows', async () => {
    writeEntry(DOCUMENTS_URI, 'a.mp3', { byteCount: 1 });
    const selection = picker.listSharedFiles();

    for (const byteCount of [2, 3, 4]) {
      await jest.advanceTimersByTimeAsync(9000);
      writeEntry(DOCUMENTS_URI, 'a.mp3', { byteCount });
    }
    await jest.runAllTimersAsync();

    expect((await selection).files).toMatchObject([{ byteCount: 4 }]);
  });

  test('is offered at once if it is dated in the future', async () => {
    writeEntry(DOCUMENTS_URI, 'a.mp3', { changedAt: Date.now() + 3_600_000 });

    expect((await picker.listSharedFiles()).files).toHaveLength(1);
  });

  test('is deleted after its import', async () => {
    const { files, release } = await shareFile();

    await release(files);
    await jest.runAllTimersAsync();

    expect(entries.size).toBe(0);
  });

  test('is kept if its import failed', async () => {
    const { release } = await shareFile();

    await release([]);
    await jest.runAllTimersAsync();

    expect(entries.size).toBe(1);
  });

  test('is kept if a stalled copy resumes after the import, even at the same size', async () => {
    const { files, release } = await shareFile();
    await release(files);

    await jest.advanceTimersByTimeAsync(240_000);
    const isKeptDuringStall = entries.size === 1;
    writeEntry(DOCUMENTS_URI, 'a.mp3');
    await jest.runAllTimersAsync();

    expect([isKeptDuringStall, entries.size]).toEqual([true, 1]);
  });
});
